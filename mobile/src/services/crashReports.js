import Constants from 'expo-constants';

// Without Firebase's service files its native module is not linked, and importing it would throw.
const firebase = Constants.expoConfig?.extra?.crashReports
  ? require('@react-native-firebase/crashlytics')
  : null;
const crashlytics = firebase?.getCrashlytics();

export function reportCrash(error) {
  if (firebase) firebase.recordError(crashlytics, error);
  else console.error(error);
}
