import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { serverAddress } from '../../env';
import { colors } from '../../theme';

function sourcesOf(url, size) {
  if (!url.startsWith('/photos/')) return { source: { uri: url } };
  const address = url.replace('/full.jpg', `/${size}.jpg`);
  const thumbhash = url
    .match(/thumbhash=([\w-]+)/)?.[1]
    .replaceAll('-', '+')
    .replaceAll('_', '/');
  return {
    // The signature changes daily; the photo does not.
    source: { uri: serverAddress + address, cacheKey: address.split('?')[0] },
    placeholder: thumbhash && {
      thumbhash: thumbhash.padEnd(Math.ceil(thumbhash.length / 4) * 4, '='),
    },
  };
}

/** `url` is a server address or a local file. `size` is list (400 px) or full. */
export default function Photo({ url, size = 'list', label = '', style, ...image }) {
  return (
    <Image
      {...sourcesOf(url, size)}
      recyclingKey={url.split('?')[0]}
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
