import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, MESSAGES, sharePathSchema, type ErrorCode } from '@nfa/common';
import { createErrorHandler, unknownRoute } from '@nfa/common/server/errorHandler';
import { createLog } from '@nfa/common/server/log';
import express, { json } from 'express';
import { accountRoutes, requireLink } from './accountRoutes.ts';
import { fileRoutes, ticketRoutes } from './fileRoutes.ts';
import { listRoutes } from './listRoutes.ts';
import type { Fault } from './standIn.ts';
import { device, ensureFolder, put, status } from './tree.ts';
import { uploadRoutes } from './uploadRoutes.ts';

const FAULT_MESSAGES: Partial<Record<ErrorCode, string>> = {
    unauthorized: MESSAGES.sessionEnded,
    device_unreachable: MESSAGES.deviceUnreachable,
    share_unavailable: MESSAGES.shareUnavailable,
    device_full: MESSAGES.deviceFull,
};

const faults: (Fault & { match: string; times: number })[] = [];

const ORDERS = {
    files(files: [path: string, base64: string][]) {
        for (const [path, base64] of files) {
            const absolute = sharePathSchema.parse(`/${path}`);
            if (path.endsWith('/')) ensureFolder(absolute);
            else put(absolute, Buffer.from(base64, 'base64'));
        }
    },
    device: (facts: object) => Object.assign(device, facts),
    status: (facts: object) => Object.assign(status, facts),
    fault: (fault: Fault) => faults.push({ match: '', times: Infinity, ...fault }),
    heal: () => faults.splice(0),
};

const app = express();
app.use(express.static(join(import.meta.dirname, '../../phone/dist/web')));

app.post('/stand-in/:order', json({ limit: '100mb' }), ({ params, body }, response) => {
    ORDERS[params.order as keyof typeof ORDERS](body);
    response.json({});
});

app.use(async ({ method, path, socket }, _response, next) => {
    const fault = faults.find(({ match, times }) => times > 0 && new RegExp(match).test(`${method} ${path}`));
    if (!fault) return next();
    fault.times--;
    await sleep(fault.delayMs ?? 0);
    if (fault.fail === 'cut') return void socket.destroy();
    next(fault.fail && new ApiError(fault.fail, FAULT_MESSAGES[fault.fail] ?? 'The stand-in was told to fail'));
});

app.get('/health', (_request, response) => response.json({ status: 'ok' }));
app.use(json({ limit: '1mb' }), accountRoutes, ticketRoutes);
app.use('/devices/:id', requireLink, fileRoutes, listRoutes, uploadRoutes);
app.use(unknownRoute, createErrorHandler(createLog('stand-in')));

const server = app.listen(0, '127.0.0.1', () => {
    console.log(`Listening on http://127.0.0.1:${(server.address() as AddressInfo).port}`);
});
