import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const config = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
});
const { ios, android } = JSON.parse(config)._internal.modResults;
const { manifest } = android.manifest;

test('iOS asks for the camera, the microphone, one photo and location while in use', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.includes('UsageDescription'));
  const ours = expect.stringMatching(/^Pawlance /);
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: ours,
    NSMicrophoneUsageDescription: ours,
    NSPhotoLibraryUsageDescription: ours,
    NSLocationWhenInUseUsageDescription: ours,
    NSLocationTemporaryUsageDescriptionDictionary: { ExpoLocationFullAccuracy: ours },
    // expo-dev-client strips this from release builds.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
  });
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS runs in the background only for calming sounds and walks', () => {
  expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['audio', 'location']);
});

test('Android has these permissions, with those that packages merge in', () => {
  const names = new Set(
    globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml').flatMap((file) =>
      [...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(
        ([, name]) => name,
      ),
    ),
  );
  for (const { $ } of manifest['uses-permission'])
    names[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);

  expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test('records stay out of Android’s cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
