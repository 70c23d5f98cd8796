import { useTranslation } from 'react-i18next';
import { isLive } from '#rules/introduction.js';
import { formatDay, formatTime } from '../../../services/format';
import ListRow from '../../layout/listRow';
import Row from '../../layout/row';
import Stack from '../../layout/stack';
import Tag from '../../layout/tag';
import Text from '../../layout/text';
import PortraitPair from '../../people/portraitPair';
import { namesOf, roomName, standingOf } from '../shared/meetings/wording';

function Meetings({ title, meetings, now, onSelect }) {
  if (meetings.length === 0) return null;
  const row = (meeting) => {
    const { tone, label } = standingOf(meeting, now);
    const facts = [formatTime(meeting.at), roomName(meeting.room), meeting.owner?.name];
    return (
      <ListRow
        key={meeting.id}
        flush
        leading={<PortraitPair members={meeting.sides.map(({ member }) => member)} size={32} />}
        onPress={() => onSelect(meeting.id)}
      >
        <Row wrap spread gap="xs">
          <Text variant="small" bold>
            {namesOf(meeting)}
          </Text>
          <Tag tone={tone} label={label} />
        </Row>
        <Text variant="caption" color="body">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </ListRow>
    );
  };
  return (
    <Stack gap="none" role="group" aria-label={title}>
      <Text variant="small" color="body" bold>
        {title}
      </Text>
      {meetings.map(row)}
    </Stack>
  );
}

export default function DaySummary({ board: { date, opening, items, calledOff }, now, onSelect }) {
  const { t } = useTranslation();
  const standings = items.map((meeting) => standingOf(meeting, now));
  const kinds = [...new Map(standings.map((standing) => [standing.label, standing])).values()];
  const countOf = ({ label }) => standings.filter((standing) => standing.label === label).length;
  const ahead = items.filter(isLive);
  const finished = items.filter((meeting) => !isLive(meeting));
  return (
    <>
      <Stack gap="none">
        <Text variant="subheading">{formatDay(date)}</Text>
        <Text variant="small" color="body">
          {t('dayBoard.meetings', { count: items.length })}
          {opening && ` · ${formatTime(opening.opens)}–${formatTime(opening.closes)}`}
        </Text>
      </Stack>
      <Row wrap gap="xs">
        {kinds.map((kind) => (
          <Tag key={kind.label} {...kind} label={`${kind.label} ${countOf(kind)}`} />
        ))}
      </Row>
      {ahead.length === 0 && (
        <Text variant="small" color="muted">
          {t('dayBoard.nothingAhead')}
        </Text>
      )}
      <Meetings title={t('dayBoard.calledOff')} meetings={calledOff} {...{ now, onSelect }} />
      <Meetings title={t('dayBoard.ahead')} meetings={ahead} {...{ now, onSelect }} />
      <Meetings title={t('dayBoard.finished')} meetings={finished} {...{ now, onSelect }} />
    </>
  );
}
