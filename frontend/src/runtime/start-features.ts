import { startAccount } from '../account/start';
import { startAlerts } from '../alerts/start';
import { startCases } from '../cases/start';
import { startChat } from '../chat/start';
import { startCheckIn } from '../check-in/start';
import { startEvidence } from '../evidence/start';
import { startReports } from '../reports/start';
import { startSettings } from '../settings/start';
import { startVault } from '../vault/start';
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
  ].map((startFeature) => startFeature(runtime));
  return () => stopFunctions.forEach((stopFeature) => stopFeature());
};
