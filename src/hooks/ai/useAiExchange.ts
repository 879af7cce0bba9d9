import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import type { AiCredentials, AiPrompt } from '@/core/ai/aiClient';
import type { AiError } from '@/core/ai/aiError';
import { formatPromptForChat } from '@/core/ai/promptText';
import { requestWithRetries } from '@/core/ai/requestWithRetries';
import type { InputError } from '@/core/input/inputError';
import type { Result } from '@/core/result';
import { readClipboard } from '@/lib/readClipboard';
import { useAbortableTask } from './useAbortableTask';

/** A prompt and what to do with its reply. */
export interface AiTask<Value> {
  prompt: AiPrompt;
  readReply: (text: string) => Result<Value, InputError>;
  onResult: (value: Value, origin: 'ai' | 'pasted') => void;
}

type ExchangeNotice =
  | { type: 'promptCopied' | 'copyFailed' | 'promptPasted' }
  | { type: 'aiError'; error: AiError }
  | { type: 'inputError'; error: InputError };

export type AiExchange<Value> = ReturnType<typeof useAiExchange<Value>>;

/** Gets a task's reply from the user's provider or, through the clipboard, from an outside chat. */
export function useAiExchange<Value>() {
  const { createAiClient, clipboard } = useServices();
  const { isPending, runTask, cancelTask } = useAbortableTask();
  const [attempt, setAttempt] = useState(1);
  const [notice, setNotice] = useState<ExchangeNotice | null>(null);

  function clearNotice() {
    Keyboard.dismiss();
    setNotice(null);
  }

  function sendPrompt({ prompt, readReply, onResult }: AiTask<Value>, credentials: AiCredentials) {
    clearNotice();
    const client = createAiClient(credentials);
    void runTask(
      (signal) => requestWithRetries({ client, prompt, readReply, signal, onAttempt: setAttempt }),
      (value) => onResult(value, 'ai'),
      (error) => setNotice({ type: 'aiError', error }),
    );
  }

  function copyPrompt({ prompt }: AiTask<Value>) {
    clearNotice();
    clipboard.writeText(formatPromptForChat(prompt)).then(
      () => setNotice({ type: 'promptCopied' }),
      () => setNotice({ type: 'copyFailed' }),
    );
  }

  /** Returns whether `text` was accepted. */
  function submitReply({ prompt, readReply, onResult }: AiTask<Value>, text: string): boolean {
    clearNotice();
    if (text.trim() === formatPromptForChat(prompt)) {
      setNotice({ type: 'promptPasted' });
      return false;
    }
    const reply = readReply(text);
    if (reply.ok) onResult(reply.value, 'pasted');
    else setNotice({ type: 'inputError', error: reply.error });
    return reply.ok;
  }

  async function pasteReply(task: AiTask<Value>) {
    clearNotice();
    const text = await readClipboard(clipboard);
    if (text.ok) submitReply(task, text.value);
    else setNotice({ type: 'inputError', error: text.error });
  }

  return {
    isPending,
    attempt,
    notice,
    clearNotice,
    sendPrompt,
    cancelRequest: cancelTask,
    copyPrompt,
    pasteReply,
    submitReply,
  };
}
