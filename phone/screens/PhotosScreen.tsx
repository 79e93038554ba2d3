export default function PhotosScreen(): null {
    return null;
}
