export type ArtistParams = { artist: string };

export default function ArtistScreen(): null {
    return null;
}
