import { useKeepAwake } from 'expo-keep-awake';

export function DeviceWakeLock(): null {
  // On Android, the release rejects if the activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
