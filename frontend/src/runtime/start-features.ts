import { startAccount } from '../account/start';
import { startAlerts } from '../alerts/start';
import { startCases } from '../cases/start';
import { startChat } from '../chat/start';
import { startCheckIn } from '../check-in/start';
import { startEvidence } from '../evidence/start';
import { startReports } from '../reports/start';
import { startSettings } from '../settings/start';
import { startVault } from '../vault/start';
import { logError } from './log-error';
import type { StartFeature } from './runtime';

export const startFeatures: StartFeature = (runtime) => {
  const stopFunctions = [
    startVault,
    startAlerts,
    startAccount,
    startCheckIn,
    startEvidence,
    startChat,
    startCases,
    startReports,
    startSettings,
  ].flatMap((startFeature) => {
    // A feature that fails to start must not disable the panic button.
    try {
      return [startFeature(runtime)];
    } catch (error) {
      logError(startFeature.name, error);
      return [];
    }
  });
  return () => stopFunctions.forEach((stopFeature) => stopFeature());
};
