import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import { StoresContext } from '@/context/StoresContext';
import { useStartup } from '@/hooks/data/useStartup';
import { DatabaseInUseError, NewerDatabaseError } from '@/lib/db/errors';
import { FONT_SOURCES } from '@/theme/textStyles';
import { ErrorState, type FaultKind } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';

function classifyStartupError(error: Error | null): FaultKind {
  if (error instanceof NewerDatabaseError) return 'databaseNewer';
  if (error instanceof DatabaseInUseError) return 'databaseInUse';
  return 'databaseUnreadable';
}

/** Keeps the splash screen up until the fonts and the first screen's data are ready. */
export function StartupGate({ children }: PropsWithChildren) {
  const startup = useStartup();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const isReady = !startup.isPending && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return <Screen />;
  if (startup.data) return <StoresContext value={startup.data}>{children}</StoresContext>;
  return (
    <Screen>
      <ErrorState kind={classifyStartupError(startup.error)} onRetry={() => void startup.refetch()} />
    </Screen>
  );
}
