import type { EvidenceAdapters } from '../../adapters/evidence';

export function createDeviceEvidenceAdapters(): EvidenceAdapters {
  return {};
}
