export default function AddDeviceScreen(): null {
    return null;
}
