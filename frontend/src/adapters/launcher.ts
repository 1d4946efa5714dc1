export interface LauncherAdapters {
  /** True on Android. iOS can change an app's icon but not its name. */
  canChangeName: boolean;
  /** Selects the calculator icon or the app's own. Android may close the app afterwards. */
  setDisguised(isDisguised: boolean): Promise<void>;
}
