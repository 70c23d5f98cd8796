import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatTime } from '../../../services/format';
import { colors, space } from '../../../theme';
import Text from '../../layout/text';
import { LARGEST_SCALE } from '../../layout/tightText';
import { roomName } from '../shared/meetings/wording';
import MeetingBlock from './meetingBlock';
import { timeScale } from './timeScale';

const HOUR_HEIGHT = 88;
const CLOCK_WIDTH = 48;
const NARROWEST_ROOM = 104;

export default function RoomGrid({ board, now, selectedId, onSelect }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, LARGEST_SCALE);
  const { marks, height, topOf } = timeScale(board, HOUR_HEIGHT * fontScale);
  const { rooms, items, opening } = board;
  const isUnderWay = now >= marks[0] && now <= marks.at(-1);
  const day = useRef(null);
  // It opens a little before now, so that the meetings in progress show.
  const showNow = () =>
    isUnderWay &&
    day.current.scrollTo({ y: topOf(now) - 2 * HOUR_HEIGHT * fontScale, animated: false });
  const minWidth = CLOCK_WIDTH + rooms.length * NARROWEST_ROOM * fontScale;

  return (
    <ScrollView horizontal contentContainerStyle={[styles.fill, { minWidth }]}>
      <View style={styles.fill}>
        <View style={[styles.columns, styles.headings]}>
          {rooms.map((room) => (
            <Text key={room} variant="small" bold center numberOfLines={1} style={styles.fill}>
              {roomName(room)}
            </Text>
          ))}
        </View>
        <ScrollView
          ref={day}
          tabIndex={items.length === 0 ? 0 : undefined}
          contentContainerStyle={styles.day}
          onLayout={showNow}
        >
          <View style={[styles.columns, { height }]}>
            {opening && (
              <View
                style={[
                  styles.open,
                  { top: topOf(opening.opens), bottom: height - topOf(opening.closes) },
                ]}
              />
            )}
            {marks.map((mark) => (
              <View key={mark.getTime()} aria-hidden style={[styles.mark, { top: topOf(mark) }]}>
                <Text
                  variant="caption"
                  color="muted"
                  mono
                  maxFontSizeMultiplier={1.1}
                  style={styles.clock}
                >
                  {formatTime(mark)}
                </Text>
              </View>
            ))}
            {isUnderWay && <View style={[styles.now, { top: topOf(now) }]} />}
            {rooms.map((room) => {
              const meetings = items.filter((meeting) => meeting.room === room);
              return (
                <View key={room} role="group" aria-label={roomName(room)} style={styles.room}>
                  {meetings.map((meeting) => (
                    <MeetingBlock
                      key={meeting.id}
                      meeting={meeting}
                      neighbours={meetings}
                      topOf={topOf}
                      now={now}
                      selected={meeting.id === selectedId}
                      onPress={() => onSelect(meeting.id)}
                    />
                  ))}
                </View>
              );
            })}
          </View>
        </ScrollView>
      </View>
    </ScrollView>
  );
}

const across = { position: 'absolute', left: CLOCK_WIDTH, right: 0 };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', paddingLeft: CLOCK_WIDTH },
  headings: {
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  day: { paddingVertical: space.lg },
  open: { ...across, backgroundColor: colors.card },
  mark: { ...across, borderTopWidth: 1, borderTopColor: colors.fill },
  clock: { position: 'absolute', top: -9, left: 6 - CLOCK_WIDTH },
  now: { ...across, left: 0, height: 2, backgroundColor: colors.accent },
  room: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
});
