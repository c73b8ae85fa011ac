import { execFileSync } from 'node:child_process';
import path from 'node:path';
import withDatabaseBackupExclusion from '../../plugins/withDatabaseBackupExclusion';
import { darkTheme, lightTheme } from '@/lib/theme';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the app config with the result of every config plugin. Writes no native project. */
function introspectConfig(apiUrl: string | undefined) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_NO_DOTENV: '1', SPOONLET_API_URL: apiUrl },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

describe('SPOONLET_API_URL', () => {
  it.each([undefined, 'http://api.example.com', 'https://'])('rejects %p', (apiUrl) => {
    expect(() => introspectConfig(apiUrl)).toThrow('SPOONLET_API_URL must be an https:// URL');
  });
});

describe('store build config', () => {
  const config = introspectConfig('https://api.example.com');
  const { ios, android } = config._internal.modResults;

  function listAndroidPermissions(name: string) {
    const entries: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
    return entries
      .map((entry) => entry.$)
      .filter((attributes) => attributes['android:name'] === `android.permission.${name}`);
  }

  it('passes the API address to the app', () => {
    expect(config.extra.apiUrl).toBe('https://api.example.com');
  });

  it('has no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('adopts the scene lifecycle on iOS', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('keeps files out of Android backups and device transfers', () => {
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      // These rules include only shared preferences, and not those of the secure store.
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('does not require a camera on Android', () => {
    expect(android.manifest.manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  it('forbids arbitrary HTTP loads on iOS', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('removes the Android permission for remote push', () => {
    expect(android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'com.google.android.c2dm.permission.RECEIVE', 'tools:node': 'remove' },
    });
  });

  it('explains the camera and the photo library on iOS, and has no other usage description', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it.each(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE'])(
    'removes the Android permission %s',
    (name) => {
      expect(listAndroidPermissions(name)).toMatchObject([{ 'tools:node': 'remove' }]);
    },
  );

  it('limits the storage permission to the Android versions whose camera needs it', () => {
    expect(listAndroidPermissions('WRITE_EXTERNAL_STORAGE')).toEqual([
      {
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      },
    ]);
  });

  it.each([
    ['colors', lightTheme],
    ['colorsNight', darkTheme],
  ])('sets the accent in the Android %s to the link color', (resourceName, theme) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: theme.colors.link,
    });
  });
});

it('excludes the SQLite directory from iOS backups before React Native starts', async () => {
  const templatePath = path.join(
    path.dirname(require.resolve('expo/package.json')),
    'template.tgz',
  );
  const contents = execFileSync(
    'tar',
    ['-xzOf', templatePath, 'package/ios/HelloWorld/AppDelegate.swift'],
    { encoding: 'utf8' },
  );
  const { mods } = withDatabaseBackupExclusion({});

  const { modResults } = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } });

  expect(modResults.contents).toMatch(
    /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*ExpoReactNativeFactory\(/s,
  );
});
