import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '@/lib/navigation';
import { ActionButton } from '../ui/ActionButton';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState kind="crash" onRetry={resetErrorBoundary}>
        <ActionButton variant="secondary" label={t('common.back')} onPress={navigateBack} />
      </ErrorState>
    </Screen>
  );
}

/** A navigator's `screenLayout`. It confines a render error to the screen that threw it. */
export function renderWithErrorBoundary({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
