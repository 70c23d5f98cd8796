import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isLive } from '#rules/introduction.js';
import { formatDay, formatDayTime } from '../../../../services/format';
import Button from '../../../layout/button';
import Notice from '../../../layout/notice';
import Row from '../../../layout/row';
import Stack from '../../../layout/stack';
import Tag from '../../../layout/tag';
import Text from '../../../layout/text';
import MatchmakerNote from '../../../people/matchmakerNote';
import { useNow } from '../hooks/useNow';
import MeetingActions from './meetingActions';
import MeetingHistory from './meetingHistory';
import MeetingSide from './meetingSide';
import { placeOf, standingOf, timesOf } from './wording';

function Advice({ introduction }) {
  const { t } = useTranslation();
  const { state, displacedAt, lapsesAt, endReason } = introduction;
  if (isLive(introduction) && displacedAt)
    return <Notice tone="danger" text={t('matchmaking.meeting.displaced')} />;
  if (state === 'proposed')
    return (
      <Notice
        tone="waiting"
        text={t('matchmaking.meeting.lapses', { when: formatDayTime(lapsesAt) })}
      />
    );
  if (state === 'cancelled' && !['noShow', 'lapsed'].includes(endReason))
    return <Notice tone="neutral" text={t(`matchmaking.event.${endReason}`)} />;
  return null;
}

/** One introduction as staff see it, wherever it is shown, with all that can be done to it. */
export default function MeetingDetails({ introduction, showsHistory = false }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isHistoryOpen, setHistoryOpen] = useState(showsHistory);
  const { id, at, note, owner, sides } = introduction;
  return (
    <Stack>
      <Row spread wrap align="flex-start">
        <Stack gap="none" style={styles.heading}>
          <Text variant="subheading">
            {formatDay(at)} {timesOf(introduction)}
          </Text>
          <Text variant="small" color="body">
            {[placeOf(introduction), owner?.name].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Tag {...standingOf(introduction, now)} />
      </Row>
      <Advice introduction={introduction} />
      <Row wrap align="stretch">
        {sides.map((side) => (
          <MeetingSide key={side.userId} introduction={introduction} side={side} now={now} />
        ))}
      </Row>
      {isLive(introduction) && <MeetingActions introduction={introduction} now={now} />}
      {(isLive(introduction) || isHistoryOpen) && (
        <MatchmakerNote note={note} heading={t('matchmaking.meeting.note')} />
      )}
      <Button
        compact
        variant="quiet"
        icon={isHistoryOpen ? 'chevron-up' : 'chevron-down'}
        title={t('matchmaking.meeting.history')}
        aria-expanded={isHistoryOpen}
        style={styles.toggle}
        onPress={() => setHistoryOpen(!isHistoryOpen)}
      />
      {isHistoryOpen && <MeetingHistory id={id} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
  toggle: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -8 },
});
