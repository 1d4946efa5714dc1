import type { AlertsAdapters } from './alerts';
import type { EvidenceAdapters } from './evidence';
import type { FindHelpAdapters } from './find-help';
import type { LauncherAdapters } from './launcher';
import type { PlatformAdapters } from './platform';
import type { RemindersAdapters } from './reminders';
import type { VaultAdapters } from './vault';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Adapters {
  platform: PlatformAdapters;
  vault: VaultAdapters;
  alerts: AlertsAdapters;
  evidence: EvidenceAdapters;
  findHelp: FindHelpAdapters;
  reminders: RemindersAdapters;
  launcher: LauncherAdapters;
}
