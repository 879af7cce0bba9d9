import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exercise } from '@/core/exercise/exercise';
import { useAnimationStudio } from '@/hooks/ai/useAnimationStudio';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { ExchangeStatus } from '../ai/ExchangeStatus';
import { FigureViewer } from '../figure/FigureViewer';
import { ExerciseEditorModal } from '../library/ExerciseEditorModal';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { DiscardChangesDialog } from '../ui/DiscardChangesDialog';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';
import { SaveErrorNotice } from '../ui/SaveErrorNotice';
import { Screen } from '../ui/Screen';
import { ScrollBody, type ScrollBodyHandle } from '../ui/ScrollBody';
import { StackHeader } from '../ui/StackHeader';
import { StudioTools } from './StudioTools';
import { VersionList } from './VersionList';

export function StudioScreen({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const scrollRef = useRef<ScrollBodyHandle>(null);
  const studio = useAnimationStudio(exercise, () => scrollRef.current?.scrollToTop());
  const { draft, shownDraft, exchange, keepAnimation } = studio;
  const [isEditing, setIsEditing] = useState(false);
  const leaveGuard = useLeaveGuard(draft !== null);

  return (
    <Screen>
      <StackHeader title={t('studio.title')}>
        <IconButton
          icon="create-outline"
          label={t('exercise.editTitle')}
          onPress={() => setIsEditing(true)}
        />
      </StackHeader>
      <ScrollBody ref={scrollRef}>
        <FigureViewer testID="studio.figure" exercise={exercise} animation={shownDraft} />
        {shownDraft?.adjustments.map((adjustment) => (
          <Notice key={adjustment} tone="warning" message={t(`studio.${adjustment}`)} />
        ))}
        <View style={layout.tightColumn}>
          <AppText role="heading" variant="heading">
            {localize(exercise.name)}
          </AppText>
          <AppText variant="label" tone="secondary">
            {localize(exercise.description) || t('studio.noDescription')}
          </AppText>
        </View>
        <VersionList exercise={exercise} studio={studio} />
        <StudioTools studio={studio} />
      </ScrollBody>
      {(shownDraft || exchange.isPending || exchange.notice) && (
        <BottomBar>
          <ExchangeStatus exchange={exchange} errorTestID="studio.error" />
          {shownDraft && keepAnimation.isError && (
            <SaveErrorNotice onRetry={() => keepAnimation.mutate(shownDraft)} />
          )}
          {shownDraft && !exchange.isPending && (
            <View style={layout.wrapRow}>
              <ActionButton
                variant="secondary"
                label={t('common.discard')}
                style={layout.grow}
                onPress={studio.discardDraft}
              />
              <ActionButton
                label={t('studio.keep')}
                isBusy={keepAnimation.isPending}
                style={layout.grow}
                onPress={() => keepAnimation.mutate(shownDraft)}
              />
            </View>
          )}
        </BottomBar>
      )}
      {isEditing && <ExerciseEditorModal exercise={exercise} onClose={() => setIsEditing(false)} />}
      {leaveGuard.isConfirming && (
        <DiscardChangesDialog onDiscard={leaveGuard.confirmLeave} onCancel={leaveGuard.cancelLeave} />
      )}
    </Screen>
  );
}
