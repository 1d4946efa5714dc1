export function createFakeAlertsAdapters() {
  return {};
}
