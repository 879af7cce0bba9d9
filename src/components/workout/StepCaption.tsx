import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Exercise } from '@/core/exercise/exercise';
import type { Step, WorkStep } from '@/core/workout/steps';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { formatAmount, joinCaption } from '@/i18n/formatProgram';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/textStyles';
import { AppText } from '../ui/AppText';

const BADGE_TONES = { work: 'onAccent', rest: 'rest', paused: 'warning' } as const;
const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE } as const;

interface StepCaptionProps {
  /** Undefined during the get-ready count. */
  step: Step | undefined;
  featuredStep: WorkStep;
  exercise: Exercise;
  isPaused: boolean;
}

/** Names the current step and its exercise or, in a rest, the exercise that comes next. */
export const StepCaption = memo(function StepCaption({
  step,
  featuredStep,
  exercise,
  isPaused,
}: StepCaptionProps) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const styles = useStyles();
  const { item, value, side, round } = featuredStep;
  const isWork = step?.kind === 'work';
  const name = localize(exercise.name);
  const amount = formatAmount(t, item.mode, value);
  const sideName = side && t(`player.sides.${side}`);
  const phaseName =
    step?.kind === 'work' ? (sideName ?? t('player.work')) : t(`player.rests.${step?.restKind ?? 'ready'}`);
  const upNext = t('player.upNext', { details: joinCaption(amount, sideName) });
  const cues = localize(exercise.cues);
  // Without an animation the cues are the only instruction, so all of them show.
  const guidanceLines = exercise.animationId ? [item.note || (isWork && cues[0])] : [item.note, ...cues];
  const guidance = guidanceLines.filter(Boolean).join('\n');
  const activeBadge = isWork ? 'work' : 'rest';
  const badge = isPaused ? 'paused' : activeBadge;

  const announcementParts = isWork
    ? [name, amount, sideName]
    : [phaseName, t('player.upNext', { details: name }), amount];
  useAnnouncement([...announcementParts, t('player.round', { number: round })].filter(Boolean).join('. '));

  return (
    <View style={styles.caption}>
      <View testID={step?.kind === 'rest' ? 'player.rest' : undefined} style={[styles.badge, styles[badge]]}>
        <AppText variant="labelStrong" tone={BADGE_TONES[badge]} {...TEXT_PROPS}>
          {joinCaption(isPaused && t('player.paused'), phaseName)}
        </AppText>
      </View>
      {!isWork && (
        <AppText variant="label" tone="secondary" {...TEXT_PROPS}>
          {upNext}
        </AppText>
      )}
      <AppText testID="player.name" role="heading" variant="title" numberOfLines={2} {...TEXT_PROPS}>
        {name}
      </AppText>
      {guidance !== '' && (
        <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.guidance}>
          <AppText variant="label" tone="secondary" {...TEXT_PROPS}>
            {guidance}
          </AppText>
        </ScrollView>
      )}
    </View>
  );
});

const useStyles = createStyleHook((palette) => ({
  // The minimum height keeps the figure the same size in work and rest.
  caption: { minHeight: 94, justifyContent: 'center', gap: SPACE.xs },
  badge: { alignSelf: 'center', paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderWidth: 1.5 },
  work: { borderRadius: RADIUS.badge, borderColor: palette.accentFill, backgroundColor: palette.accentFill },
  rest: { borderRadius: RADIUS.pill, borderColor: palette.text.rest },
  paused: { borderRadius: RADIUS.pill, borderColor: palette.text.warning, borderStyle: 'dashed' },
  guidance: { flexGrow: 0, maxHeight: 70 },
}));
