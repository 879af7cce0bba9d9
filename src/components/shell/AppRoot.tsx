import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';
import type { Services } from '@/lib/services';
import { AppProviders } from './AppProviders';

interface AppRootProps {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/**
 * The component that an entry point registers.
 * It holds no state, because `ExpoRoot` rebuilds the route tree each time it renders.
 */
export function AppRoot({ services, routes }: AppRootProps) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
