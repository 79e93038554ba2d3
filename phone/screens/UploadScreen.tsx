export type UploadParams = { targetFolder: string } | undefined;

export default function UploadScreen(): null {
    return null;
}
