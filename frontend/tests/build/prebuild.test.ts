import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const FRONTEND_DIRECTORY = resolve(__dirname, '../..');
const PREBUILD_TIMEOUT_MS = 300_000;

const projectDirectory = mkdtempSync(join(tmpdir(), 'nawe-prebuild-'));
const readOutput = (path: string) => readFileSync(join(projectDirectory, path), 'utf8');
const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readOutput('ios/Nawe/Info.plist');

function getPermissions({ isRemoved }: { isRemoved: boolean }) {
  return [...readManifest().matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)]
    .filter(([, , attributes]) => attributes.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name)
    .sort();
}

// Prebuild rewrites package.json, so it runs on a copy of the project.
beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    cpSync(join(FRONTEND_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(resolve(FRONTEND_DIRECTORY, '../node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-test-key',
      GOOGLE_MAPS_IOS_API_KEY: 'ios-test-key',
    },
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android manifest', () => {
  it('requests only the expected permissions', () => {
    expect(getPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('removes the permissions that libraries add', () => {
    expect(getPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CONTACTS',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disables backup and device transfer', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(readOutput('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer>\s*<exclude domain="root"/,
    );
  });

  it('allows no cleartext traffic', () => {
    expect(readManifest()).not.toContain('usesCleartextTraffic="true"');
  });

  it('takes the Maps key from the environment', () => {
    expect(readManifest()).toContain('android:value="android-test-key"');
  });
});

describe('launcher disguise', () => {
  const readAlias = () => /<activity-alias.*?<\/activity-alias>/s.exec(readManifest())![0];

  it('is a disabled Android launcher alias with its own icon and name', () => {
    expect(readAlias()).toContain('android:name=".MainActivityCalculator"');
    expect(readAlias()).toContain('android:enabled="false"');
    expect(readAlias()).toContain('android:icon="@mipmap/ic_launcher_calculator"');
    expect(readAlias()).toContain('android:label="@string/disguise_name"');
    expect(readAlias()).toContain('android.intent.category.LAUNCHER');
  });

  it('has the Android resources that the alias names', () => {
    expect(readOutput('android/app/src/main/res/values/strings.xml')).toContain(
      'name="disguise_name">Calculator<',
    );
    expect(readOutput('android/app/src/main/res/values-b+af/strings.xml')).toContain('Sakrekenaar');
    expect(readOutput('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher_calculator.xml')).toContain(
      '<adaptive-icon',
    );
  });

  it('is an alternate icon on iOS', () => {
    expect(readOutput('ios/Nawe.xcodeproj/project.pbxproj')).toMatch(
      /ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES = [^;]*Calculator/,
    );
    expect(readOutput('ios/Nawe/Images.xcassets/Calculator.appiconset/Contents.json')).toContain('1024x1024');
  });
});

describe('iOS project', () => {
  it('runs location and audio in the background', () => {
    const [backgroundModes] = /UIBackgroundModes<\/key>.*?<\/array>/s.exec(readInfoPlist())!;
    expect(backgroundModes).toContain('<string>location</string>');
    expect(backgroundModes).toContain('<string>audio</string>');
  });

  it.each(['en', 'zu', 'xh', 'af', 'st'])('has every usage description in %s', (language) => {
    // The development client adds the local network description and strips it from release builds.
    const usageKeys = readInfoPlist().match(/NS(?!LocalNetwork)\w+UsageDescription/g)!;
    const translatedKeys = readOutput(`ios/Nawe/Supporting/${language}.lproj/InfoPlist.strings`).match(
      /NS\w+UsageDescription/g,
    )!;
    expect(translatedKeys.sort()).toEqual(usageKeys.sort());
  });

  it('keeps no default usage description', () => {
    expect(readInfoPlist()).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it('excludes the app data from the backup', () => {
    expect(readOutput('ios/Nawe/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  it('has no push notification entitlement', () => {
    expect(readOutput('ios/Nawe/Nawe.entitlements')).not.toContain('aps-environment');
  });
});
