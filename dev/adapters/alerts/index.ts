import type { AlertsAdapters } from '../../../frontend/src/adapters/alerts';
import { previewControls } from '../../preview/controls';
import { createPreviewLocationProvider } from './location';
import { previewSmsComposer } from './sms-composer';
import { openPreviewSocket } from './socket';
import { startSyntheticCapture } from './synthetic-microphone';

const BATTERY_LEVEL = 0.64;
/** Set this localStorage key to any value to act as an Android phone that saves battery. */
const BATTERY_OPTIMIZATION_KEY = 'preview-battery-optimization';

export function createPreviewAlertsAdapters(): AlertsAdapters {
  return {
    location: createPreviewLocationProvider(),
    microphone: {
      async startCapture(onBuffer) {
        if (previewControls.getState().permissions.microphone !== 'granted') {
          throw new Error('Microphone permission is not granted');
        }
        return startSyntheticCapture(onBuffer);
      },
    },
    smsComposer: previewSmsComposer,
    battery: {
      getLevel: async () => BATTERY_LEVEL,
      isOptimizationEnabled: async () => localStorage.getItem(BATTERY_OPTIMIZATION_KEY) !== null,
      async openOptimizationSettings() {
        previewControls.setAppStatus('inactive');
        localStorage.removeItem(BATTERY_OPTIMIZATION_KEY);
        previewControls.setAppStatus('active');
      },
    },
    openSocket: openPreviewSocket,
  };
}
