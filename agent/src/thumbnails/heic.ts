import libheif from 'libheif-js/wasm-bundle.js';
import type { Dimensions } from '../ffmpeg/dimensions.ts';

interface Pixels extends Dimensions {
    channels: 3 | 4;
    data: Buffer;
}

interface HeicImage extends Dimensions {
    colourProfile?: Uint8Array;
    /** Upright. */
    decode: () => Pixels;
}

type Pointer = number;

/** From libheif's heif_image.h. */
const COLORSPACE_RGB = 1;
const CHANNEL_INTERLEAVED = 10;
const CHROMA_BY_CHANNELS = { 3: 10, 4: 11 };

const SMALLEST_USEFUL_SIDE = 160;

// Only libheif's C functions reach embedded thumbnails. They answer through these two cells.
const errorCell = libheif._malloc(12);
const resultCell = libheif._malloc(4);

function read(cell: Pointer): number {
    return libheif.HEAPU32[cell >>> 2] ?? 0;
}

function resultOf(call: () => void): Pointer {
    call();
    if (read(errorCell) !== 0) throw new Error(`libheif failed with code ${read(errorCell)}`);
    return read(resultCell);
}

function allocate(bytes: number, owned: DisposableStack): Pointer {
    return owned.adopt(libheif._malloc(bytes), (pointer) => libheif._free(pointer));
}

function colourProfileOf(handle: Pointer, owned: DisposableStack): Uint8Array | undefined {
    const length = libheif._heif_image_handle_get_raw_color_profile_size(handle);
    if (length === 0) return undefined;
    const profile = allocate(length, owned);
    resultOf(() => libheif._heif_image_handle_get_raw_color_profile(errorCell, handle, profile));
    return libheif.HEAPU8.slice(profile, profile + length);
}

function sizeOf(handle: Pointer): Dimensions {
    return {
        width: libheif._heif_image_handle_get_width(handle),
        height: libheif._heif_image_handle_get_height(handle),
    };
}

function pixelsOf(handle: Pointer, owned: DisposableStack): Pixels {
    const channels = libheif._heif_image_handle_has_alpha_channel(handle) ? 4 : 3;
    const chroma = CHROMA_BY_CHANNELS[channels];
    const image = resultOf(() => libheif._heif_decode_image(errorCell, handle, resultCell, COLORSPACE_RGB, chroma, 0));
    owned.defer(() => libheif._heif_image_release(image));

    const width = libheif._heif_image_get_width(image, CHANNEL_INTERLEAVED);
    const height = libheif._heif_image_get_height(image, CHANNEL_INTERLEAVED);
    const plane = libheif._heif_image_get_plane_readonly2(image, CHANNEL_INTERLEAVED, resultCell) >>> 0;
    const stride = read(resultCell);
    const rows = Array.from({ length: height }, (_, row) =>
        libheif.HEAPU8.subarray(plane + row * stride, plane + row * stride + width * channels),
    );
    return { width, height, channels, data: Buffer.concat(rows) };
}

/** An editor that crops or turns a picture can leave the old thumbnail in it, so the shapes must agree. */
function embeddedThumbnail(primary: Pointer, owned: DisposableStack): Pointer | undefined {
    if (libheif._heif_image_handle_get_list_of_thumbnail_IDs(primary, resultCell, 1) === 0) return undefined;
    const id = read(resultCell);
    const handle = resultOf(() => libheif._heif_image_handle_get_thumbnail(errorCell, primary, id, resultCell));
    owned.defer(() => libheif._heif_image_handle_release(handle));

    const [whole, small] = [sizeOf(primary), sizeOf(handle)];
    const isSameShape = Math.abs((small.width * whole.height) / (small.height * whole.width) - 1) < 0.02;
    return isSameShape && Math.max(small.width, small.height) >= SMALLEST_USEFUL_SIDE ? handle : undefined;
}

/** The main picture or its embedded thumbnail, valid until `owned` is disposed. Undefined where none is embedded. */
export function openHeic(file: Uint8Array, part: 'whole' | 'embedded', owned: DisposableStack): HeicImage | undefined {
    const bytes = allocate(file.length, owned);
    libheif.HEAPU8.set(file, bytes);
    const context = owned.adopt(libheif._heif_context_alloc(), (pointer) => libheif._heif_context_free(pointer));
    resultOf(() => libheif._heif_context_read_from_memory_without_copy(errorCell, context, bytes, file.length, 0));
    const primary = resultOf(() => libheif._heif_context_get_primary_image_handle(errorCell, context, resultCell));
    owned.defer(() => libheif._heif_image_handle_release(primary));

    const handle = part === 'whole' ? primary : embeddedThumbnail(primary, owned);
    if (!handle) return undefined;
    return { ...sizeOf(handle), colourProfile: colourProfileOf(primary, owned), decode: () => pixelsOf(handle, owned) };
}
