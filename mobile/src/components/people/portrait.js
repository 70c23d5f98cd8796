import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import Icon from '../layout/icon';
import Photo from '../layout/photo';

/** With no member or photo, a silhouette. `ring` is one of the theme's colours. */
export default function Portrait({ member, size = 56, ring, style }) {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  const url = member?.photos?.[0];
  return (
    <View
      style={[
        styles.portrait,
        circle,
        ring && { borderWidth: 2, borderColor: colors[ring] },
        style,
      ]}
    >
      {url ? (
        <Photo url={url} style={styles.photo} />
      ) : (
        <Icon name="person" size={size / 2} color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  photo: { width: '100%', height: '100%' },
});
