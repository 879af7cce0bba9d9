import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

export function SaveErrorNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" message={t('common.saveFailed')}>
      <ActionButton variant="text" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
