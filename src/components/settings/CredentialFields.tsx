import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiProvider } from '@/core/ai/aiClient';
import { PROVIDER_DETAILS, resolveModel } from '@/core/ai/providers';
import { useSaveApiKey } from '@/hooks/ai/apiKeyQueries';
import { useAiAccess } from '@/hooks/ai/useAiAccess';
import { SaveErrorNotice } from '../ui/SaveErrorNotice';
import { TextField, VERBATIM_INPUT_PROPS } from '../ui/TextField';
import { KeyActions } from './KeyActions';

interface CredentialFieldsProps {
  provider: AiProvider;
  initialKey: string;
  initialModel: string;
  onModelChange: (model: string) => void;
}

/** The key and model of one provider. Both are stored as they are typed. */
export function CredentialFields({
  provider,
  initialKey,
  initialModel,
  onModelChange,
}: CredentialFieldsProps) {
  const { t } = useTranslation();
  const [apiKey, setApiKey] = useState(initialKey);
  const [model, setModel] = useState(initialModel);
  // Remounts KeyActions, so that a test result never outlives the key and model that it tested.
  const [editCount, setEditCount] = useState(0);
  const saveApiKey = useSaveApiKey(provider);
  const access = useAiAccess();
  const { label, defaultModel } = PROVIDER_DETAILS[provider];

  function changeKey(text: string) {
    setApiKey(text);
    setEditCount(editCount + 1);
    saveApiKey.mutate(text.trim());
  }

  function changeModel(text: string) {
    setModel(text);
    setEditCount(editCount + 1);
    onModelChange(text.trim());
  }

  return (
    <>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        secureTextEntry
        label={t('settings.apiKey')}
        placeholder={t('settings.apiKeyPlaceholder', { provider: label })}
        hint={access.status === 'noKey' || saveApiKey.isError ? undefined : t('settings.keySaved')}
        value={apiKey}
        onChangeText={changeKey}
      />
      {saveApiKey.isError && <SaveErrorNotice onRetry={() => changeKey(apiKey)} />}
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label={t('settings.model')}
        placeholder={defaultModel}
        hint={t('settings.modelHint', { model: defaultModel })}
        value={model}
        onChangeText={changeModel}
      />
      {access.status !== 'noKey' && (
        <KeyActions
          key={editCount}
          // The typed values, because the stored ones trail them by a write.
          credentials={{ provider, apiKey, model: resolveModel(provider, model) }}
          isOffline={access.status === 'offline'}
          onRemoveKey={() => changeKey('')}
        />
      )}
    </>
  );
}
