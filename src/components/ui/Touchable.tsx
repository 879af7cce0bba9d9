import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import type { HapticKind } from '@/lib/services';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every pressable control: role, label, minimum target size and pressed feedback. */
export function Touchable({
  label,
  haptic,
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const { triggerHaptic } = useServices();

  function handlePress() {
    if (haptic) triggerHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
