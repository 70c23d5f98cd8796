import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';
import Button from '../../layout/button';
import { FocusArea } from '../../layout/focus';
import { useIsWide } from '../../layout/hooks/useIsWide';
import Notice from '../../layout/notice';
import TightText from '../../layout/tightText';
import MeetingDetails from '../shared/meetings/meetingDetails';
import Pane from '../shared/pane';
import ClosedDay from './closedDay';
import DaySummary from './daySummary';
import RoomGrid from './roomGrid';

/**
 * The grid, and beside it when there is room the chosen meeting or the day at a glance. A phone
 * shows the grid, or with `asList` the glance.
 */
export default function Day({ board, now, asList, onChooseDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState();
  const meetings = [...board.items, ...board.calledOff];
  const selected = meetings.find(({ id }) => id === selectedId);
  const select = isWide ? setSelectedId : (id) => navigation.push('ConsoleIntroduction', { id });
  const hasGrid = Boolean(board.opening) || board.items.length > 0;
  const summary = <DaySummary board={board} now={now} onSelect={select} />;

  if (!hasGrid && meetings.length === 0) return <ClosedDay board={board} onChoose={onChooseDate} />;
  if (!isWide && (asList || !hasGrid)) return <Pane>{summary}</Pane>;

  return (
    <View style={styles.split}>
      <View style={styles.fill}>
        {hasGrid && !board.opening && (
          <Notice tone="danger" text={t('dayBoard.closedWithMeetings')} />
        )}
        {hasGrid ? (
          <TightText>
            <RoomGrid board={board} now={now} selectedId={selectedId} onSelect={select} />
          </TightText>
        ) : (
          <ClosedDay board={board} onChoose={onChooseDate} />
        )}
      </View>
      {isWide && (
        <FocusArea role="complementary" shows={selected?.id} style={styles.panel}>
          <Pane key={selected?.id}>
            {selected ? (
              <>
                <Button
                  compact
                  variant="quiet"
                  icon="arrow-back"
                  title={t('dayBoard.glance')}
                  style={styles.back}
                  onPress={() => setSelectedId()}
                />
                <MeetingDetails introduction={selected} />
              </>
            ) : (
              summary
            )}
          </Pane>
        </FocusArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  panel: {
    width: '34%',
    minWidth: 300,
    maxWidth: 440,
    backgroundColor: colors.card,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  back: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -8 },
});
