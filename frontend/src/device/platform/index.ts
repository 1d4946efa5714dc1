import { getAdapter } from 'axios';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';

import type { AppConfig, PlatformAdapters } from '../../adapters/platform';
import { systemClock } from '../../runtime/system-clock';
import { appState } from './app-state';
import { backgroundTask } from './background-task';
import { contactPicker } from './contact-picker';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { createNetworkMonitor } from './network';
import { permissions } from './permissions';
import { screenProtection } from './screen-protection';
import { keyValueStorage, secureStorage } from './storage';

function readAppConfig(): AppConfig {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string')
    throw new Error('extra.apiBaseUrl is missing: build with EXPO_PUBLIC_API_URL set');
  const operatorContact: unknown = Constants.expoConfig?.extra?.operatorContact;
  const hasOperatorContact = typeof operatorContact === 'string' && operatorContact.trim() !== '';
  if (!hasOperatorContact && !__DEV__)
    throw new Error('extra.operatorContact is missing: build a release with OPERATOR_CONTACT set');
  return {
    apiBaseUrl,
    isReleaseBuild: !__DEV__,
    appVersion: Constants.expoConfig?.version ?? '',
    operatorContact: hasOperatorContact ? operatorContact : undefined,
  };
}

export function createDevicePlatformAdapters(): PlatformAdapters {
  const config = readAppConfig();
  return {
    config,
    // XHR completes in the background on Android, where fetch waits for a suspended timer.
    httpAdapter: getAdapter('xhr'),
    secureStorage,
    keyValueStorage,
    network: createNetworkMonitor(config.apiBaseUrl),
    appState,
    clock: systemClock,
    permissions,
    linking: {
      openUrl: async (url) => {
        await openURL(url);
      },
      openAppSettings: openSettings,
    },
    haptics,
    clipboard: {
      setText: async (text) => {
        // A helpline's number must not show in a keyboard's preview or reach a shared iPad or Mac.
        await setStringAsync(text, { android: { isSensitive: true }, ios: { localOnly: true } });
      },
    },
    contactPicker,
    screenProtection,
    backgroundTask,
    DateTimePicker,
  };
}
