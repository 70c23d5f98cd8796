import * as Location from 'expo-location';
import { Linking } from 'react-native';

/** granted, denied, or undetermined when it has not been asked for. */
export const checkPermission = async () => (await Location.getForegroundPermissionsAsync()).status;

export const askPermission = async () =>
  (await Location.requestForegroundPermissionsAsync()).status;

export const readCoordinates = async () =>
  (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })).coords;

export const openPermissionSettings = () => Linking.openSettings();
