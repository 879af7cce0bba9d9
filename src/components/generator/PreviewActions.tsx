import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getShownContent, listUsedNewExercises, type ProgramPreview } from '@/core/ai/programPreview';
import { useAiAccess } from '@/hooks/ai/useAiAccess';
import type { ProgramGenerator } from '@/hooks/ai/useProgramGenerator';
import { useCreateProgram } from '@/hooks/data/programQueries';
import { AiAccessHint } from '../ai/AiAccessHint';
import { AiButton } from '../ai/AiButton';
import { ExchangeStatus } from '../ai/ExchangeStatus';
import { ActionButton } from '../ui/ActionButton';
import { BottomBar } from '../ui/BottomBar';
import { layout } from '../ui/layoutStyles';
import { SaveErrorNotice } from '../ui/SaveErrorNotice';

export interface PreviewProps {
  generator: ProgramGenerator;
  preview: ProgramPreview;
  onSaved: (programId: string) => void;
}

export function PreviewActions({ generator, preview, onSaved }: PreviewProps) {
  const { t } = useTranslation();
  const isOffline = useAiAccess().status === 'offline';
  const createProgram = useCreateProgram(onSaved);
  const { exchange, usesOutsideChat } = generator;
  const regenerateProps = {
    variant: 'text',
    icon: 'refresh',
    label: t('generator.regenerate'),
    style: layout.grow,
  } as const;

  function savePreview() {
    createProgram.mutate({
      origin: 'ai',
      content: getShownContent(preview),
      newExercises: listUsedNewExercises(preview),
    });
  }

  function openOutsideChat() {
    generator.setUsesOutsideChat(true);
    generator.showView('request');
  }

  return (
    <BottomBar>
      <ExchangeStatus exchange={exchange} errorTestID="generator.error" />
      {createProgram.isError && <SaveErrorNotice onRetry={savePreview} />}
      {!exchange.isPending && (
        <View>
          <View style={layout.wrapRow}>
            {usesOutsideChat ? (
              <ActionButton {...regenerateProps} onPress={openOutsideChat} />
            ) : (
              <AiButton
                {...regenerateProps}
                exchange={exchange}
                createTask={() => generator.createTask(preview.request)}
                onUseOutsideChat={openOutsideChat}
              />
            )}
            <ActionButton
              variant="text"
              icon="sparkles-outline"
              label={t('ai.refine')}
              style={layout.grow}
              onPress={() => generator.showView('refine')}
            />
          </View>
          <ActionButton label={t('common.save')} isBusy={createProgram.isPending} onPress={savePreview} />
        </View>
      )}
      {isOffline && !usesOutsideChat && <AiAccessHint />}
    </BottomBar>
  );
}
