import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';
import Button from '../../layout/button';
import EmptyState from '../../layout/emptyState';
import { useIsWide } from '../../layout/hooks/useIsWide';
import Notice from '../../layout/notice';
import MeetingDetails from '../shared/meetings/meetingDetails';
import Pane from '../shared/pane';
import DaySummary from './daySummary';
import RoomGrid from './roomGrid';

/** The grid, and beside it when there is room the chosen meeting or the day at a glance. */
export default function Day({ board, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState();
  const selected = board.items.find(({ id }) => id === selectedId);
  const select = isWide ? setSelectedId : (id) => navigation.push('ConsoleIntroduction', { id });

  if (!board.opening && board.items.length === 0)
    return (
      <EmptyState
        icon="moon-outline"
        title={t('dayBoard.closed')}
        text={t('dayBoard.closedText')}
      />
    );
  return (
    <View style={styles.split}>
      <View style={styles.fill}>
        {!board.opening && <Notice tone="danger" text={t('dayBoard.closedWithMeetings')} />}
        <RoomGrid board={board} now={now} selectedId={selectedId} onSelect={select} />
      </View>
      {isWide && (
        <View role="complementary" style={styles.panel}>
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
              <DaySummary board={board} now={now} onSelect={select} />
            )}
          </Pane>
        </View>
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
