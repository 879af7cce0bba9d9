import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { AppRegistry } from 'react-native';
import { splashScreen } from '../../stand-ins/native/expoModules';

const ROUTES_DIRECTORY = join(__dirname, '../../../app');

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index');
const [, getRootComponent] = registerComponent.mock.lastCall;

/** The component that the production entry registered. */
export const RootComponent = getRootComponent();

export const wasSplashHeldByEntry = splashScreen.isAutoHidePrevented;

// With a cold cache, compiling the routes inside the first test could exceed its timeout.
for (const routePath of readdirSync(ROUTES_DIRECTORY, { recursive: true })) {
  if (routePath.endsWith('.tsx')) jest.requireActual(join(ROUTES_DIRECTORY, routePath));
}
