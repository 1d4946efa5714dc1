import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceFindHelpAdapters } from '../../src/device/find-help';
import { GoogleServiceMap } from '../../src/device/find-help/GoogleServiceMap';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: { android: true, ios: false } } },
}));
jest.mock('react-native-maps', () => {
  const { createElement } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: (props: object) => createElement(View, { testID: 'map-view', ...props }),
    Marker: (props: object) => createElement(View, { testID: 'marker', ...props }),
  };
});

const PINS = [{ id: 'clinic', title: 'Clinic', lat: -26.2, lng: 28.06 }];

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', GoogleServiceMap],
  ['ios', null],
] as const)('offers the map on %s only if that platform has a key', (platform, expectedMap) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createDeviceFindHelpAdapters().ServiceMap).toBe(expectedMap);
});

it.each([
  ['android', 'geo:0,0?q=Main%20%26%20Church'],
  ['ios', 'maps://?daddr=Main%20%26%20Church'],
] as const)('builds an encoded directions link on %s', (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createDeviceFindHelpAdapters().buildDirectionsUrl('Main & Church')).toBe(expectedUrl);
});

it('draws a Google map in the low-data style around the pins', async () => {
  await render(<GoogleServiceMap pins={PINS} onPinPress={jest.fn()} onLoad={jest.fn()} />);

  expect(screen.getByTestId('map-view').props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: -26.2, longitude: 28.06 },
    customMapStyle: expect.arrayContaining([{ featureType: 'poi', stylers: [{ visibility: 'off' }] }]),
  });
});

it('calls onLoad when the tiles are loaded', async () => {
  const onLoad = jest.fn();
  await render(<GoogleServiceMap pins={PINS} onPinPress={jest.fn()} onLoad={onLoad} />);

  await fireEvent(screen.getByTestId('map-view'), 'mapLoaded');

  expect(onLoad).toHaveBeenCalledTimes(1);
});

it('calls onPinPress with the id of a pressed pin', async () => {
  const onPinPress = jest.fn();
  await render(<GoogleServiceMap pins={PINS} onPinPress={onPinPress} onLoad={jest.fn()} />);

  await fireEvent.press(screen.getByTestId('marker'));

  expect(onPinPress).toHaveBeenCalledWith('clinic');
});
