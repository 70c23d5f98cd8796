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

export default function DaySummary({ board: { date, opening, items }, now, onSelect }) {
  const { t } = useTranslation();
  const standings = items.map((meeting) => standingOf(meeting, now));
  const kinds = [...new Map(standings.map((standing) => [standing.label, standing])).values()];
  const countOf = ({ label }) => standings.filter((standing) => standing.label === label).length;
  const ahead = items.filter(isLive);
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
      <Stack gap="none">
        <Text variant="small" color="muted">
          {t(ahead.length > 0 ? 'dayBoard.ahead' : 'dayBoard.nothingAhead')}
        </Text>
        {ahead.map((meeting) => (
          <ListRow
            key={meeting.id}
            flush
            chevron
            leading={<PortraitPair members={meeting.sides.map(({ member }) => member)} size={36} />}
            title={namesOf(meeting)}
            subtitle={[formatTime(meeting.at), roomName(meeting.room), meeting.owner?.name].join(
              ' · ',
            )}
            onPress={() => onSelect(meeting.id)}
          />
        ))}
      </Stack>
    </>
  );
}
