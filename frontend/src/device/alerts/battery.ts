import { getBatteryLevelAsync, isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import type { Battery } from '../../adapters/alerts';

export const battery: Battery = {
  async getLevel() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100) / 100;
  },

  isOptimizationEnabled: isBatteryOptimizationEnabledAsync,

  async openOptimizationSettings() {
    // Unlike REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, this action needs no restricted permission.
    await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
  },
};
