export type AlbumParams = { artist: string; album: string };

export default function AlbumScreen(): null {
    return null;
}
