import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '../../adapters/platform';

const FULL_BLUR_INTENSITY = 1;

export const screenProtection: ScreenProtection = {
  async enable() {
    await preventScreenCaptureAsync();
    // On Android, the secure flag set above also blanks the app switcher.
    if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY);
  },
};
