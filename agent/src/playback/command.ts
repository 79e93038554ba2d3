import { fitWithin } from '../ffmpeg/dimensions.ts';
import { type AudioTrack, valueOf, type VideoTrack } from '../ffmpeg/mediaFacts.ts';
import { type PictureGraph, pictureGraph } from '../ffmpeg/pictureGraph.ts';
import { type Command, inputArgs } from '../ffmpeg/programs.ts';
import { AAC_FRAME_SAMPLES, AUDIO_BLOCK_SAMPLES, CLOCK_START_SEC, type Conversion } from './conversion.ts';
import { ENCODINGS } from './qualities.ts';

/** A track may end this much earlier than its header says. Beyond that, the file was cut short. */
const END_SLACK_SEC = 3;
/** Audio decoders need a few frames to settle after a seek. */
const DECODER_LEAD_SEC = 0.2;
/** ffmpeg's own threshold for a break in a stream's clock. */
const CLOCK_JUMP_SEC = 10;
/** These have no index of key frames, so a seek must land far enough back to pass one. */
const UNINDEXED_LEAD_SEC: Record<string, number> = { mpegts: 11, mpeg: 3, mpegvideo: 3 };
/** Broadcasts switch between stereo and 5.1. ffmpeg then restarts its filters, which pad from the first sample again. */
const DROP_REPEATED_SOUND = ['-bsf:a', "noise=amount=0:drop='if(gt(pts+1e6,ld(0)),0*st(0,pts+1e6),1)'"];

function inputFrom({ realPath, facts }: Conversion, timeSec: number): string[] {
    const seekSec = timeSec - (UNINDEXED_LEAD_SEC[facts.demuxer] ?? DECODER_LEAD_SEC);
    // The offset undoes the shift that a seek makes, so the filters see the file's own times and do the exact cut.
    const seek = ['-noaccurate_seek', '-ss', seekSec.toFixed(1), '-itsoffset', seekSec.toFixed(1)];
    return [...(seekSec > 0 ? seek : []), ...inputArgs(realPath)];
}

function paddingSec({ facts }: Conversion, { endSec = facts.durationSec }: VideoTrack | AudioTrack): number {
    return Math.max(0, facts.durationSec - endSec) + END_SLACK_SEC;
}

function videoOutput(conversion: Conversion, video: VideoTrack, firstSegment: number, fromSec: number): PictureGraph {
    const { frameRate, framesPerSegment, facts, quality } = conversion;
    const encoding = ENCODINGS[quality];
    const frames = (seconds: number): number => Math.max(1, Math.round(seconds * valueOf(frameRate)));
    const even = (side: number): number => Math.max(2, side - (side % 2));
    const { width, height } = fitWithin(video, encoding);
    const graph = pictureGraph(video, {
        width: even(width),
        height: even(height),
        pixelFormat: 'yuv420p',
        timing: [
            `fps=${frameRate.join('/')}:start_time=${fromSec.toFixed(6)}`,
            `tpad=stop_mode=clone:stop=${frames(paddingSec(conversion, video))}`,
            `trim=start_pts=${firstSegment * framesPerSegment}:end_pts=${frames(facts.durationSec)}`,
        ],
    });
    graph.outputArgs.push(
        ...['-c:v', 'libx264', '-preset', encoding.preset, '-crf', '22'],
        ...['-maxrate', `${encoding.videoBitRate}`, '-bufsize', `${encoding.videoBitRate}`],
        // A full buffer would let the first segment, which the viewer waits for, be the largest.
        ...['-rc_init_occupancy', `${encoding.videoBitRate / 4}`],
        ...['-g', `${framesPerSegment}`, '-sc_threshold', '0'],
        ...['-colorspace', video.hdr ? 'bt709' : video.matrix],
    );
    return graph;
}

function audioOutput(conversion: Conversion, audio: AudioTrack, input: number, firstSample: number): string[] {
    const { sampleRate, facts, quality } = conversion;
    const filters = [
        `aresample=${sampleRate}:rematrix_maxval=1`,
        `aformat=sample_fmts=fltp:sample_rates=${sampleRate}:channel_layouts=${audio.channels > 1 ? 'stereo' : 'mono'}`,
        // Cuts or pads to the exact first sample, and fills later holes with silence.
        `aresample=min_comp=0.00001:min_hard_comp=0.06:first_pts=${firstSample}`,
        `apad=pad_dur=${paddingSec(conversion, audio).toFixed(3)}`,
        `atrim=end_pts=${Math.round(facts.durationSec * sampleRate)}`,
    ];
    return [
        ...['-map', `${input}:${audio.index}`, '-af', filters.join()],
        ...['-c:a', 'aac', '-b:a', `${ENCODINGS[quality].audioBitRate}`],
        ...(facts.video ? ['-aac_coder', 'fast'] : []),
        ...(facts.demuxer === 'mpegts' || audio.codec.endsWith('ac3') ? DROP_REPEATED_SOUND : []),
        // The muxer closes a block of sound once it spans half of this delay.
        ...['-muxdelay', ((2 * AUDIO_BLOCK_SAMPLES - AAC_FRAME_SAMPLES) / sampleRate).toFixed(6)],
        ...['-pes_payload_size', '30000'],
    ];
}

/** Converts from a segment to the end of the file, as one MPEG-TS stream on standard output. */
export function conversionCommand(conversion: Conversion, firstSegment: number): Command {
    const { facts, sampleRate, segmentSec } = conversion;
    const { video, audio, durationSec } = facts;
    const startSec = firstSegment * segmentSec;
    // Sound starts a block early. That block, which holds the encoder's warm-up, falls before the first cut.
    const firstBlock = Math.floor((startSec * sampleRate) / AUDIO_BLOCK_SAMPLES);
    const firstSample = Math.max(0, firstBlock - 1) * AUDIO_BLOCK_SAMPLES;

    // A track that has ended is read from just before its end, to have something to pad.
    const within = (timeSec: number, track?: VideoTrack | AudioTrack): number =>
        track ? Math.max(0, Math.min(timeSec, (track.endSec ?? durationSec) - 1)) : startSec;
    const [videoFromSec, audioFromSec] = [within(startSec, video), within(firstSample / sampleRate, audio)];
    // ffmpeg pads a track only once its whole input has ended, so uneven tracks get an input each.
    const isUneven = video && audio && Math.abs((video.endSec ?? durationSec) - (audio.endSec ?? durationSec)) > 2;

    const picture = video && videoOutput(conversion, video, firstSegment, videoFromSec);
    const inputs = [inputFrom(conversion, isUneven ? videoFromSec : Math.min(videoFromSec, audioFromSec))];
    if (picture?.table) inputs.push(picture.table.inputArgs);
    if (isUneven) inputs.push(inputFrom(conversion, audioFromSec));
    return {
        args: [
            // In Ogg and MPEG streams, ffmpeg would take the offset of a far seek for a jump, and undo it.
            ...['-dts_delta_threshold', `${startSec + CLOCK_JUMP_SEC}`],
            ...['-nostdin', ...inputs.flat(), ...(picture?.outputArgs ?? [])],
            ...(audio ? audioOutput(conversion, audio, isUneven ? inputs.length - 1 : 0, firstSample) : []),
            ...['-map_metadata', '-1', '-output_ts_offset', `${CLOCK_START_SEC}`, '-mpegts_copyts', '1'],
            ...['-f', 'mpegts', 'pipe:1'],
        ],
        stdin: picture?.table?.stdin,
    };
}
