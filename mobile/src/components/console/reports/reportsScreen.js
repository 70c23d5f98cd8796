import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_STATES } from '#rules/moderation.js';
import { formatRecent } from '../../../services/format';
import { choicesOf } from '../../../services/wording';
import { useReportQueueInfiniteQuery } from '../../../store/console/records';
import ListDetail from '../../layout/listDetail';
import ListRow from '../../layout/listRow';
import PagedList from '../../layout/pagedList';
import Screen from '../../layout/screen';
import Segmented from '../../layout/segmented';
import Tag from '../../layout/tag';
import ReportDetail from './reportDetail';

function ReportQueue({ memberId, selectedId, select }) {
  const { t } = useTranslation();
  const [state, setState] = useState('open');
  const states = choicesOf('reports.state', REPORT_STATES);
  return (
    <Screen
      title={t(memberId ? 'reports.ofMember' : 'reports.title')}
      pinned={<Segmented choices={states} value={state} onChange={setState} />}
    >
      <PagedList
        query={useReportQueueInfiniteQuery({ state, memberId })}
        extraData={selectedId}
        renderItem={({ id, nickname, reason, source, at }) => (
          <ListRow
            title={nickname ?? t('records.unnamed.deleted')}
            subtitle={`${t(`reports.source.${source}`)} · ${formatRecent(at)}`}
            trailing={
              <Tag
                tone={reason === 'safety' ? 'danger' : 'neutral'}
                label={t(`reportReason.${reason}`)}
              />
            }
            selected={id === selectedId}
            onPress={() => select(id)}
          />
        )}
        empty={{ icon: 'checkmark-done', text: t(`reports.empty.${state}`) }}
      />
    </Screen>
  );
}

export default function ReportsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ListDetail
      unselected={{ icon: 'flag-outline', text: t('unselected.reports') }}
      list={(selection) => <ReportQueue memberId={route.params?.memberId} {...selection} />}
      detail={(id) => <ReportDetail id={id} />}
    />
  );
}
