import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 480;

/** True on a phone held sideways, where bars and ornaments must leave the height to the content. */
export function useIsShort(): boolean {
    const { width, height } = useWindowDimensions();
    return height < SHORT_HEIGHT && width > SHORT_HEIGHT;
}
