import * as Haptics from 'expo-haptics';
import type { HapticKind } from '@/lib/services';
import { runBestEffort } from './bestEffort';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function triggerHaptic(kind: HapticKind): void {
  runBestEffort(HAPTIC_EFFECTS[kind]);
}
