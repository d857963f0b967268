// One run describes both platforms, so the file's name keeps it to one of Jest's two projects.
import { execFileSync } from 'node:child_process';
import { rideApps } from '@/utils/rideLinks';

function introspect(settings) {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: `${__dirname}/..`,
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
      stdio: 'pipe',
    },
  );
  const config = JSON.parse(json);
  const { ios, android } = config._internal.modResults;
  return {
    config,
    ios,
    manifest: android.manifest.manifest,
    application: android.manifest.manifest.application[0],
  };
}

const named = (node) => node.$['android:name'];
const rideSchemes = rideApps.map(({ scheme }) => scheme);

describe('with every setting given', () => {
  const { config, ios, manifest, application } = introspect({
    APP_ID: 'com.example.club',
    EXPO_PUBLIC_API_URL: 'https://club.example.com',
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    GOOGLE_MAPS_IOS_KEY: 'ios-key',
  });

  test('iOS asks for five things, each in words of our own', () => {
    const asked = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(asked.map(([key]) => key).sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const [, reason] of asked) expect(reason).toMatch(/^Nightlife /);
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test('Android keeps only the permissions in use', () => {
    const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(kept.map((node) => named(node).replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(application.$).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:allowBackup': 'false',
    });
  });

  test('both platforms may look for every ride app', () => {
    const queried = manifest.queries.flatMap(({ intent }) => intent).flatMap(({ data }) => data);
    expect(queried.map(({ $ }) => $['android:scheme'])).toEqual(
      expect.arrayContaining(rideSchemes),
    );
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(expect.arrayContaining(rideSchemes));
  });

  test('both platforms claim the server’s shared links', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:club.example.com',
    ]);
    const verified = application.activity[0]['intent-filter'].filter(
      ({ $ }) => $?.['android:autoVerify'],
    );
    expect(verified.flatMap(({ data }) => data.map(({ $ }) => $))).toEqual([
      {
        'android:scheme': 'https',
        'android:host': 'club.example.com',
        'android:pathPrefix': '/s/',
      },
    ]);
  });

  test('each platform gets its own map key', () => {
    const key = application['meta-data'].find(
      (node) => named(node) === 'com.google.android.geo.API_KEY',
    );
    expect(key.$['android:value']).toBe('android-key');
    expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
    expect(config.extra.googleMaps).toEqual({ ios: true, android: true });
  });
});

test('with no settings it claims no domain and offers no Google map', () => {
  const { config, ios } = introspect({});
  expect(ios.entitlements).not.toHaveProperty(['com.apple.developer.associated-domains']);
  expect(config.android.intentFilters).toEqual([]);
  expect(config.extra.googleMaps).toEqual({ ios: false, android: false });
});
