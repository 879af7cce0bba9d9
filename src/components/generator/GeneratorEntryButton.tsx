import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAiAccess } from '@/hooks/ai/useAiAccess';
import { AiAccessHint } from '../ai/AiAccessHint';
import { NoKeyDialog } from '../ai/NoKeyDialog';
import { ActionButton } from '../ui/ActionButton';
import { FLOATING_BUTTON_SIZE } from '../ui/FloatingActions';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layoutStyles';

/** Opens the generator. It stays pressable offline, because the outside-chat route needs no network. */
export function GeneratorEntryButton({ isFloating = false }: { isFloating?: boolean }) {
  const { t } = useTranslation();
  const { status } = useAiAccess();
  const [isPromptingForKey, setIsPromptingForKey] = useState(false);
  const isReady = status === 'ready';
  const buttonProps = {
    icon: 'sparkles-outline',
    label: t('ai.generateWithAi'),
    accessibilityHint: isReady ? undefined : t(`ai.${status}`),
    onPress: () => (status === 'noKey' ? setIsPromptingForKey(true) : router.navigate('/programs/generate')),
  } as const;

  return (
    <View style={layout.column}>
      {isFloating ? (
        <IconButton
          {...buttonProps}
          variant="inset"
          tone={isReady ? 'accent' : 'faint'}
          size={FLOATING_BUTTON_SIZE}
        />
      ) : (
        <>
          <ActionButton {...buttonProps} variant={isReady ? 'secondary' : 'muted'} />
          {!isReady && <AiAccessHint />}
        </>
      )}
      {isPromptingForKey && (
        <NoKeyDialog
          onUseOutsideChat={() => router.navigate('/programs/generate?via=chat')}
          onClose={() => setIsPromptingForKey(false)}
        />
      )}
    </View>
  );
}
