import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { AnimationClip } from '@/core/pose/clip';
import { selectStillPose } from '@/core/pose/stillPose';
import { SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layoutStyles';
import { CueList } from './CueList';
import { Silhouette } from './Silhouette';

interface FigureFallbackProps {
  clip: AnimationClip;
  cues: string[];
}

/** Shown in place of the 3D figure when it cannot be rendered. */
export function FigureFallback({ clip, cues }: FigureFallbackProps) {
  const { t } = useTranslation();
  const pose = useMemo(() => selectStillPose(clip), [clip]);
  return (
    <View style={styles.container}>
      <View style={layout.fill}>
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
  container: { flex: 1, padding: SPACE.sm },
  text: { flexGrow: 0, maxHeight: '55%' },
});
