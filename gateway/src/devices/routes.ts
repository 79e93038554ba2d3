import { ApiError, assertCompatibleModel, linkDeviceSchema, parseInput } from '@nfa/common';
import { Router } from 'express';
import { requireSession } from '../accounts/caller.ts';
import { jsonBody } from '../http/bodies.ts';
import { limitGuessing } from '../http/rateLimits.ts';
import type { Services } from '../services.ts';
import { deviceUnreachable } from '../tunnel/refusals.ts';
import { requireAccess } from './access.ts';
import { devicesOf, rememberDevice } from './deviceRecords.ts';

export function deviceRoutes(services: Services): Router {
    const { records, links, tunnels } = services;
    const router = Router();
    const guessingLimits = limitGuessing({
        guesser: (_request, response) => requireSession(response).accountId,
        target: (request) => parseInput(linkDeviceSchema, request.body).id,
    });

    router.get('/', async (_request, response) => {
        const devices = await devicesOf(services, requireSession(response).accountId);
        // Whoever looks at the list is about to open one of them.
        for (const { id } of devices) tunnels.to(id)?.pool.warm();
        response.json(devices);
    });

    router.post('/', jsonBody, ...guessingLimits, async (request, response) => {
        const { accountId } = requireSession(response);
        const { id, adminPassword } = parseInput(linkDeviceSchema, request.body);
        const tunnel = tunnels.to(id);
        if (!tunnel) throw deviceUnreachable();
        if (!(await tunnel.checkPassword(adminPassword))) {
            throw new ApiError('wrong_admin_password', 'Wrong admin password');
        }
        assertCompatibleModel(tunnel.greeting.model);

        await rememberDevice(records, tunnel);
        await links.add(accountId, id, tunnel.greeting.passwordId);
        tunnel.pool.warm();
        response.status(201).json((await devicesOf(services, accountId)).find((device) => device.id === id));
    });

    router.delete('/:id', async (request, response) => {
        await links.remove(requireAccess(links, request.params.id, response).link);
        response.status(204).end();
    });

    return router;
}
