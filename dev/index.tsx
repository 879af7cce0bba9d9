import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/shell/AppRoot';
import { installBrowserBackButton } from './browserBackButton';
import { preventClickAfterLongPress } from './browserLongPress';
import { devServices } from './devServices';

const routes = require.context('../app');

installBrowserBackButton();
preventClickAfterLongPress();
registerRootComponent(() => <AppRoot services={devServices} routes={routes} />);
