import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { IsDetailPane } from './detailPane';
import EmptyState from './emptyState';
import { FocusArea } from './focus';
import { useIsWide } from './hooks/useIsWide';

/**
 * A list beside its detail when wide, and one then the other on a phone. The selection is the
 * route's `id`. `list({ selectedId, select })` and `detail(id)` give the two sides.
 * `unselected` is EmptyState's props, for when nothing is chosen.
 */
export default function ListDetail({ list, detail, unselected, listWidth = 360 }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const selectedId = params?.id;

  const isWide = useIsWide();
  const select = (id) =>
    isWide ? navigation.setParams({ id }) : navigation.push(name, { ...params, id });

  // One tree at every width, so that turning a tablet closes no sheet and loses nothing typed.
  return (
    <View style={styles.split}>
      {(isWide || !selectedId) && (
        <View style={isWide ? [styles.list, { width: listWidth }] : styles.fill}>
          {list({ selectedId, select })}
        </View>
      )}
      {Boolean(selectedId) && (
        <FocusArea key={selectedId} shows={selectedId} style={styles.fill}>
          <IsDetailPane value={isWide}>{detail(selectedId)}</IsDetailPane>
        </FocusArea>
      )}
      {isWide && !selectedId && (
        <View style={styles.fill}>
          <EmptyState {...unselected} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { backgroundColor: colors.card, borderRightWidth: 1, borderRightColor: colors.border },
  fill: { flex: 1 },
});
