import type { BackgroundRuns } from './backgroundRuns';

// A page works only while it is open, and the Backup screen says so.
export const backgroundRuns: BackgroundRuns = {
    define() {},
    setWanted: () => Promise.resolve(),
    isAvailable: () => Promise.resolve(false),
};
