import type { AlertsAdapters } from '../../../frontend/src/adapters/alerts';

export function createPreviewAlertsAdapters(): AlertsAdapters {
  return {};
}
