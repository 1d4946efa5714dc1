import type { AlertsAdapters } from '../../adapters/alerts';
import { battery } from './battery';
import { locationProvider } from './location';
import { microphone } from './microphone';
import { smsComposer } from './sms-composer';
import { openSocket } from './socket';

export function createDeviceAlertsAdapters(): AlertsAdapters {
  return {
    location: locationProvider,
    microphone,
    smsComposer,
    battery,
    openSocket,
  };
}
