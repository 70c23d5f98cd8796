import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const selectedId = params?.id;

  if (!useIsWide()) {
    return selectedId
      ? detail(selectedId)
      : list({ select: (id) => navigation.push(name, { ...params, id }) });
  }
  return (
    <View style={styles.split}>
      <View style={[styles.list, { width: listWidth }]}>
        {list({ selectedId, select: (id) => navigation.setParams({ id }) })}
      </View>
      <FocusArea key={selectedId} shows={selectedId} style={styles.detail}>
        {selectedId ? (
          <IsDetailPane value>{detail(selectedId)}</IsDetailPane>
        ) : (
          <EmptyState icon="albums-outline" text={t('common.chooseFromList')} {...unselected} />
        )}
      </FocusArea>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { backgroundColor: colors.card, borderRightWidth: 1, borderRightColor: colors.border },
  detail: { flex: 1 },
});
