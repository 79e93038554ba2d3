export const { UIImagePickerPreferredAssetRepresentationMode, VideoExportPreset } =
    jest.requireActual('expo-image-picker');

let picks: object[] | null = null;

/** What the user chooses the next time that the picker opens. Without this, they cancel it. */
export function willPick(...assets: object[]) {
    picks = assets;
}

export const resetMock = () => (picks = null);

export const launchImageLibraryAsync = jest.fn(async () => {
    const assets = picks;
    picks = null;
    return { canceled: assets === null, assets };
});
