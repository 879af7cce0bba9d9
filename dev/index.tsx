import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/shell/AppRoot';
import { installBrowserBackButton } from './browserBackButton';
import { devServices } from './devServices';

const routes = require.context('../app');

installBrowserBackButton();
registerRootComponent(() => <AppRoot services={devServices} routes={routes} />);
