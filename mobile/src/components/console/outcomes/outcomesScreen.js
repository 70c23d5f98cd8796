import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shiftDate, taiwanDate } from '#rules/time.js';
import { now } from '../../../services/backend';
import { formatDate } from '../../../services/format';
import { useIntroductionOutcomesQuery } from '../../../store/console/matchmaking';
import Card from '../../layout/card';
import EmptyState from '../../layout/emptyState';
import QueryView from '../../layout/queryView';
import Text from '../../layout/text';
import TightText from '../../layout/tightText';
import CentreChip from '../shared/centreChip';
import Columns from '../shared/columns';
import MatchmakerChip from '../shared/matchmakerChip';
import MenuChip from '../shared/menuChip';
import Pane from '../shared/pane';
import ToolbarScreen from '../shared/toolbarScreen';
import Breakdown from './breakdown';
import Figures from './figures';
import Funnel from './funnel';

const PERIOD_DAYS = [7, 30, 90, 365];

function Outcomes({ outcomes: { from, to, total, byCentre, byMatchmaker } }) {
  const { t } = useTranslation();
  if (total.proposed === 0)
    return <EmptyState icon="stats-chart-outline" text={t('outcomes.empty')} />;
  return (
    <Pane tabIndex={0}>
      <Columns>
        <Card title={t('outcomes.funnel')} style={styles.funnel}>
          <Funnel counts={total} />
          <Text variant="caption" color="muted">
            {t('outcomes.basis', { from: formatDate(from), to: formatDate(to) })}
          </Text>
        </Card>
        <Figures total={total} />
      </Columns>
      <Breakdown
        title={t('outcomes.byCentre')}
        rows={byCentre.map((row) => ({
          ...row,
          id: row.centreId,
          name: t(`centre.${row.centreId}`),
        }))}
      />
      <Breakdown
        title={t('outcomes.byMatchmaker')}
        rows={byMatchmaker.map((row) => ({ ...row, id: row.matchmakerId }))}
      />
    </Pane>
  );
}

export default function OutcomesScreen() {
  const { t } = useTranslation();
  const [days, setDays] = useState(90);
  const [centreId, setCentreId] = useState();
  const [matchmakerId, setMatchmakerId] = useState();
  const from = shiftDate(taiwanDate(now()), 1 - days);
  const query = useIntroductionOutcomesQuery({ from, centreId, matchmakerId });
  return (
    <ToolbarScreen
      title={t('outcomes.title')}
      tools={
        <>
          <MenuChip
            label={t('outcomes.period')}
            icon="calendar-outline"
            choices={PERIOD_DAYS.map((value) => ({
              value,
              label: t('outcomes.lastDays', { days: value }),
            }))}
            value={days}
            onChange={setDays}
          />
          <CentreChip orAll value={centreId} onChange={setCentreId} />
          <MatchmakerChip value={matchmakerId} onChange={setMatchmakerId} />
        </>
      }
    >
      <QueryView query={query}>
        {(outcomes) => (
          <TightText>
            <Outcomes outcomes={outcomes} />
          </TightText>
        )}
      </QueryView>
    </ToolbarScreen>
  );
}

const styles = StyleSheet.create({
  funnel: { flexGrow: 1 },
});
