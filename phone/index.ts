import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
// The system may start the app only to run this task, with no screen.
import '@/lib/services/backgroundBackup';
import App from './App';

void preventAutoHideAsync();
registerRootComponent(App);
