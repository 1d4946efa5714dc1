import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { FindHelpAdapters } from '../../adapters/find-help';
import { GoogleServiceMap } from './GoogleServiceMap';

export function createDeviceFindHelpAdapters(): FindHelpAdapters {
  // A Google map that mounts without a key crashes the app in native code.
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  const directionsPrefix = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';
  return {
    ServiceMap: hasKey ? GoogleServiceMap : null,
    buildDirectionsUrl: (destination) => directionsPrefix + encodeURIComponent(destination),
  };
}
