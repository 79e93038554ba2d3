export default function MediaScreen(): null {
    return null;
}
