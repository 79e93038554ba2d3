import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system's picker, which needs no permission. Gives a temporary copy, or null when the user cancels. */
export async function pickPicture(): Promise<string | null> {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 0.8 });
    const picture = assets?.[0];
    if (picture?.width === 0) throw new Error('This picture cannot be read');
    return picture?.uri ?? null;
}
