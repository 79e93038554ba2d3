import { createLog } from '@nfa/common/server/log';

export const log = createLog('gateway');
