import * as fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.NFA_TEST_SEED ?? 8420) });
