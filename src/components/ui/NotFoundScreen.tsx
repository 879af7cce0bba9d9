import { useTranslation } from 'react-i18next';
import { navigateBack } from '@/lib/navigation';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="help-circle-outline"
        title={t('faults.notFound.title')}
        message={t('faults.notFound.message')}
      >
        <ActionButton label={t('common.back')} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
