import { useTranslation } from 'react-i18next';
import { AI_PROVIDERS } from '@/core/ai/aiClient';
import { PROVIDER_DETAILS } from '@/core/ai/providers';
import { useApiKey } from '@/hooks/ai/apiKeyQueries';
import { useSettings, useUpdateSettings } from '@/hooks/data/useSettings';
import { AppText } from '../ui/AppText';
import { LabeledField } from '../ui/LabeledField';
import { Notice } from '../ui/Notice';
import { SaveErrorNotice } from '../ui/SaveErrorNotice';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CredentialFields } from './CredentialFields';

export function AiSection() {
  const { t } = useTranslation();
  const { aiProvider, aiModels } = useSettings();
  const updateSettings = useUpdateSettings();
  const storedKey = useApiKey(aiProvider);

  return (
    <Section title={t('settings.ai')}>
      <LabeledField label={t('settings.provider')}>
        <SegmentedControl
          label={t('settings.provider')}
          options={AI_PROVIDERS}
          value={aiProvider}
          getOptionLabel={(provider) => PROVIDER_DETAILS[provider].label}
          onChange={(provider) => updateSettings.mutate({ aiProvider: provider })}
        />
      </LabeledField>
      {storedKey.isError && <Notice tone="warning" message={t('settings.keyUnreadable')} />}
      {aiProvider && !storedKey.isPending && (
        <CredentialFields
          key={aiProvider}
          provider={aiProvider}
          initialKey={storedKey.data ?? ''}
          initialModel={aiModels[aiProvider] ?? ''}
          onModelChange={(model) => updateSettings.mutate({ aiModels: { ...aiModels, [aiProvider]: model } })}
        />
      )}
      {updateSettings.isError && (
        <SaveErrorNotice onRetry={() => updateSettings.mutate(updateSettings.variables)} />
      )}
      <AppText variant="caption" tone="secondary">
        {aiProvider
          ? t('settings.privacyNote', { provider: PROVIDER_DETAILS[aiProvider].label })
          : t('settings.aiOptional')}
      </AppText>
    </Section>
  );
}
