import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { estimateDurationSec } from '@/core/program/duration';
import type { ProgramContent } from '@/core/program/program';
import type { ValidationIssue } from '@/core/validation/issue';
import type { Timeline } from '@/core/workout/timeline';
import { useIsKeyboardVisible } from '@/hooks/ui/useIsKeyboardVisible';
import { formatEstimate } from '@/i18n/formatProgram';
import { TimelineChart } from '../timing/TimelineChart';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { ErrorText } from '../ui/ErrorText';
import { FieldError } from '../ui/FieldError';
import { layout } from '../ui/layoutStyles';
import { SaveErrorNotice } from '../ui/SaveErrorNotice';

const TIMELINE_HEIGHT = 20;
const MIN_WINDOW_HEIGHT_FOR_TIMELINE = 500;

interface EditorSaveBarProps {
  content: ProgramContent;
  timeline: Timeline | null;
  issues: ValidationIssue[];
  isSaving: boolean;
  hasSaveFailed: boolean;
  hasAutosaveFailed: boolean;
  onSave: () => void;
}

export function EditorSaveBar({
  content,
  timeline,
  issues,
  isSaving,
  hasSaveFailed,
  hasAutosaveFailed,
  onSave,
}: EditorSaveBarProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasRoomForTimeline =
    useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_TIMELINE && !isKeyboardVisible;
  const hasItems = content.circuits.some((circuit) => circuit.items.length > 0);
  const countIssue = issues.find(({ path }) => path.at(-1) === 'circuits');

  return (
    <BottomBar>
      {hasItems && hasRoomForTimeline && (
        <TimelineChart timeline={timeline} circuits={content.circuits} height={TIMELINE_HEIGHT} />
      )}
      {countIssue && <FieldError issue={countIssue} />}
      {hasSaveFailed && <SaveErrorNotice onRetry={onSave} />}
      {hasAutosaveFailed && !hasSaveFailed && <ErrorText message={t('editor.autosaveFailed')} />}
      <View style={layout.row}>
        {hasItems && (
          <View style={layout.fill}>
            <AppText variant="bodyStrong">
              {timeline ? formatEstimate(t, estimateDurationSec(content.circuits)) : t('timeline.unknown')}
            </AppText>
            <AppText variant="caption" tone="faint" numberOfLines={1}>
              {t('programs.estimate')}
            </AppText>
          </View>
        )}
        <View style={layout.fill}>
          <ActionButton label={t('common.save')} isBusy={isSaving} onPress={onSave} />
        </View>
      </View>
    </BottomBar>
  );
}
