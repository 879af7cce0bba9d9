import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AiTask } from '@/hooks/ai/useAiExchange';
import { ActionButton } from '../ui/ActionButton';
import { layout } from '../ui/layoutStyles';
import type { ExchangeProps } from './exchangeProps';

export function OutsideChatButtons<Value>({ exchange, createTask }: ExchangeProps<Value>) {
  const { t } = useTranslation();
  const buttonProps = { variant: 'secondary', disabled: exchange.isPending, style: layout.grow } as const;

  function runWithTask(action: (task: AiTask<Value>) => unknown) {
    const task = createTask();
    if (task) action(task);
  }

  return (
    <View style={layout.wrapRow}>
      <ActionButton
        {...buttonProps}
        label={t('ai.copyPrompt')}
        onPress={() => runWithTask(exchange.copyPrompt)}
      />
      <ActionButton
        {...buttonProps}
        label={t('ai.pasteResult')}
        onPress={() => runWithTask(exchange.pasteReply)}
      />
    </View>
  );
}
