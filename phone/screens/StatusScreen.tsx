export default function StatusScreen(): null {
    return null;
}
