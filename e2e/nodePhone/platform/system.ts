import type { Order, Setup } from '../messages.ts';

export const setup: Setup = JSON.parse(process.argv[2]!);

export const tally = { filesHashed: 0, mediaRequests: 0 };

export function onOrder<To extends Order['to']>(to: To, obey: (order: Extract<Order, { to: To }>) => void): () => void {
    const listener = (order: Extract<Order, { to: To }>) => order.to === to && obey(order);
    process.on('message', listener);
    return () => void process.off('message', listener);
}
