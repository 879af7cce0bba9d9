import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import type { Exercise } from '@/core/exercise/exercise';
import { STANDING_CLIP } from '@/core/pose/standingClip';
import { useAnimation } from '@/hooks/data/animationQueries';
import { useLocalize } from '@/hooks/ui/useLanguage';
import type { PlayableAnimation } from '@/lib/figure/motionCache';
import { SPACE } from '@/theme/metrics';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { FigureCanvas } from './FigureCanvas';
import { FigureFallback } from './FigureFallback';

const STANDING_ANIMATION: PlayableAnimation = { data: STANDING_CLIP, origin: 'builtin' };

interface FigureViewerProps {
  exercise: Exercise;
  /** Plays instead of the exercise's current animation. */
  animation?: PlayableAnimation | null;
  isMirrored?: boolean;
  /** When given, the parent controls playback and the play button shows only with reduced motion. */
  isPaused?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function FigureViewer({
  exercise,
  animation,
  isMirrored = false,
  isPaused,
  style = styles.defaultSize,
  testID,
}: FigureViewerProps) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const isMotionReduced = useReducedMotion();
  const [isPlayRequested, setIsPlayRequested] = useState(!isMotionReduced);
  const stored = useAnimation(exercise.animationId);
  const shown = animation ?? stored.data ?? STANDING_ANIMATION;
  const hasAnimation = Boolean(animation ?? exercise.animationId);

  return (
    <View testID={testID} style={style}>
      <ErrorBoundary
        fallback={<FigureFallback clip={shown.data} cues={localize(exercise.cues)} isMirrored={isMirrored} />}
      >
        <FigureCanvas
          label={t('figure.label', { name: localize(exercise.name) })}
          animation={stored.isLoading && !animation ? null : shown}
          isMirrored={isMirrored}
          isPlaying={hasAnimation && isPlayRequested && !isPaused}
        />
        <View style={styles.corner}>
          {!hasAnimation && <Badge text={t('figure.noAnimation')} />}
          {hasAnimation && (isPaused === undefined || isMotionReduced) && (
            <IconButton
              variant="inset"
              icon={isPlayRequested ? 'pause' : 'play'}
              label={t(isPlayRequested ? 'figure.pause' : 'figure.play')}
              onPress={() => setIsPlayRequested(!isPlayRequested)}
            />
          )}
        </View>
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  defaultSize: { width: '100%', aspectRatio: 1.1, maxHeight: 420 },
  corner: { position: 'absolute', right: SPACE.sm, bottom: SPACE.sm },
});
