import { startActivityAsync } from 'expo-intent-launcher';

import { battery } from '../../../src/device/alerts/battery';

jest.mock('expo-battery', () => ({
  getBatteryLevelAsync: async () => -1,
  isBatteryOptimizationEnabledAsync: async () => true,
}));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));

it('reports battery optimization', async () => {
  expect(await battery.isOptimizationEnabled()).toBe(true);
});

it('opens the list of battery exemptions', async () => {
  await battery.openOptimizationSettings();
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS');
});

it('reports an unknown level as null', async () => {
  expect(await battery.getLevel()).toBeNull();
});
