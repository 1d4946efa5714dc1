import {
  AndroidConfig,
  withAndroidManifest,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Must equal `DISGUISE_ICON_NAME` in src/device/launcher. */
const ICON_NAME = 'Calculator';
const ALIAS_NAME = `.MainActivity${ICON_NAME}`;
/** A file in assets/locales translates this string under its `android` key. */
const LABEL_RESOURCE_NAME = 'disguise_name';

const ICON = {
  name: ICON_NAME,
  ios: './assets/calculator-icon.png',
  android: {
    foregroundImage: './assets/calculator-adaptive-icon.png',
    monochromeImage: './assets/calculator-monochrome-icon.png',
    backgroundColor: '#17181C',
  },
};

const withLabelResource: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const label = AndroidConfig.Resources.buildResourceItem({
      name: LABEL_RESOURCE_NAME,
      value: 'Calculator',
    });
    modConfig.modResults = AndroidConfig.Strings.setStringItem([label], modConfig.modResults);
    return modConfig;
  });

/** expo-alternate-app-icons gives its activity alias an icon but no label. */
const withAliasLabel: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const alias = application['activity-alias']?.find(({ $ }) => $?.['android:name'] === ALIAS_NAME);
    if (!alias?.$) throw new Error(`AndroidManifest.xml has no activity-alias named ${ALIAS_NAME}`);
    alias.$['android:label'] = `@string/${LABEL_RESOURCE_NAME}`;
    return modConfig;
  });

// Mods run in reverse order of registration, so the alias exists before it is labelled.
const withLauncherDisguise: ConfigPlugin = (config) =>
  withPlugins(config, [withLabelResource, withAliasLabel, ['expo-alternate-app-icons', [ICON]]]);

export default withLauncherDisguise;
