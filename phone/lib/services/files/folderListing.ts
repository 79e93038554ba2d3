import type { Endpoint } from '../api/client';
import { settingsStore, type Settings } from '../settings';

export function folderListing(
    deviceId: string,
    path: string,
    { fileSort, fileOrder }: Pick<Settings, 'fileSort' | 'fileOrder'> = settingsStore.getState(),
): Endpoint {
    return { deviceId, route: '/files', params: { path, sort: fileSort, order: fileOrder } };
}
