import type { FindHelpAdapters } from '../../../frontend/src/adapters/find-help';

export function createPreviewFindHelpAdapters(): FindHelpAdapters {
  return {};
}
