import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useImportProgram } from '@/hooks/programs/useImportProgram';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { formatInputError } from '@/i18n/formatError';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { DiscardChangesDialog } from '../ui/DiscardChangesDialog';
import { layout } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';
import { SaveErrorNotice } from '../ui/SaveErrorNotice';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { StackHeader } from '../ui/StackHeader';
import { TextField, VERBATIM_INPUT_PROPS } from '../ui/TextField';

export function ImportForm() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const leaveGuard = useLeaveGuard(text !== '');
  const importProgram = useImportProgram((programId) => {
    leaveGuard.allowLeave();
    router.replace(`/programs/${programId}`);
  });
  const result = importProgram.data;

  return (
    <Screen>
      <StackHeader title={t('transfer.importTitle')} />
      <ScrollBody>
        <AppText tone="secondary">{t('transfer.importIntro')}</AppText>
        <View style={layout.column}>
          <ActionButton
            variant="secondary"
            icon="document-outline"
            label={t('transfer.chooseFile')}
            onPress={() => importProgram.mutate({ type: 'file' })}
          />
          <ActionButton
            variant="secondary"
            icon="clipboard-outline"
            label={t('transfer.pasteClipboard')}
            onPress={() => importProgram.mutate({ type: 'clipboard' })}
          />
        </View>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          multiline
          testID="import.text"
          label={t('transfer.programText')}
          placeholder={t('transfer.programTextPlaceholder')}
          value={text}
          onChangeText={setText}
        />
      </ScrollBody>
      <BottomBar>
        {result?.ok === false && (
          <Notice testID="import.error" tone="danger" message={formatInputError(t, result.error)} />
        )}
        {importProgram.isError && (
          <SaveErrorNotice onRetry={() => importProgram.mutate(importProgram.variables)} />
        )}
        <ActionButton
          testID="import.submit"
          label={t('transfer.import')}
          isBusy={importProgram.isPending}
          onPress={() => importProgram.mutate({ type: 'text', text })}
        />
      </BottomBar>
      {leaveGuard.isConfirming && (
        <DiscardChangesDialog onDiscard={leaveGuard.confirmLeave} onCancel={leaveGuard.cancelLeave} />
      )}
    </Screen>
  );
}
