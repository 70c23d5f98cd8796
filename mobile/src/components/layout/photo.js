import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { serverAddress } from '../../env';
import { socket } from '../../services/backend';
import { unsigned } from '../../services/photoAddress';
import { colors } from '../../theme';

function sourcesOf(url, size) {
  if (!url.startsWith('/photos/')) return { source: { uri: url } };
  const address = url.replace('/full.jpg', `/${size}.jpg`);
  const thumbhash = url
    .match(/thumbhash=([\w-]+)/)?.[1]
    .replaceAll('-', '+')
    .replaceAll('_', '/');
  return {
    source: { uri: serverAddress + address, cacheKey: unsigned(address) },
    placeholder: thumbhash && {
      thumbhash: thumbhash.padEnd(Math.ceil(thumbhash.length / 4) * 4, '='),
    },
  };
}

/**
 * `url` is a server address or a local file. `size` is list (400 px) or full. `meanwhile` is one that
 * the device already has at list size, to show in place of the blur while this one loads.
 */
export default function Photo({ url, size = 'list', meanwhile, label = '', style, ...image }) {
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState(null);
  // An image that the signal cut off does not try again by itself.
  useEffect(() => {
    if (failedAttempt === attempt) return socket.on('ready', () => setAttempt(attempt + 1));
  }, [failedAttempt, attempt]);

  return (
    <Image
      key={attempt}
      {...sourcesOf(url, size)}
      {...(meanwhile && { placeholder: sourcesOf(meanwhile, 'list').source })}
      onError={() => setFailedAttempt(attempt)}
      recyclingKey={unsigned(url)}
      alt={label}
      accessibilityLabel={label}
      contentFit="cover"
      placeholderContentFit="cover"
      style={[styles.photo, style]}
      {...image}
    />
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.tint },
});
