import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import type { AiCredentials } from '@/core/ai/aiClient';
import type { AiError } from '@/core/ai/aiError';
import { verifyCredentials } from '@/core/ai/verifyCredentials';
import { useAbortableTask } from '@/hooks/ai/useAbortableTask';
import { formatAiError } from '@/i18n/formatAi';
import { AiAccessHint } from '../ai/AiAccessHint';
import { ActionButton } from '../ui/ActionButton';
import { layout } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';

interface KeyActionsProps {
  credentials: AiCredentials;
  isOffline: boolean;
  onRemoveKey: () => void;
}

export function KeyActions({ credentials, isOffline, onRemoveKey }: KeyActionsProps) {
  const { t } = useTranslation();
  const { createAiClient } = useServices();
  const { isPending, runTask, cancelTask } = useAbortableTask();
  const [testResult, setTestResult] = useState<'passed' | AiError | null>(null);

  function testKey() {
    Keyboard.dismiss();
    setTestResult(null);
    const client = createAiClient(credentials);
    void runTask(
      (signal) => verifyCredentials(client, signal),
      () => setTestResult('passed'),
      setTestResult,
    );
  }

  return (
    <>
      {testResult === 'passed' && (
        <Notice tone="success" message={t('settings.keyWorks', { model: credentials.model })} />
      )}
      {testResult && testResult !== 'passed' && <Notice tone="danger" {...formatAiError(t, testResult)} />}
      <View style={layout.wrapRow}>
        <ActionButton
          variant="secondary"
          label={t(isPending ? 'common.cancel' : 'settings.testKey')}
          isBusy={isPending}
          disabled={isOffline && !isPending}
          style={layout.grow}
          onPress={isPending ? cancelTask : testKey}
        />
        <ActionButton
          variant="danger"
          label={t('settings.removeKey')}
          style={layout.grow}
          onPress={onRemoveKey}
        />
      </View>
      {isOffline && <AiAccessHint />}
    </>
  );
}
