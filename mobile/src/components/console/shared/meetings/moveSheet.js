import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { moveSchema } from '#rules/introduction.js';
import { taiwanDate } from '#rules/time.js';
import { formatDayTime } from '../../../../services/format';
import { useChangeIntroductionMutation } from '../../../../store/console/matchmaking';
import { useSchemaForm } from '../../../layout/hooks/useSchemaForm';
import Notice from '../../../layout/notice';
import MeetingSheet from './meetingSheet';
import { nameOf } from './wording';

export default function MoveSheet({ introduction, onClose }) {
  const { t } = useTranslation();
  const [change] = useChangeIntroductionMutation();
  const { id, at, centreId, minutes, room, note, version, sides } = introduction;
  // The form keeps the version that was on screen, so a colleague's move is never overwritten.
  const form = useSchemaForm(moveSchema, { centreId, minutes, room, note, version, at: '' });
  const chosen = useWatch({ control: form.control });
  const isSameTime = chosen.at === at && chosen.centreId === centreId && chosen.minutes === minutes;
  const wishes = sides
    .filter(({ wantsMove, reason }) => wantsMove && reason)
    .map(({ member, reason }) => t('matchmaking.said', { name: nameOf(member), words: reason }));
  return (
    <MeetingSheet
      title={t('matchmaking.move.title', { when: formatDayTime(at) })}
      form={form}
      search={{ introductionId: id }}
      firstDate={taiwanDate(at)}
      names={sides.map(({ member }) => nameOf(member))}
      onSave={(data) => change({ id, action: 'move', data }).unwrap()}
      done={t(isSameTime ? 'matchmaking.move.kept' : 'matchmaking.move.sent')}
      button={
        isSameTime
          ? { title: t('matchmaking.move.keep') }
          : { title: t('matchmaking.move.send'), icon: 'paper-plane-outline' }
      }
      onClose={onClose}
    >
      <Notice title={wishes.join('\n')} text={t('matchmaking.move.hint')} />
    </MeetingSheet>
  );
}
