import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { AiErrorCode } from '@/core/ai/aiError';
import { MAX_ATTEMPTS } from '@/core/ai/requestWithRetries';
import type { AiExchange } from '@/hooks/ai/useAiExchange';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { formatAiError } from '@/i18n/formatAi';
import { formatInputError } from '@/i18n/formatError';
import { usePalette } from '@/theme/palette';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';

const SETTINGS_ERROR_CODES: AiErrorCode[] = ['badKey', 'unknownModel', 'region', 'rejected'];

interface ExchangeStatusProps {
  exchange: Pick<AiExchange<unknown>, 'isPending' | 'attempt' | 'notice' | 'cancelRequest' | 'clearNotice'>;
  errorTestID: string;
}

function RequestProgress({ attempt, onCancel }: { attempt: number; onCancel: () => void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const message = attempt === 1 ? t('ai.generating') : t('ai.attempt', { attempt, total: MAX_ATTEMPTS });
  useAnnouncement(message);
  return (
    <View style={layout.row}>
      <ActivityIndicator aria-hidden color={palette.text.accent} />
      <AppText role="status" variant="bodyStrong" style={layout.fill}>
        {message}
      </AppText>
      <ActionButton variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

/** The progress of a pending request, or the outcome of the last action. */
export function ExchangeStatus({ exchange, errorTestID }: ExchangeStatusProps) {
  const { t } = useTranslation();
  const { isPending, attempt, notice, cancelRequest, clearNotice } = exchange;

  function openSettings() {
    clearNotice();
    router.navigate('/ai-settings');
  }

  if (isPending) return <RequestProgress attempt={attempt} onCancel={cancelRequest} />;

  switch (notice?.type) {
    case 'promptCopied':
      return <Notice tone="success" message={t('ai.promptCopied')} />;
    case 'copyFailed':
    case 'promptPasted':
      return <Notice testID={errorTestID} tone="danger" message={t(`ai.${notice.type}`)} />;
    case 'aiError':
      return (
        <Notice testID={errorTestID} tone="danger" {...formatAiError(t, notice.error)}>
          {SETTINGS_ERROR_CODES.includes(notice.error.code) && (
            <ActionButton
              variant="text"
              icon="settings-outline"
              label={t('ai.openSettings')}
              onPress={openSettings}
            />
          )}
        </Notice>
      );
    case 'inputError':
      return <Notice testID={errorTestID} tone="danger" message={formatInputError(t, notice.error)} />;
    default:
      return null;
  }
}
