const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');
const firebaseFiles = require('./firebaseFiles');

const identifier = process.env.APP_IDENTIFIER ?? 'tw.verifiedsingles.app';

const VIOLET = '#6c5ce7';

const en = {
  ios: {
    CFBundleDisplayName: 'Verified Singles',
    NSPhotoLibraryUsageDescription: 'Choose photos for your profile and your chats.',
    NSLocationWhenInUseUsageDescription:
      'Your position is used to list members near you. Others only ever see a rough distance.',
  },
  android: { app_name: 'Verified Singles' },
};

const zhHant = {
  ios: {
    CFBundleDisplayName: '認證單身',
    NSPhotoLibraryUsageDescription: '用來選擇個人檔案與聊天的照片。',
    NSLocationWhenInUseUsageDescription: '用來列出你附近的會員，其他人只會看到大約的距離。',
  },
  android: { app_name: '認證單身' },
};

const firebasePlugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

// Notifications are local only, so the app needs no push entitlement.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// Past its default of 6 MB, Android's AsyncStorage refuses every write, the outbox's included.
const withRoomForChats = (config) =>
  withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    mod.modResults = mod.modResults.filter((line) => line.key !== key);
    mod.modResults.push({ type: 'property', key, value: '64' });
    return mod;
  });

// Each of these plugins asks for more by default than the app uses.
const trimmedPlugins = [
  [
    'expo-image-picker',
    {
      photosPermission: en.ios.NSPhotoLibraryUsageDescription,
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

const plugins = [
  withoutRemotePush,
  withRoomForChats,
  ...trimmedPlugins,
  ['expo-localization', { supportedLocales: ['en', 'zh-Hant'] }],
  // Android draws only the icon's outline, which for the app's own icon is a blank square.
  ['expo-notifications', { icon: './assets/notification.png', color: VIOLET }],
  ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 160, backgroundColor: VIOLET }],
];

module.exports = {
  name: 'Verified Singles',
  slug: 'verified-singles',
  scheme: 'verifiedsingles',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en, 'zh-Hant': zhHant },
  ios: { bundleIdentifier: identifier, googleServicesFile: firebaseFiles?.ios },
  android: {
    package: identifier,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: VIOLET },
    // Cached chats stay out of the phone's cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  // Only the web build sets this. On phones it moves the assets, and has cost Android apps their icons.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { crashReports: Boolean(firebaseFiles) },
  plugins: [...plugins, ...(firebaseFiles ? firebasePlugins : [])],
};
