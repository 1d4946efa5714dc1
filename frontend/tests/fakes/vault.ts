export function createFakeVaultAdapters() {
  return {};
}
