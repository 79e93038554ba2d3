import { onForeground } from '@/lib/platform/foreground';
import type { Endpoint } from '../api/client';
import { onReconnect } from '../connection';
import { whileSignedIn } from '../session';
import { AnswerCache } from './answerCache';
import { RemoteResource } from './remoteResource';

const RESOURCES_IN_MEMORY = 100;
const HEAD_START_MS = 1_000;

type UserCounts = Map<RemoteResource<unknown>, number>;

/** The one used last comes last. */
const resources = new Map<string, RemoteResource<unknown>>();
const holders: UserCounts = new Map();
const watchers: UserCounts = new Map();
let cache: AnswerCache;

function count(users: UserCounts, resource: RemoteResource<unknown>, change: 1 | -1): number {
    const total = (users.get(resource) ?? 0) + change;
    if (total > 0) users.set(resource, total);
    else users.delete(resource);
    return total;
}

export function startRemoteResources(): void {
    whileSignedIn((account, signedOut) => {
        resources.clear();
        cache = new AnswerCache(account.id);
        signedOut.addEventListener('abort', () => {
            resources.forEach((resource) => resource.stop());
            watchers.clear();
        });
    });
    onForeground(() => void refreshWatched());
    onReconnect(revalidateWatched);
}

/** Screens that show the same endpoint share one resource. */
export function resourceAt<Body>(endpoint: Endpoint): RemoteResource<Body> {
    const key = JSON.stringify([endpoint.deviceId, endpoint.route, endpoint.params]);
    const resource = resources.get(key) ?? new RemoteResource(endpoint, cache);
    resources.delete(key);
    resources.set(key, resource);
    return resource as RemoteResource<Body>;
}

/** Keeps a resource's pages in memory, as a covered screen needs for its scroll position. Returns the way to let go. */
export function hold(resource: RemoteResource<unknown>): () => void {
    count(holders, resource, 1);
    for (const [key, old] of resources) {
        if (resources.size <= RESOURCES_IN_MEMORY + holders.size) break;
        if (!holders.has(old)) resources.delete(key);
    }
    return () => {
        if (count(holders, resource, -1) === 0) resource.stop();
    };
}

/** Keeps a resource fresh. Returns the way to stop. */
export function watch(resource: RemoteResource<unknown>): () => void {
    if (count(watchers, resource, 1) === 1) void resource.refresh();
    return () => {
        if (count(watchers, resource, -1) === 0) resource.stop();
    };
}

/** Starts loading what a screen is about to watch, so that the request does not wait for the drawing. */
export function prefetch(endpoint: Endpoint): void {
    setTimeout(watch(resourceAt(endpoint)), HEAD_START_MS);
}

/** Call after a change. Lists that are not on screen refresh when they come back. */
export async function refreshWatched(): Promise<void> {
    await Promise.all([...watchers.keys()].map((resource) => resource.refresh()));
}

/** As `refreshWatched`, but leaves loads and backoffs that are under way alone. */
export function revalidateWatched(): void {
    for (const resource of watchers.keys()) if (resource.isIdle) void resource.refresh();
}
