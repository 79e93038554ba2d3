export type SearchParams = { path: string };

export default function SearchScreen(): null {
    return null;
}
