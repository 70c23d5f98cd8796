import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createSharedFile } from './cachedFiles';

/** Hands a text file to the share sheet, from where it can be saved or opened. */
export async function saveFile({ name, mimeType, text }) {
  const file = createSharedFile(name);
  file.write(text);
  try {
    await shareAsync(file.uri, { mimeType });
  } finally {
    // Android returns while the chosen app may still be reading it.
    if (Platform.OS === 'ios') file.delete();
  }
}
