export type FilesParams = { path: string };

export default function FilesScreen(): null {
    return null;
}
