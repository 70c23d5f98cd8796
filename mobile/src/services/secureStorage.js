import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// Tokens are renewed while the phone is locked, and must not travel to another phone in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps the keychain when the app is deleted. This mark goes with the app.
const markOf = (key) => `inKeychain:${key}`;

const removeItem = (key) => SecureStore.deleteItemAsync(key, OPTIONS);

export const secureStorage = {
  async getItem(key) {
    if (await AsyncStorage.getItem(markOf(key))) return SecureStore.getItemAsync(key, OPTIONS);
    await removeItem(key);
    return null;
  },
  async setItem(key, value) {
    await AsyncStorage.setItem(markOf(key), 'yes');
    await SecureStore.setItemAsync(key, value, OPTIONS);
  },
  removeItem,
};
