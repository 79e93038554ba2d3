import { Router } from 'express';
import { Catalog } from './catalog/catalog.ts';
import { catalogFeature } from './catalog/routes.ts';
import type { AgentContext, DeviceFacts, Feature } from './feature.ts';
import { filesFeature } from './files/routes.ts';
import { playbackFeature } from './playback/routes.ts';
import { previewFeature } from './preview/routes.ts';
import { translateFileErrors } from './share/fileErrors.ts';
import { Share } from './share/share.ts';
import { statusFeature } from './status/routes.ts';
import { thumbnailsFeature } from './thumbnails/routes.ts';
import { uploadsFeature } from './uploads/routes.ts';

const FEATURES: ((context: AgentContext) => Feature | Promise<Feature>)[] = [
    filesFeature,
    catalogFeature,
    thumbnailsFeature,
    playbackFeature,
    uploadsFeature,
    statusFeature,
    previewFeature,
];

/** Opens the share and its index, and joins the routes of everything that works on them. */
export async function startFeatures(
    device: DeviceFacts,
    shareDir: string,
    dataDir: string,
): Promise<Required<Feature>> {
    const share = await Share.open(shareDir, dataDir);
    const catalog = await Catalog.open(share, dataDir, device.id);
    const features = await Promise.all(FEATURES.map(async (start) => start({ device, dataDir, share, catalog })));
    return {
        router: Router().use(...features.map(({ router }) => router), translateFileErrors),
        async close() {
            await Promise.all(features.map(async (feature) => feature.close?.()));
            await catalog.close();
        },
    };
}
