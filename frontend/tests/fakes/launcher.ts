export function createFakeLauncherAdapters() {
  return {};
}
