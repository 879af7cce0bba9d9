import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../ui/ActionButton';
import { Dialog } from '../ui/Dialog';
import { layout } from '../ui/layoutStyles';

interface NoKeyDialogProps {
  onUseOutsideChat: () => void;
  onClose: () => void;
}

export function NoKeyDialog({ onUseOutsideChat, onClose }: NoKeyDialogProps) {
  const { t } = useTranslation();

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Dialog title={t('ai.noKeyTitle')} message={t('ai.noKeyMessage')} onClose={onClose}>
      <View style={layout.column}>
        <ActionButton
          label={t('ai.openSettings')}
          onPress={() => closeAndRun(() => router.navigate('/ai-settings'))}
        />
        <ActionButton
          variant="secondary"
          label={t('ai.useOutsideChat')}
          onPress={() => closeAndRun(onUseOutsideChat)}
        />
        <ActionButton variant="text" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Dialog>
  );
}
