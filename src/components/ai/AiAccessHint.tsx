import { useTranslation } from 'react-i18next';
import { PROVIDER_DETAILS } from '@/core/ai/providers';
import { useAiAccess } from '@/hooks/ai/useAiAccess';
import { AppText } from '../ui/AppText';

/** Names the provider in use, or says why the AI buttons are unavailable. */
export function AiAccessHint() {
  const { t } = useTranslation();
  const access = useAiAccess();
  return (
    <AppText variant="caption" tone={access.status === 'offline' ? 'warning' : 'faint'} align="center">
      {access.status === 'ready'
        ? t('ai.usingProvider', {
            provider: PROVIDER_DETAILS[access.credentials.provider].label,
            model: access.credentials.model,
          })
        : t(`ai.${access.status}`)}
    </AppText>
  );
}
