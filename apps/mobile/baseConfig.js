const path = require('node:path');
const skipAutomaticPlugin = require('./plugins/skipAutomaticPlugin');
const withNotificationIcon = require('./plugins/withNotificationIcon');

const BACKGROUND_COLOR = '#121212';

// Notifee ships its Android library as a local Maven repository, wherever npm installs it.
const NOTIFEE_MAVEN_REPOSITORY = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

// Absolute, because dev/mobile extends this configuration from another directory.
function resolveImage(fileName) {
  return path.join(__dirname, 'assets/images', fileName);
}

const { APPLE_TEAM_ID, GOOGLE_IOS_CLIENT_ID, GOOGLE_WEB_CLIENT_ID } = process.env;

// Google returns to the app on iOS through the reversed client id. Android needs no plugin.
function createGoogleSignInPlugins() {
  if (!GOOGLE_IOS_CLIENT_ID) return [];
  const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/**
 * What release and development builds have in common.
 * @type {import('expo/config').ExpoConfig}
 */
module.exports = {
  name: 'Cocuyo',
  slug: 'cocuyo',
  scheme: 'cocuyo',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveImage('icon.png'),
  locales: { es: { ios: require('./locales/es/infoPlist.json') } },
  ios: {
    bundleIdentifier: 'co.cocuyo.app',
    appleTeamId: APPLE_TEAM_ID,
    usesAppleSignIn: Boolean(APPLE_TEAM_ID),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'co.cocuyo.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveImage('adaptive-icon.png'),
      monochromeImage: resolveImage('adaptive-icon-monochrome.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] } }],
    'expo-background-task',
    [withNotificationIcon, { image: resolveImage('notification-icon.png') }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    // A free Apple account cannot sign a build that has this plugin's entitlement.
    APPLE_TEAM_ID ? 'expo-apple-authentication' : skipAutomaticPlugin('expo-apple-authentication'),
    ...createGoogleSignInPlugins(),
    [
      'expo-local-authentication',
      {
        faceIDPermission: 'Cocuyo uses Face ID so that only you can open your tickets and balance.',
      },
    ],
    // Its backup rules also cover Android's phone-to-phone transfer, which ignores `allowBackup`.
    'expo-secure-store',
    [
      'expo-camera',
      {
        cameraPermission: 'Cocuyo uses the camera to read QR codes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Cocuyo uses your location to show the venues near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    [
      'expo-splash-screen',
      {
        image: resolveImage('splash-icon.png'),
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
  ],
  extra: {
    apiBaseUrl: process.env.API_BASE_URL,
    hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
    googleSignIn: { webClientId: GOOGLE_WEB_CLIENT_ID, iosClientId: GOOGLE_IOS_CLIENT_ID },
  },
};
