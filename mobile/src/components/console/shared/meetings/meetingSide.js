import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isLive } from '#rules/introduction.js';
import { taiwanDate } from '#rules/time.js';
import { formatTime } from '../../../../services/format';
import { colors, radii, touchSize } from '../../../../theme';
import Chip from '../../../layout/chip';
import Row from '../../../layout/row';
import Stack from '../../../layout/stack';
import Tag from '../../../layout/tag';
import Text from '../../../layout/text';
import TightText from '../../../layout/tightText';
import FileLink from '../fileLink';
import { useMeetingActions } from './hooks/useMeetingActions';
import { nameOf } from './wording';

const TONES = {
  accept: 'success',
  meetAgain: 'success',
  anotherTime: 'waiting',
  decline: 'danger',
  noShow: 'danger',
  unsafe: 'danger',
};

function lastWordOf(introduction, { userId, answer, wantsMove, noShow, feedback }) {
  if (noShow) return 'noShow';
  if (feedback && !feedback.tookPlace) return 'didNotMeet';
  if (feedback) return feedback.meetAgain ? 'meetAgain' : 'notAgain';
  if (introduction.state === 'held') return 'noFeedback';
  if (introduction.endReason === 'memberCancelled' && introduction.endedBy === userId)
    return 'cancelled';
  if (wantsMove) return 'anotherTime';
  return answer ?? (isLive(introduction) ? 'waiting' : 'noAnswer');
}

/** One member's part: their own answer and words, their arrival, and their feedback. */
export default function MeetingSide({ introduction, side, now }) {
  const { t } = useTranslation();
  const { setArrived, isBusy } = useMeetingActions(introduction);
  const { userId, member, reason, arrivedAt, feedback } = side;
  const nickname = nameOf(member);
  const lastWord = lastWordOf(introduction, side);
  const tag = (mark) => <Tag tone={TONES[mark]} label={t(`matchmaking.side.${mark}`)} />;
  const isDue = introduction.state === 'accepted' && taiwanDate(introduction.at) <= taiwanDate(now);

  return (
    <Stack gap="sm" padding="md" role="group" aria-label={nickname} style={styles.side}>
      <Row wrap>
        <FileLink member={member} size={touchSize} style={styles.person}>
          <Text bold numberOfLines={2}>
            {nickname}
          </Text>
          <TightText>
            <Text variant="caption" color="body" mono>
              {member?.memberNo}
            </Text>
          </TightText>
        </FileLink>
        <TightText>
          {isDue ? (
            <Chip
              icon={arrivedAt ? 'checkmark-circle' : 'ellipse-outline'}
              label={arrivedAt ? formatTime(arrivedAt) : t('matchmaking.side.arrived')}
              aria-label={t('matchmaking.side.hasArrived', { nickname })}
              selected={Boolean(arrivedAt)}
              disabled={isBusy}
              onPress={() => setArrived(userId, !arrivedAt)}
            />
          ) : (
            tag(lastWord)
          )}
        </TightText>
      </Row>
      {isDue && lastWord !== 'accept' && <Row>{tag(lastWord)}</Row>}
      {feedback?.safetyConcern && <Row>{tag('unsafe')}</Row>}
      {[reason, feedback?.comments].filter(Boolean).map((words, index) => (
        <Text key={index} variant="small" color="body" selectable>
          {t('matchmaking.quoted', { words })}
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  side: {
    flexGrow: 1,
    flexBasis: 260,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  person: { flexGrow: 1, flexBasis: 150 },
});
