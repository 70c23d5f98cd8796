import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../services/format';
import { colors, space, tones } from '../../../theme';
import { useIsWide } from '../../layout/hooks/useIsWide';
import Icon from '../../layout/icon';
import Row from '../../layout/row';
import Text from '../../layout/text';
import Touchable from '../../layout/touchable';
import Portrait from '../../people/portrait';
import { nameOf, namesOf, standingOf } from '../shared/meetings/wording';

const ROOM_FOR_TWO_LINES = 60;

// A no-show frees its room, so another meeting can lie over it. The two then share the column.
function halfOf(meeting, neighbours) {
  const overlaps = (other) =>
    other !== meeting && other.at < meeting.endsAt && meeting.at < other.endsAt;
  if (!neighbours.some(overlaps)) return null;
  return meeting.endReason ? styles.leftHalf : styles.rightHalf;
}

function Guest({ side: { member, arrivedAt, noShow }, hasPortrait }) {
  return (
    <Row gap="xs" style={hasPortrait && styles.roomy}>
      {hasPortrait && <Portrait member={member} size={22} />}
      <Text variant="small" numberOfLines={1} style={noShow && styles.struck}>
        {nameOf(member)}
      </Text>
      {arrivedAt && <Icon name="checkmark-circle" size={15} color="success" />}
    </Row>
  );
}

/** A meeting at its place in a room's column, with the time for tidying up beneath it. */
export default function MeetingBlock({ meeting, neighbours, topOf, now, selected, onPress }) {
  const isWide = useIsWide();
  const { label, icon, tone } = standingOf(meeting, now);
  const { text, tint } = tones[tone];
  const isShort = meeting.minutes < ROOM_FOR_TWO_LINES;
  const standing = (
    <Text variant="caption" bold={isWide} numberOfLines={1} style={{ color: text }}>
      {label}
    </Text>
  );
  const [top, end, freeAt] = [meeting.at, meeting.endsAt, meeting.roomFreeAt].map(topOf);
  return (
    <View
      style={[
        styles.place,
        { top, minHeight: (meeting.endReason ? end : freeAt - 2) - top },
        halfOf(meeting, neighbours),
      ]}
    >
      <Touchable
        style={[
          styles.block,
          {
            minHeight: end - top,
            backgroundColor: tint,
            borderColor: selected ? text : tint,
            borderLeftColor: text,
          },
        ]}
        onPress={onPress}
      >
        <Row gap="xs" spread>
          <Text variant="caption" mono style={[styles.time, { color: text }]}>
            {formatTime(meeting.at)}
          </Text>
          <Row gap="xs" style={styles.standing}>
            <Icon name={icon} size={13} color={text} />
            {isWide && standing}
          </Row>
        </Row>
        {isShort ? (
          <Text variant="caption" numberOfLines={1}>
            {namesOf(meeting)}
          </Text>
        ) : (
          meeting.sides.map((side) => <Guest key={side.userId} side={side} hasPortrait={isWide} />)
        )}
        {!isWide && !isShort && standing}
      </Touchable>
      {!meeting.endReason && <View style={styles.tidying} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.xs, right: space.xs },
  leftHalf: { right: '50%' },
  rightHalf: { left: '50%' },
  block: {
    overflow: 'hidden',
    gap: 1,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderWidth: 2,
    borderLeftWidth: 4,
    borderRadius: 6,
  },
  time: { flexShrink: 0 },
  standing: { flexShrink: 1 },
  roomy: { paddingTop: 3 },
  struck: { textDecorationLine: 'line-through' },
  tidying: {
    flexGrow: 1,
    marginHorizontal: space.xs,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: colors.fill,
  },
});
