import { execFileSync } from 'node:child_process';
import path from 'node:path';

const MULTICAST_ENTITLEMENT = 'com.apple.developer.networking.multicast';
const projectRoot = path.resolve(__dirname, '..');

function introspectConfig(environment = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: projectRoot,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...environment },
    },
  );
  const config = JSON.parse(output.toString());
  return { locales: config.locales, ...config._internal.modResults };
}

const { android, ios, locales } = introspectConfig();
const { manifest } = android.manifest;
const [application] = manifest.application;
const isRemoved = (element) => element.$['tools:node'] === 'remove';
const getShortName = (element) => element.$['android:name'].split('.').at(-1);

describe('Android', () => {
  test('allows cleartext HTTP', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('is excluded from cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('removes the components through which ML Kit sends logs', () => {
    expect([...application.service, ...application.receiver].filter(isRemoved).map(getShortName)).toEqual([
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test('declares only permissions that have a job', () => {
    const names = manifest['uses-permission'].filter((element) => !isRemoved(element)).map(getShortName);
    expect(names.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE']);
  });

  test('removes the microphone, overlay, storage and multicast permissions that libraries add', () => {
    expect(manifest['uses-permission'].filter(isRemoved).map(getShortName)).toEqual(
      expect.arrayContaining([
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'CHANGE_WIFI_MULTICAST_STATE',
      ]),
    );
  });

  test('keeps a left-to-right layout on a phone set to a right-to-left language', () => {
    const entry = android.strings.resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL');
    expect(entry?._).toBe('false');
  });

  test('raises the AsyncStorage limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

describe('iOS', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  test('allows HTTP on the local network only', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('explains only permissions that have a job', () => {
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('uses our own usage strings, not a plugin default', () => {
    expect(ios.infoPlist).toMatchObject(require(path.join(projectRoot, locales.en)).ios);
  });

  test.each(['en', 'es', 'zh-Hans'])('has every usage string in %s', (language) => {
    expect(Object.keys(require(path.join(projectRoot, locales[language])).ios).sort()).toEqual(usageKeys.sort());
  });

  test('may join a hotspot', () => {
    expect(ios.entitlements['com.apple.developer.networking.HotspotConfiguration']).toBe(true);
  });

  test('has no multicast entitlement by default', () => {
    expect(ios.entitlements[MULTICAST_ENTITLEMENT]).toBeUndefined();
  });

  test('has the multicast entitlement with DOTCAST_IOS_MULTICAST=1', () => {
    expect(introspectConfig({ DOTCAST_IOS_MULTICAST: '1' }).ios.entitlements[MULTICAST_ENTITLEMENT]).toBe(true);
  });
});
