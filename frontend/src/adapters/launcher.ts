export type LauncherAdapters = Record<string, never>;
