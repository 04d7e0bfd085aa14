const { version } = require('./package.json');

const APPLICATION_ID = 'app.thuban.starmap';
const BACKGROUND_COLOR = '#07080d';

module.exports = {
  name: 'Thuban',
  slug: 'thuban',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      backgroundImage: './assets/brand/adaptive-background.png',
      monochromeImage: './assets/brand/adaptive-foreground.png',
    },
    // Android 12 and later limit motion sensors to 5 Hz without this permission.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Libraries and the project template declare these. No feature uses them.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-logo.png',
        imageWidth: 180,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used only to place the stars. It never leaves this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: 'Point mode turns the star map as you turn your phone.' }],
    ['react-native-edge-to-edge', { android: { enforceNavigationBarContrast: false } }],
  ],
};
