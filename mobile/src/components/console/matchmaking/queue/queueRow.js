import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAY } from '#rules/time.js';
import { formatDayTime } from '../../../../services/format';
import ListRow from '../../../layout/listRow';
import Row from '../../../layout/row';
import Text from '../../../layout/text';
import Portrait from '../../../people/portrait';
import PortraitPair from '../../../people/portraitPair';
import { describeSpan, nameOf, namesOf, roomName } from '../../shared/meetings/wording';

const LONG_WAIT = 7 * DAY;

function Wait({ item: { task, since, introduction }, now, selected }) {
  const { t } = useTranslation();
  if (task === 'booked') return null;
  const isCountdown = task === 'aboutToLapse' || task === 'awaitingAnswers';
  const span = isCountdown ? new Date(introduction.lapsesAt) - now : now - new Date(since);
  const isPressing = task === 'aboutToLapse' || span >= LONG_WAIT;
  return (
    <Text
      variant="caption"
      color={isPressing && !selected ? 'waiting' : 'body'}
      bold={isPressing}
      style={styles.wait}
    >
      {t(`matchmaking.queue.${isCountdown ? 'left' : 'waited'}`, { span: describeSpan(span) })}
    </Text>
  );
}

export default function QueueRow({ item, now, ...row }) {
  const { t } = useTranslation();
  const { member, request, introduction } = item;
  const facts = introduction
    ? [formatDayTime(introduction.at), roomName(introduction.room)]
    : member
      ? [t(`gender.${member.gender}`), member.age, t(`city.${member.city}`)]
      : [];
  const desk = [
    t(`centre.${(introduction ?? request).centreId}`),
    request.owner?.name ?? t('matchmaking.unclaimed'),
  ];
  const faces = introduction ? (
    <PortraitPair members={introduction.sides.map((side) => side.member)} size={32} />
  ) : (
    <Portrait member={member} size={48} />
  );
  return (
    <ListRow leading={<View style={styles.faces}>{faces}</View>} {...row}>
      <Row wrap spread style={styles.heading}>
        <Text variant="small" bold>
          {introduction ? namesOf(introduction) : nameOf(member)}
        </Text>
        <Wait item={item} now={now} selected={row.selected} />
      </Row>
      {[facts, desk].map((line, index) => (
        <Text key={index} variant="caption" color="body">
          {line.join(' · ')}
        </Text>
      ))}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  faces: { width: 56, alignItems: 'center' },
  heading: { rowGap: 0 },
  wait: { flexShrink: 0 },
});
