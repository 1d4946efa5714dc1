export function createFakeEvidenceAdapters() {
  return {};
}
