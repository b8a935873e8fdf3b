import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const page = '#0D0E16';
const cameraPermission = 'Pawlance uses the camera to photograph your dog and read its body language.';
const microphonePermission = 'Pawlance uses the microphone to measure a bark. Recordings stay on this phone.';
const locationPermission =
  'Pawlance uses your location to map and measure a walk. Routes stay on this phone.';
const silhouette = './assets/images/adaptive-icon.png';

const config: ExpoConfig = {
  name: 'Pawlance',
  slug: 'pawlance',
  scheme: 'pawlance',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: page,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: 'app.pawlance',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: 'app.pawlance',
    allowBackup: false,
    // The system's own pickers need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: silhouette,
      monochromeImage: silhouette,
      backgroundColor: '#1A1D2E',
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: page },
  plugins: [
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: page }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission,
        photosPermission:
          'Pawlance opens only the photo you choose, to read it or to show it on your dog’s profile.',
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: true }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPermission,
        locationFullAccuracyPermission: locationPermission,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: silhouette,
      },
    ],
    ['expo-notifications', { icon: silhouette, color: '#816E9D', enableRemoteNotifications: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
    'expo-asset',
    'expo-font',
    'expo-localization',
    'expo-sqlite',
  ],
};

// expo-task-manager also asks for background fetch, which walks do not use.
export default withInfoPlist(config, (mod) => {
  mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
  return mod;
});
