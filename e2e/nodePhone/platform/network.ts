import type { Network } from '../../../phone/lib/platform/network.ts';
import { onOrder, setup } from './system.ts';

onOrder('switchNetwork', ({ kind }) => (setup.network = kind));

export const network: Network = {
    current: async () => setup.network,
    watch(onChange) {
        onOrder('switchNetwork', ({ announceAfterMs }) => setTimeout(() => onChange(setup.network), announceAfterMs));
    },
};
