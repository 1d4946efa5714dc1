import type { ComponentType, ReactElement } from 'react';

import { App } from '../../frontend/app/App';
import type { Adapters } from '../../frontend/src/adapters';
import { loadRuntime } from '../../frontend/src/runtime/load-runtime';
import { getVault } from '../../frontend/src/vault/get-vault';
import { createPreviewAlertsAdapters } from '../adapters/alerts';
import { createPreviewEvidenceAdapters } from '../adapters/evidence';
import { createPreviewFindHelpAdapters } from '../adapters/find-help';
import { createPreviewLauncherAdapters } from '../adapters/launcher';
import { createPreviewPlatformAdapters } from '../adapters/platform';
import { createPreviewRemindersAdapters } from '../adapters/reminders';
import { createPreviewVaultAdapters } from '../adapters/vault';
import { runWriteBatch } from '../adapters/vault/file-table';
import { emulateFontScale } from './font-scale';
import { seedVault } from './sample-data';

const DEFAULT_API_URL = 'http://localhost:8000';

/** `?api=` selects the server, and `?fontScale=2` emulates the phone's largest text size. */
export function createPreviewApp(): ComponentType {
  const query = new URLSearchParams(window.location.search);
  const apiBaseUrl = new URL(query.get('api') ?? DEFAULT_API_URL).origin;
  const fontScale = Number(query.get('fontScale') ?? 1);
  if (fontScale > 1) emulateFontScale(fontScale);

  const adapters: Adapters = {
    platform: createPreviewPlatformAdapters(apiBaseUrl),
    vault: createPreviewVaultAdapters(),
    alerts: createPreviewAlertsAdapters(),
    evidence: createPreviewEvidenceAdapters(),
    findHelp: createPreviewFindHelpAdapters(),
    reminders: createPreviewRemindersAdapters(),
    launcher: createPreviewLauncherAdapters(),
  };
  window.seedNaweVault = (itemCount) =>
    runWriteBatch(async () => seedVault(getVault(await loadRuntime(adapters)), itemCount));
  return function PreviewApp(): ReactElement {
    return <App adapters={adapters} />;
  };
}
