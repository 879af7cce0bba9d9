import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/shell/AppRoot';
import { devServices } from './devServices';

const routes = require.context('../app');

registerRootComponent(() => <AppRoot services={devServices} routes={routes} />);
