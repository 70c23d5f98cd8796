import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme';
import Photo from '../layout/photo';
import Tag from '../layout/tag';
import Touchable from '../layout/touchable';

/** One cell of the photo grid: a photo with `children` over it, or with no `url` an empty place. */
export default function PhotoTile({ url, file, tag, children, ...touchable }) {
  return (
    <View style={styles.cell}>
      <Touchable style={[styles.tile, !url && styles.empty]} {...touchable}>
        {url && <Photo url={url} meanwhile={file} style={StyleSheet.absoluteFill} />}
        {children && <View style={[styles.over, url && styles.dimmed]}>{children}</View>}
      </Touchable>
      {tag && (
        <View style={styles.tag}>
          <Tag tone="primary" label={tag} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.3%', aspectRatio: 0.8, padding: space.xs },
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.control },
  empty: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  over: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xs },
  dimmed: { backgroundColor: colors.scrim },
  tag: { position: 'absolute', left: space.sm, bottom: space.sm, pointerEvents: 'none' },
});
