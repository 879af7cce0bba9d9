import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAiAccess } from '@/hooks/ai/useAiAccess';
import { ActionButton, type ActionButtonProps } from '../ui/ActionButton';
import type { ExchangeProps } from './exchangeProps';
import { NoKeyDialog } from './NoKeyDialog';

interface AiButtonProps<Value>
  extends ExchangeProps<Value>, Pick<ActionButtonProps, 'label' | 'variant' | 'icon' | 'style'> {
  onUseOutsideChat: () => void;
}

/** Sends a task to the provider. It is disabled offline, and without a key it explains the options. */
export function AiButton<Value>({
  exchange,
  createTask,
  onUseOutsideChat,
  variant,
  ...buttonProps
}: AiButtonProps<Value>) {
  const { t } = useTranslation();
  const access = useAiAccess();
  const [isPromptingForKey, setIsPromptingForKey] = useState(false);

  function handlePress() {
    if (access.status === 'noKey') return setIsPromptingForKey(true);
    const task = createTask();
    if (task) exchange.sendPrompt(task, access.credentials);
  }

  return (
    <>
      <ActionButton
        variant={access.status === 'noKey' && variant !== 'text' ? 'muted' : variant}
        accessibilityHint={access.status === 'ready' ? undefined : t(`ai.${access.status}`)}
        disabled={access.status === 'offline' || exchange.isPending}
        onPress={handlePress}
        {...buttonProps}
      />
      {isPromptingForKey && (
        <NoKeyDialog onUseOutsideChat={onUseOutsideChat} onClose={() => setIsPromptingForKey(false)} />
      )}
    </>
  );
}
