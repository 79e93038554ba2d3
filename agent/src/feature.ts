import type { Router } from 'express';
import type { Catalog } from './catalog/catalog.ts';
import type { Share } from './share/share.ts';

export interface DeviceFacts {
    id: string;
    model: string;
    firmware: string;
}

export interface AgentContext {
    device: DeviceFacts;
    dataDir: string;
    share: Share;
    catalog: Catalog;
}

/** One group of routes, with whatever it must stop when the agent does. */
export interface Feature {
    router: Router;
    close?(): Promise<void> | void;
}
