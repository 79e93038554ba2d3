import { randomUUID } from 'node:crypto';
import {
    ApiError,
    assertCompatibleModel,
    formatDeviceId,
    linkDeviceSchema,
    loginSchema,
    MESSAGES,
    parseInput,
    registerSchema,
    supportsMediaLibrary,
    type Account,
    type Device,
} from '@nfa/common';
import { Router, type Request, type RequestHandler } from 'express';
import { device } from './tree.ts';

type Member = Omit<Account, 'sessionToken'> & { password: string; linkedAt?: string };

const members = new Map<string, Member>();
const sessions = new Map<string, Member>();

const tokenOf = (request: Request) => request.get('Authorization')?.replace('Bearer ', '') ?? '';
const unreachable = () => new ApiError('device_unreachable', MESSAGES.deviceUnreachable);

function callerOf(request: Request): Member {
    const member = sessions.get(tokenOf(request));
    if (!member) throw new ApiError('unauthorized', MESSAGES.sessionEnded);
    return member;
}

function memberWith(credentials: unknown): Member {
    const { email, password } = parseInput(loginSchema, credentials);
    const member = members.get(email);
    if (member?.password !== password) throw new ApiError('unauthorized', 'Wrong e-mail address or password');
    return member;
}

function signIn(member: Member): Account {
    const sessionToken = randomUUID();
    sessions.set(sessionToken, member);
    return { id: member.id, email: member.email, createdAt: member.createdAt, sessionToken };
}

function devicesOf({ linkedAt }: Member): Device[] {
    const { adminPassword, ...facts } = device;
    const mediaLibrarySupported = supportsMediaLibrary(device.model, device.firmware);
    return linkedAt
        ? [{ ...facts, online: true, lastSeen: new Date().toISOString(), mediaLibrarySupported, linkedAt }]
        : [];
}

export const requireLink: RequestHandler<{ id: string }> = (request, _response, next) => {
    if (!callerOf(request).linkedAt || formatDeviceId(request.params.id) !== device.id) throw unreachable();
    next();
};

export const accountRoutes = Router()
    .post('/auth/register', (request, response) => {
        const credentials = parseInput(registerSchema, request.body);
        if (members.has(credentials.email)) throw new ApiError('account_exists', MESSAGES.accountExists);
        members.set(credentials.email, { ...credentials, id: randomUUID(), createdAt: new Date().toISOString() });
        response.status(201).json(signIn(memberWith(credentials)));
    })
    .post('/auth/login', (request, response) => response.json(signIn(memberWith(request.body))))
    .post('/auth/logout', (request, response) => {
        const endsAll = request.body?.email !== undefined;
        const leaver = endsAll ? memberWith(request.body) : callerOf(request);
        for (const [token, member] of sessions) {
            if (endsAll ? member === leaver : token === tokenOf(request)) sessions.delete(token);
        }
        response.status(204).end();
    })
    .get('/devices', (request, response) => response.json(devicesOf(callerOf(request))))
    .post('/devices', (request, response) => {
        const member = callerOf(request);
        const { id, adminPassword } = parseInput(linkDeviceSchema, request.body);
        if (id !== device.id) throw unreachable();
        if (adminPassword !== device.adminPassword) throw new ApiError('wrong_admin_password', 'Wrong admin password');
        assertCompatibleModel(device.model);
        member.linkedAt ??= new Date().toISOString();
        response.status(201).json(devicesOf(member)[0]);
    })
    .delete('/devices/:id', requireLink, (request, response) => {
        delete callerOf(request).linkedAt;
        response.status(204).end();
    });
