export const KIB = 1024;
export const MIB = 1024 * KIB;
export const GIB = 1024 * MIB;

export const LIMITS = {
    jsonBodyBytes: MIB,
    nameBytes: 255,
    pathBytes: 3072,
    pathDepth: 64,
    defaultPageSize: 200,
    pageSize: 1000,
    shortestQuery: 2,
    uploadCheckFiles: 500,
    /** The app sends larger files in resumable chunks of this size, which pass a proxy's 10 MB body cap. */
    uploadChunkBytes: 8 * MIB,
    /** The largest documents that get a preview. */
    officeBytes: 25 * MIB,
    pdfBytes: 200 * MIB,
    textBytes: 2 * MIB,
} as const;
