import type { StartFeature } from '../runtime/runtime';
import { getVault } from '../vault/get-vault';
import { getAttachmentSender } from './attachment-sender';
import { updateOutbox } from './outbox';
import { getReportSender } from './report-sender';

export const startReports: StartFeature = (runtime) => {
  const vault = getVault(runtime);
  const stopFunctions = [
    vault.records.changes.subscribe(() => updateOutbox(runtime)),
    vault.state.subscribe(() => updateOutbox(runtime)),
    getReportSender(runtime).start(),
    getAttachmentSender(runtime).start(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};
