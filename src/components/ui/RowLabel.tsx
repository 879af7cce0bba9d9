import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';

const MIN_LABEL_WIDTH = 88;
const ICON_COLUMN_WIDTH = 28;

export interface RowLabelProps {
  label: string;
  hint?: string;
  icon?: IconName;
  isDimmed?: boolean;
}

/** The leading part of a row that ends in a control. With large text it wraps the control to the next line. */
export function RowLabel({ label, hint, icon, isDimmed }: RowLabelProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[styles.container, { flexBasis: MIN_LABEL_WIDTH * fontScale + (icon ? ICON_COLUMN_WIDTH : 0) }]}
    >
      {icon && <Icon name={icon} />}
      <View style={layout.fill}>
        <AppText variant="label" tone={isDimmed ? 'faint' : 'main'}>
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" tone="faint">
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
