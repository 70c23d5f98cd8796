const firebaseFiles = require('./firebaseFiles');

const identifier = process.env.APP_IDENTIFIER ?? 'tw.verifiedsingles.app';

const firebasePlugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

module.exports = {
  name: 'Verified Singles',
  slug: 'verified-singles',
  scheme: 'verifiedsingles',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: identifier, googleServicesFile: firebaseFiles?.ios },
  android: { package: identifier, googleServicesFile: firebaseFiles?.android },
  web: { favicon: './assets/icon.png', output: 'single' },
  experiments: { baseUrl: '/app' },
  extra: { crashReports: Boolean(firebaseFiles) },
  plugins: firebaseFiles ? firebasePlugins : [],
};
