const { execFileSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { describe, expect, it } = require('@jest/globals');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const REQUESTED_KEYS = ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'];
/** App Store Connect requires these for APIs that Expo's modules link and the app never calls. */
const LINKED_API_KEYS = ['NSMotionUsageDescription', 'NSPhotoLibraryUsageDescription'];
const PURPOSE_KEYS = [...REQUESTED_KEYS, ...LINKED_API_KEYS];

/** Runs the config plugins and returns the resulting native files. */
function introspectConfig(androidKey, iosKey) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    APPLICATION_ID: '',
    GOOGLE_MAPS_ANDROID_API_KEY: androidKey,
    GOOGLE_MAPS_IOS_API_KEY: iosKey,
  };
  const parameters = ['expo', 'config', '--type', 'introspect', '--json'];
  const config = JSON.parse(execFileSync('npx', parameters, { cwd: REPOSITORY_ROOT, env }));
  const { ios, android } = config._internal.modResults;
  return { config, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

function readAndroidMapsKey(manifest) {
  return manifest.application[0]['meta-data']
    .map((entry) => entry.$)
    .find((entry) => entry['android:name'] === 'com.google.android.geo.API_KEY')?.['android:value'];
}

describe('app.config.ts with Maps keys', () => {
  const { config, infoPlist, manifest } = introspectConfig('android-key', 'ios-key');

  it('requests only camera, foreground location and notifications at run time on Android', () => {
    const permissions = manifest['uses-permission']
      .filter((entry) => entry.$['tools:node'] !== 'remove')
      .map((entry) => entry.$['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  it('has purpose texts only for camera, foreground location and the linked APIs on iOS', () => {
    // expo-dev-client adds the local network text, and removes it again from a release build.
    const keys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );
    expect(keys.sort()).toEqual(PURPOSE_KEYS);
  });

  it('has no background location mode', () => {
    expect(infoPlist.UIBackgroundModes).not.toContain('location');
  });

  it.each(['en', 'es', 'tr'])('has the purpose texts in %s', (language) => {
    const purposes = require(path.join(REPOSITORY_ROOT, config.locales[language])).ios;
    const expectedEntries = PURPOSE_KEYS.map((key) => [key, expect.stringContaining('Pawflare')]);
    expect(purposes).toEqual(Object.fromEntries(expectedEntries));
  });

  it('has its identifiers', () => {
    const identifiers = [config.ios.bundleIdentifier, config.android.package];
    expect(identifiers).toEqual(['app.pawflare', 'app.pawflare']);
  });

  it('registers its URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('pawflare');
  });

  it('refers to icons and a splash image that exist', () => {
    const getPluginOptions = (name) => config.plugins.find((plugin) => plugin[0] === name)[1];
    const imagePaths = [
      config.icon,
      config.android.adaptiveIcon.foregroundImage,
      getPluginOptions('expo-splash-screen').image,
      getPluginOptions('expo-notifications').icon,
    ];
    expect(imagePaths.filter((file) => !existsSync(path.join(REPOSITORY_ROOT, file)))).toEqual([]);
  });

  it('takes the Maps keys from the environment', () => {
    expect([readAndroidMapsKey(manifest), infoPlist.GMSApiKey]).toEqual(['android-key', 'ios-key']);
  });

  it('tells the app that the map is available', () => {
    expect(config.extra.hasMapsKey).toEqual({ android: true, ios: true });
  });
});

describe('app.config.ts without Maps keys', () => {
  it('tells the app that the map is unavailable', () => {
    expect(introspectConfig('', '').config.extra.hasMapsKey).toEqual({
      android: false,
      ios: false,
    });
  });
});
