export function createFakeFindHelpAdapters() {
  return {};
}
