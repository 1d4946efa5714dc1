import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const RULES_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH_ANCHOR =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUSION_SWIFT = `    for directory in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      do {
        var url = try FileManager.default.url(for: directory, in: .userDomainMask, appropriateFor: nil, create: true)
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try url.setResourceValues(values)
      } catch {
        NSLog("Setting isExcludedFromBackup failed: %@", error.localizedDescription)
      }
    }
`;

/** From Android 12, `allowBackup="false"` no longer stops a transfer to another phone. */
const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${RULES_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);

const withRulesReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });

/** expo-file-system cannot exclude a file from the iOS backup, so the app does it at launch. */
const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(LAUNCH_ANCHOR))
      throw new Error(`AppDelegate has no line "${LAUNCH_ANCHOR.trim()}"`);
    if (!contents.includes(EXCLUSION_SWIFT)) {
      modConfig.modResults.contents = contents.replace(LAUNCH_ANCHOR, `${EXCLUSION_SWIFT}\n${LAUNCH_ANCHOR}`);
    }
    return modConfig;
  });

const withNoBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withRulesReference, withIosExclusion]);

export default withNoBackup;
