export interface BackupChoices {
    enabled: boolean;
    /** Empty for all photos. */
    albumIds: readonly string[];
    targetFolder: string;
    /** Manual uploads to the device follow it too. */
    wifiOnly: boolean;
}

/** Which assets were uploaded is kept apart, in the ledger. */
export interface BackupConfig extends BackupChoices {
    deviceId: string;
    /** When a run last came to its end, and when one last did so with nothing left out. */
    lastRunAt: string | null;
    lastSuccessAt: string | null;
    /** The trouble that the user was last told of, so that every run does not tell them again. */
    lastTrouble: string | null;
}

export function defaultConfig(deviceId: string): BackupConfig {
    return {
        deviceId,
        enabled: false,
        albumIds: [],
        targetFolder: '/Photos/Backup',
        wifiOnly: true,
        lastRunAt: null,
        lastSuccessAt: null,
        lastTrouble: null,
    };
}
