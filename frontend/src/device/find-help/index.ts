import type { FindHelpAdapters } from '../../adapters/find-help';

export function createDeviceFindHelpAdapters(): FindHelpAdapters {
  return {};
}
