import type { EvidenceAdapters } from '../../../frontend/src/adapters/evidence';

export function createPreviewEvidenceAdapters(): EvidenceAdapters {
  return {};
}
