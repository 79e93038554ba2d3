export const AndroidImportance = { LOW: 4 };

const fresh = () => ({
    willAllow: true,
    isAllowed: false,
    channels: [],
    shown: [] as { title: string; body: string }[],
});
export const tray = fresh();

export const resetMock = () => Object.assign(tray, fresh());

export const getPermissionsAsync = async () => ({ granted: tray.isAllowed });
export const requestPermissionsAsync = async () => ({ granted: (tray.isAllowed = tray.willAllow) });
export const setNotificationChannelAsync = async (id: string) => void tray.channels.push(id);

export async function scheduleNotificationAsync({ identifier, content: { title, body } }) {
    tray.shown.push({ title, body });
    return identifier;
}
