import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

export type FaultKind = 'load' | 'crash' | 'databaseUnreadable' | 'databaseNewer' | 'databaseInUse';

interface ErrorStateProps extends PropsWithChildren {
  kind: FaultKind;
  onRetry: () => void;
}

export function ErrorState({ kind, onRetry, children }: ErrorStateProps) {
  const { t } = useTranslation();
  const title = t(`faults.${kind}.title`);
  useAnnouncement(title);
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={t(`faults.${kind}.message`)}>
      <ActionButton label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
