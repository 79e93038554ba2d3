// Keeps the web app's own files, so that it starts, and opens saved files, with no connection to its gateway.
declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const BUILD: { id: string; paths: string[] };

async function keepBuild(): Promise<void> {
    await (await caches.open(BUILD.id)).addAll(['/', ...BUILD.paths]);
    await self.skipWaiting();
}

async function dropOtherBuilds(): Promise<void> {
    for (const id of await caches.keys()) if (id !== BUILD.id) await caches.delete(id);
    await self.clients.claim();
}

/** The gateway's page where it answers, so that an upgrade shows at once. */
async function startPage(request: Request): Promise<Response> {
    const fresh = await fetch(request).catch(() => Response.error());
    return fresh.ok ? fresh : ((await caches.match('/', { ignoreVary: true })) ?? fresh);
}

async function buildFile(request: Request): Promise<Response> {
    return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', (event) => {
    const { pathname } = new URL(event.request.url);
    if (pathname === '/') event.respondWith(startPage(event.request));
    else if (BUILD.paths.includes(pathname)) event.respondWith(buildFile(event.request));
});
