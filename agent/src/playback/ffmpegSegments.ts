import { startProgram } from '../ffmpeg/programs.ts';
import { damagedMedia } from '../ffmpeg/refusals.ts';
import { conversionCommand } from './command.ts';
import type { Conversion } from './conversion.ts';
import { cutSegments } from './cutSegments.ts';

/** Makes segments in order up to the last, no faster than they are taken. It ends or throws only once its work has. */
export type SegmentSource = (conversion: Conversion, first: number, signal: AbortSignal) => AsyncIterable<Buffer>;

/** While no one takes a segment, ffmpeg rests on its full pipe. */
export const ffmpegSegments: SegmentSource = async function* (conversion, first, signal) {
    const { output, finished, stop } = startProgram('ffmpeg', conversionCommand(conversion, first));
    const exited = finished.catch(() => {});
    signal.addEventListener('abort', stop);
    try {
        let next = first;
        for await (const segment of cutSegments(output, conversion, first)) {
            // The last segment has no successor to show that it is whole.
            if (++next === conversion.segmentCount) await finished;
            yield segment;
        }
        if (output.readableEnded) await finished;
        if (next < conversion.segmentCount) throw damagedMedia();
    } finally {
        stop();
        await exited;
    }
};
