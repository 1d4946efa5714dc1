import * as ExpoHaptics from 'expo-haptics';

import type { HapticEffect, Haptics } from '../../adapters/platform';
import { logError } from '../../runtime/log-error';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  light: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  heavy: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  play(effect) {
    EFFECTS[effect]().catch((error: unknown) => logError(`Playing haptic effect ${effect}`, error));
  },
};
