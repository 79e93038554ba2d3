import { onForeground } from '@/lib/platform/foreground';
import { pathOf, type Endpoint } from '../api/client';
import { whileSignedIn } from '../session';
import { AnswerCache } from './answerCache';
import { RemoteResource } from './remoteResource';

const RESOURCES_IN_MEMORY = 100;

const resources = new Map<string, RemoteResource<unknown>>();
let cache: AnswerCache;

export function startRemoteResources(): void {
    whileSignedIn((account, signedOut) => {
        resources.clear();
        cache = new AnswerCache(account.id);
        signedOut.addEventListener('abort', () => resources.forEach((resource) => resource.stop()));
    });
    onForeground(() => void refreshWatched());
}

/** Screens that show the same endpoint share one resource. */
export function resourceAt<Body>(endpoint: Endpoint): RemoteResource<Body> {
    const url = pathOf(endpoint);
    const resource = resources.get(url) ?? new RemoteResource(endpoint, cache);
    resources.delete(url);
    for (const [oldUrl, old] of resources) {
        if (resources.size < RESOURCES_IN_MEMORY) break;
        if (!old.isWatched) resources.delete(oldUrl);
    }
    resources.set(url, resource);
    return resource as RemoteResource<Body>;
}

/** Call after a change. Lists that are not on screen refresh when they come back. */
export async function refreshWatched(): Promise<void> {
    const watched = [...resources.values()].filter((resource) => resource.isWatched);
    await Promise.all(watched.map((resource) => resource.refresh()));
}
