export default function DevicesScreen(): null {
    return null;
}
