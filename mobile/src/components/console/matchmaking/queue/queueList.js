import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { itemsOf } from '../../../../store/api';
import { colors, space, tones } from '../../../../theme';
import PagedList from '../../../layout/pagedList';
import Row from '../../../layout/row';
import Text from '../../../layout/text';
import { useNow } from '../../shared/hooks/useNow';
import QueueRow from './queueRow';
import { TASK_TONES } from './tasks';

function TaskHeading({ task }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.heading}>
      <View style={[styles.dot, { backgroundColor: tones[TASK_TONES[task]].text }]} />
      <Text variant="caption" color="body" bold role="heading">
        {t(`matchmaking.task.${task}`)}
      </Text>
    </Row>
  );
}

export default function QueueList({ query, isSelected, onSelect }) {
  const { t } = useTranslation();
  const now = useNow();
  const items = itemsOf(query);
  return (
    <PagedList
      query={query}
      empty={{
        icon: 'checkmark-done-outline',
        title: t('matchmaking.queue.emptyTitle'),
        text: t('matchmaking.queue.emptyText'),
      }}
      renderItem={(item, index) => (
        <>
          {items[index - 1]?.task !== item.task && <TaskHeading task={item.task} />}
          <QueueRow
            item={item}
            now={now}
            selected={isSelected(item)}
            onPress={() => onSelect(item)}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingVertical: 6, backgroundColor: colors.fill },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
