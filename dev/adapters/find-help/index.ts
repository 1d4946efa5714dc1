import type { FindHelpAdapters } from '../../../frontend/src/adapters/find-help';
import { PreviewServiceMap } from './PreviewServiceMap';

export function createPreviewFindHelpAdapters(): FindHelpAdapters {
  return {
    ServiceMap: PreviewServiceMap,
    buildDirectionsUrl: (destination) => `geo:0,0?q=${encodeURIComponent(destination)}`,
  };
}
