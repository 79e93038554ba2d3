export default function AudioPlayerScreen(): null {
    return null;
}
