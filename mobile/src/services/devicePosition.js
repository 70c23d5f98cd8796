import * as Location from 'expo-location';
import { Linking } from 'react-native';

/** granted, denied, or undetermined when it has not been asked for. */
export const checkPermission = async () => (await Location.getForegroundPermissionsAsync()).status;

export const askPermission = async () =>
  (await Location.requestForegroundPermissionsAsync()).status;

export async function readCoordinates({ mayAsk }) {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    // Closing Android's "turn on location" dialog is a return to the app, which reads the position again.
    mayShowUserSettingsDialog: mayAsk,
  });
  return coords;
}

export const openPermissionSettings = () => Linking.openSettings();
