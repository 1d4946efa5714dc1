import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import type { LauncherAdapters } from '../../adapters/launcher';

const DISGUISE_ICON_NAME = 'Calculator';

export function createDeviceLauncherAdapters(): LauncherAdapters {
  let lastIconName: string | null | undefined;
  return {
    canChangeName: Platform.OS === 'android',

    async setDisguised(isDisguised) {
      const iconName = isDisguised ? DISGUISE_ICON_NAME : null;
      // On Android the module compares with the running activity, so it silently ignores a change
      // back to the icon that this activity was launched with.
      if (lastIconName !== undefined && lastIconName !== iconName && getAppIconName() === iconName) {
        throw new Error(`iconName=${iconName} cannot be restored until the activity restarts`);
      }
      await setAlternateAppIcon(iconName);
      lastIconName = iconName;
    },
  };
}
