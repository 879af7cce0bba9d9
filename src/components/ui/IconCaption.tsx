import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export function IconCaption({ icon, text, tone = 'secondary' }: IconCaptionProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} tone={tone} />
      <AppText variant="caption" tone={tone} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingRight: SPACE.xs,
  },
});
