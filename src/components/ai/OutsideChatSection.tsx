import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { TextField, VERBATIM_INPUT_PROPS } from '../ui/TextField';
import type { ExchangeProps } from './exchangeProps';

/** Explains the outside-chat route. Its field takes a reply when the app may not read the clipboard. */
export function OutsideChatSection<Value>({
  exchange,
  createTask,
  children,
}: PropsWithChildren<ExchangeProps<Value>>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function submitText() {
    const task = createTask();
    if (task && exchange.submitReply(task, text)) setText('');
  }

  return (
    <Section title={t('ai.outsideChatTitle')}>
      <AppText variant="label" tone="secondary">
        {t('ai.outsideChatSteps')}
      </AppText>
      {children}
      <TextField
        {...VERBATIM_INPUT_PROPS}
        multiline
        label={t('ai.resultText')}
        placeholder={t('ai.resultTextPlaceholder')}
        value={text}
        onChangeText={setText}
      />
      {text !== '' && (
        <ActionButton
          variant="secondary"
          label={t('ai.useText')}
          disabled={exchange.isPending}
          onPress={submitText}
        />
      )}
    </Section>
  );
}
