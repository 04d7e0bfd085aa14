const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { version } = require('./package.json');

const APPLICATION_ID = 'app.thuban.starmap';
const BACKGROUND_COLOR = '#07080d';

// The app is in English. On a phone set to Arabic or Hebrew, Android would otherwise mirror its
// layout, which reverses the hour labels of the time ruler.
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

module.exports = {
  name: 'Thuban',
  slug: 'thuban',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  // expo-system-ui applies these two.
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A cloud backup would hold the stored location. On iOS, AsyncStorage is excluded by default.
    allowBackup: false,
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
    withLeftToRightLayout,
  ],
};
