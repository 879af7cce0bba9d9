import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layoutStyles';

export function CueList({ cues }: { cues: string[] }) {
  return (
    <View style={layout.column}>
      {cues.map((cue, index) => (
        <View key={index} style={styles.cue}>
          <Icon name="checkmark" tone="accent" />
          <AppText variant="label" style={layout.fill}>
            {cue}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cue: { flexDirection: 'row', gap: SPACE.sm },
});
