import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/shell/AppRoot';
import type { Services } from '@/lib/services';
import { commonServices } from '@/services/commonServices';
import { files } from '@/services/files';
import { keyStore } from '@/services/keyStore';

const services: Services = { ...commonServices, files, keyStore };
const routes = require.context('./app');

registerRootComponent(() => <AppRoot services={services} routes={routes} />);
