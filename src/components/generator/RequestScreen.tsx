import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { GeneratorRequest } from '@/core/ai/programPreview';
import type { ProgramGenerator } from '@/hooks/ai/useProgramGenerator';
import { AiAccessHint } from '../ai/AiAccessHint';
import { AiButton } from '../ai/AiButton';
import { ExchangeStatus } from '../ai/ExchangeStatus';
import { OutsideChatButtons } from '../ai/OutsideChatButtons';
import { OutsideChatSection } from '../ai/OutsideChatSection';
import { ActionButton } from '../ui/ActionButton';
import { BottomBar } from '../ui/BottomBar';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { StackHeader } from '../ui/StackHeader';

interface RequestScreenProps extends PropsWithChildren {
  generator: ProgramGenerator;
  title: string;
  submitLabel: string;
  /** Returns null if the fields in `children` are invalid. */
  submitForm: () => GeneratorRequest | null;
}

/** The frame of a form whose request goes to the provider or to an outside chat. */
export function RequestScreen({ generator, title, submitLabel, submitForm, children }: RequestScreenProps) {
  const { t } = useTranslation();
  const { exchange, usesOutsideChat, setUsesOutsideChat } = generator;

  function createTask() {
    const request = submitForm();
    return request && generator.createTask(request);
  }

  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollBody>
        {children}
        {usesOutsideChat && <OutsideChatSection exchange={exchange} createTask={createTask} />}
        <ActionButton
          variant="text"
          icon={usesOutsideChat ? 'key-outline' : 'chatbubbles-outline'}
          label={t(usesOutsideChat ? 'ai.useOwnKey' : 'ai.useOutsideChat')}
          onPress={() => setUsesOutsideChat(!usesOutsideChat)}
        />
      </ScrollBody>
      <BottomBar>
        <ExchangeStatus exchange={exchange} errorTestID="generator.error" />
        {!exchange.isPending && usesOutsideChat && (
          <OutsideChatButtons exchange={exchange} createTask={createTask} />
        )}
        {!exchange.isPending && !usesOutsideChat && (
          <AiButton
            icon="sparkles-outline"
            label={submitLabel}
            exchange={exchange}
            createTask={createTask}
            onUseOutsideChat={() => setUsesOutsideChat(true)}
          />
        )}
        {!usesOutsideChat && <AiAccessHint />}
      </BottomBar>
    </Screen>
  );
}
