import type { PermissionResponse } from 'expo';
import * as Audio from 'expo-audio';
import { Camera } from 'expo-camera';
import * as Contacts from 'expo-contacts';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type { PermissionName, Permissions, PermissionStatus } from '../../adapters/platform';

interface PermissionApi {
  get: () => Promise<PermissionResponse>;
  request: () => Promise<PermissionResponse>;
}

const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  microphone: { get: Audio.getRecordingPermissionsAsync, request: Audio.requestRecordingPermissionsAsync },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  notifications: { get: Notifications.getPermissionsAsync, request: Notifications.requestPermissionsAsync },
  contacts: { get: Contacts.getPermissionsAsync, request: Contacts.requestPermissionsAsync },
};

function toPermissionStatus({ granted, canAskAgain, status }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return String(status) === 'undetermined' ? 'undetermined' : 'denied';
}

export const permissions: Permissions = {
  getStatus: async (name) => toPermissionStatus(await PERMISSION_APIS[name].get()),
  request: async (name) => toPermissionStatus(await PERMISSION_APIS[name].request()),
};
