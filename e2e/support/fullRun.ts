/** Fault and load tests run in a short form unless this is set. */
export const IS_FULL_RUN = Boolean(process.env.NFA_FULL_TESTS);
