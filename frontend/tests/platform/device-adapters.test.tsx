import NativeDateTimePicker from '@react-native-community/datetimepicker';
import * as NetInfo from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Contact } from 'expo-contacts';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';

import { createDevicePlatformAdapters } from '../../src/device/platform';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-camera', () => ({ Camera: {} }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { apiBaseUrl: 'https://api.test' } },
}));
jest.mock('expo-contacts', () => ({ Contact: { presentPicker: jest.fn() } }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  ImpactFeedbackStyle: { Heavy: 'heavy' },
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }));

const platform = createDevicePlatformAdapters();
const emitNetworkState = jest.mocked(NetInfo.addEventListener).mock.calls[0][0] as (state: object) => void;

beforeEach(() => {
  Object.assign(AppState, { currentState: 'active' });
});
afterEach(() => jest.restoreAllMocks());

it('stores secrets for this device only, readable with the screen locked', async () => {
  await platform.secureStorage.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('lists stored keys', async () => {
  await platform.keyValueStorage.setItem('key', 'value');
  expect(await platform.keyValueStorage.getAllKeys()).toEqual(['key']);
});

it('probes no third-party address', () => {
  const [{ reachabilityUrl, reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect([reachabilityUrl, reachabilityShouldRun?.()]).toEqual(['https://api.test/health', false]);
});

it.each([
  [
    { type: 'cellular', isConnected: true, isInternetReachable: false },
    { isOnline: true, isWifi: false },
  ],
  [
    { type: 'wifi', isConnected: true },
    { isOnline: true, isWifi: true },
  ],
  [
    { type: 'unknown', isConnected: null },
    { isOnline: true, isWifi: false },
  ],
  [
    { type: 'none', isConnected: false },
    { isOnline: false, isWifi: false },
  ],
])('maps network state %j', (nativeState, expected) => {
  emitNetworkState(nativeState);
  expect(platform.network.getState()).toEqual(expected);
});

it('reports a move to the background', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  platform.appState.subscribe(listener);
  addEventListener.mock.calls.at(-1)![1]('background');
  expect(listener).toHaveBeenCalledWith('background');
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('maps permission response %j to %s', async (response, expected) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response as never);
  expect(await platform.permissions.getStatus('location')).toBe(expected);
});

it("returns a picked contact's name and numbers", async () => {
  const contact = {
    getFullName: async () => 'Lerato',
    getPhones: async () => [{ id: '1', number: '083 555 0192' }, { id: '2' }],
  };
  jest.mocked(Contact.presentPicker).mockResolvedValue(contact as never);
  expect(await platform.contactPicker.pickContact()).toEqual({
    name: 'Lerato',
    phoneNumbers: ['083 555 0192'],
  });
});

it('returns an empty name for an Android contact without one', async () => {
  const contact = { getFullName: async () => null, getPhones: async () => [] };
  jest.mocked(Contact.presentPicker).mockResolvedValue(contact as never);
  expect((await platform.contactPicker.pickContact())?.name).toBe('');
});

it('returns null for a cancelled contact picker', async () => {
  jest.mocked(Contact.presentPicker).mockResolvedValue(null);
  expect(await platform.contactPicker.pickContact()).toBeNull();
});

it('blocks screenshots and blurs the iOS app switcher', async () => {
  await platform.screenProtection.enable();
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalled();
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

it('blocks screenshots on iOS once an app that was launched in the background is active', async () => {
  Object.assign(AppState, { currentState: 'background' });
  const addEventListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockClear()
    .mockReturnValue({ remove: jest.fn() });
  jest.mocked(ScreenCapture.preventScreenCaptureAsync).mockClear();
  const enabling = platform.screenProtection.enable();
  await new Promise((resolve) => setTimeout(resolve));
  expect(ScreenCapture.preventScreenCaptureAsync).not.toHaveBeenCalled();

  addEventListener.mock.calls[0][1]('active');
  await enabling;

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalled();
});

it('protects a recreated activity with a key that the library has not seen', async () => {
  await platform.screenProtection.enable();
  await platform.screenProtection.enable();
  const [firstCall, secondCall] = jest.mocked(ScreenCapture.preventScreenCaptureAsync).mock.calls.slice(-2);
  expect(secondCall).not.toEqual(firstCall);
});

it('rejects a URL that no app opens', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity'));
  await expect(platform.linking.openUrl('tel:112')).rejects.toThrow('No activity');
});

it('plays a haptic effect', () => {
  platform.haptics.play('heavy');
  expect(Haptics.impactAsync).toHaveBeenCalledWith('heavy');
});

it('copies text without a preview and for this device only', async () => {
  await platform.clipboard.setText('text');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('text', {
    android: { isSensitive: true },
    ios: { localOnly: true },
  });
});

it('closes the Android date dialog after a choice', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const [onChange, onClose, date] = [jest.fn(), jest.fn(), new Date(0)];
  await render(
    <platform.DateTimePicker
      mode="date"
      value={date}
      timeZone="Africa/Johannesburg"
      onChange={onChange}
      onClose={onClose}
    />,
  );
  jest.mocked(NativeDateTimePicker).mock.calls[0][0].onValueChange?.({} as never, date);
  expect([onChange.mock.calls, onClose.mock.calls]).toEqual([[[date]], [[]]]);
});

it('refuses a release build without OPERATOR_CONTACT', () => {
  jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', false);
  expect(createDevicePlatformAdapters).toThrow('OPERATOR_CONTACT');
});
