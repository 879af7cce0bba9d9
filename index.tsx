import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppRoot } from '@/components/shell/AppRoot';
import type { Services } from '@/lib/services';
import { commonServices } from '@/services/commonServices';
import { files } from '@/services/files';
import { keyStore } from '@/services/keyStore';

// StartupGate hides the splash screen, but inline requires load it only after the first view has mounted.
void SplashScreen.preventAutoHideAsync();

const services: Services = { ...commonServices, files, keyStore };
const routes = require.context('./app', true);

registerRootComponent(() => <AppRoot services={services} routes={routes} />);
