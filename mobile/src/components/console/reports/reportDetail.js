import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayTime } from '../../../services/format';
import {
  useDecideReportMutation,
  useReportQuery,
  useReportQueueInfiniteQuery,
} from '../../../store/console/records';
import Button from '../../layout/button';
import Card from '../../layout/card';
import Notice from '../../layout/notice';
import QueryView from '../../layout/queryView';
import Row from '../../layout/row';
import Screen from '../../layout/screen';
import Text from '../../layout/text';
import { useNextButton } from '../shared/hooks/useNextButton';
import DecisionSheet from '../shared/records/decisionSheet';
import RecordRow from '../shared/records/recordRow';
import Evidence from './evidence';

const VARIANTS = { dismiss: 'secondary', suspend: 'danger', reinstate: 'secondary' };

const actionsOn = ({ state, target }) =>
  [
    state === 'open' && 'dismiss',
    state === 'open' && target.status !== 'deleted' && 'suspend',
    state === 'closed' && target.status === 'suspended' && 'reinstate',
  ].filter(Boolean);

function Summary({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const party = (member, role) => (
    <RecordRow
      flush
      chevron
      member={member}
      onPress={() => navigation.push('ConsoleMembers', { id: member.id })}
    >
      <Text variant="caption" color="muted">
        {role}
      </Text>
    </RecordRow>
  );
  return (
    <Card title={t(`reportReason.${report.reason}`)} gap="sm">
      <Text variant="small" color="muted">
        {t(`reports.source.${report.source}`)} · {formatDayTime(report.at)}
      </Text>
      {Boolean(report.details) && <Text selectable>{report.details}</Text>}
      {party(report.target, t('reports.target', { number: report.reportCount }))}
      {party(report.reporter, t('reports.reporter'))}
    </Card>
  );
}

export default function ReportDetail({ id }) {
  const { t } = useTranslation();
  const query = useReportQuery(id);
  const next = useNextButton(useReportQueueInfiniteQuery({ state: 'open' }), id);
  const [decideReport] = useDecideReportMutation();
  const [decision, setDecision] = useState(null);
  const actions = query.currentData ? actionsOn(query.currentData) : [];
  const { nickname, state } = query.currentData ?? {};
  const decisions = actions.length > 0 && (
    <Row>
      {actions.map((action) => (
        <Button
          key={action}
          grow
          variant={VARIANTS[action]}
          title={t(`records.${action}.title`)}
          onPress={() => setDecision({ action })}
        />
      ))}
    </Row>
  );
  const onward = state === 'closed' && next;
  const footer = (decisions || onward) && (
    <>
      {decisions}
      {onward}
    </>
  );
  const removePhoto = (photo) => setDecision({ action: 'remove-photo', photo });
  const save = (values) =>
    decideReport({
      id,
      action: decision.photo ? 'removePhoto' : decision.action,
      ...values,
    }).unwrap();

  return (
    <Screen scroll title={nickname ?? t('reports.title')} footer={footer}>
      <QueryView query={query}>
        {(report) => (
          <>
            {report.decisions.map(({ action, reason, staffName, at }) => (
              <Notice
                key={at}
                title={[t(`reports.decided.${action}`), staffName, formatDayTime(at)].join(' · ')}
                text={reason}
              />
            ))}
            <Summary report={report} />
            <Evidence report={report} onRemove={report.state === 'open' && removePhoto} />
          </>
        )}
      </QueryView>
      {decision && (
        <DecisionSheet
          {...decision}
          profile={{ nickname }}
          onSave={save}
          onClose={() => setDecision(null)}
        />
      )}
    </Screen>
  );
}
