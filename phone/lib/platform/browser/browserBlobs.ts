/** What the user has picked in this page, and slices of it, by the uri that the services know them by. */
export const browserBlobs = new Map<string, Blob>();
