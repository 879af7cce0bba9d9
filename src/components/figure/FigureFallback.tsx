import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { AnimationClip } from '@/core/pose/clip';
import { selectStillPose } from '@/core/pose/stillPose';
import { GUTTER, SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layoutStyles';
import { CueList } from './CueList';
import { Silhouette } from './Silhouette';

interface FigureFallbackProps {
  clip: AnimationClip;
  cues: string[];
  isMirrored: boolean;
}

/** Shown in place of the 3D figure when it cannot be rendered. */
export function FigureFallback({ clip, cues, isMirrored }: FigureFallbackProps) {
  const { t } = useTranslation();
  const pose = useMemo(() => selectStillPose(clip), [clip]);
  return (
    <View style={styles.container}>
      <View style={[layout.fill, isMirrored && styles.mirrored]}>
        <Silhouette pose={pose} />
      </View>
      <ScrollView nestedScrollEnabled tabIndex={0} style={styles.text} contentContainerStyle={layout.column}>
        <AppText variant="caption" tone="faint" align="center">
          {t('figure.unavailable')}
        </AppText>
        <CueList cues={cues} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
  mirrored: { transform: [{ scaleX: -1 }] },
  text: { flexGrow: 0, maxHeight: '55%' },
});
