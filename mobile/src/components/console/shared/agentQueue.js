import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRecent } from '../../../services/format';
import { choicesOf } from '../../../services/wording';
import { useAgentQueueInfiniteQuery } from '../../../store/console/queues';
import ListRow from '../../layout/listRow';
import PagedList from '../../layout/pagedList';
import Screen from '../../layout/screen';
import Segmented from '../../layout/segmented';
import Text from '../../layout/text';

/** The list side of an agent's queue. `describe(item)` gives { title, subtitle, at }. */
export default function AgentQueue({ queue, title, states, describe, selectedId, select }) {
  const { t } = useTranslation();
  const [state, setState] = useState('open');

  function renderItem(item) {
    const row = describe(item);
    return (
      <ListRow
        selected={item.id === selectedId}
        onPress={() => select(item.id)}
        trailing={
          <Text variant="caption" color="body">
            {formatRecent(row.at)}
          </Text>
        }
      >
        <Text numberOfLines={2}>{row.title}</Text>
        <Text variant="small" color="body" numberOfLines={1}>
          {row.subtitle}
        </Text>
      </ListRow>
    );
  }

  const choices = choicesOf('support.state', states);
  return (
    <Screen
      title={title}
      pinned={<Segmented choices={choices} value={state} onChange={setState} />}
    >
      <PagedList
        query={useAgentQueueInfiniteQuery({ queue, state })}
        renderItem={renderItem}
        empty={{ icon: 'checkmark-done', title: t('queues.empty'), text: t('queues.emptyText') }}
      />
    </Screen>
  );
}
