import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '../../adapters/platform';
import { waitUntilActive } from './app-state';

const FULL_BLUR_INTENSITY = 1;

let activationCount = 0;

export const screenProtection: ScreenProtection = {
  async enable() {
    // On Android, the secure flag set below also blanks the app switcher.
    if (Platform.OS === 'ios') {
      await enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY);
      // The next call rejects without a key window, which a background launch may lack.
      await waitUntilActive();
    }
    // The library ignores a key that it has seen, but Android's flag belongs to one activity, and
    // the location service keeps this process running after that activity is destroyed.
    await preventScreenCaptureAsync(`activation-${activationCount++}`);
  },
};
