import type { ThumbnailSize } from '@nfa/common';
import { fitWithin } from '../ffmpeg/dimensions.ts';
import { pictureGraph } from '../ffmpeg/pictureGraph.ts';
import { probe } from '../ffmpeg/probe.ts';
import { inputArgs, runProgram } from '../ffmpeg/programs.ts';
import { damagedMedia } from '../ffmpeg/refusals.ts';
import type { Located } from '../share/share.ts';
import type { Picture } from './shrink.ts';
import { SIZES } from './sizes.ts';

const LATEST_FRAME_SEC = 120;

/** Shows the key frame nearest before a tenth of the way in, since films open on black. */
export async function grabFrame(file: Located, size: ThumbnailSize): Promise<Picture> {
    const { video, durationSec } = await probe(file);
    if (!video) throw damagedMedia();

    const { width, height } = fitWithin(video, SIZES[size]);
    const { table, outputArgs } = pictureGraph(video, { width, height, pixelFormat: 'rgb24', timing: ['setpts=N'] });
    const frameAfter = async (seek: string[]): Promise<Buffer> => {
        const { output } = await runProgram('ffmpeg', {
            args: [
                ...['-nostdin', '-threads', '1', ...seek, ...inputArgs(file.realPath), ...(table?.inputArgs ?? [])],
                ...[...outputArgs, '-frames:v', '1', '-threads', '1', '-f', 'rawvideo', 'pipe:1'],
            ],
            stdin: table?.stdin,
        });
        if (output.length === 0) throw damagedMedia();
        return output;
    };
    const seek = ['-noaccurate_seek', '-ss', Math.min(durationSec / 10, LATEST_FRAME_SEC).toFixed(3)];
    // A file that was cut short, or has no index, may have no key frame there.
    const frame = await frameAfter(seek).catch(() => frameAfter([]));
    return { source: frame, raw: { width, height } };
}
