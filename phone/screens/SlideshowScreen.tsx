export type SlideshowParams = undefined;

export default function SlideshowScreen(): null {
    return null;
}
