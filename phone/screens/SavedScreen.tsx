export default function SavedScreen(): null {
    return null;
}
