import { StatusBar } from 'expo-status-bar';
import { AppStack } from '@/components/shell/AppStack';
import { DisclaimerDialog } from '@/components/shell/DisclaimerDialog';
import { StartupGate } from '@/components/shell/StartupGate';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <StartupGate>
      <StatusBar style="auto" />
      <AppStack />
      <DisclaimerDialog />
    </StartupGate>
  );
}
