import { useTranslation } from 'react-i18next';
import { BOOKED_STATES } from '#rules/introduction.js';
import { shareRoom } from '#rules/introductionSlots.js';
import { taiwanDate } from '#rules/time.js';
import { toast } from '../../../../services/dialogs';
import { formatTime } from '../../../../services/format';
import { describeFailure } from '../../../../services/wording';
import {
  useChangeIntroductionMutation,
  useDayBoardQuery,
} from '../../../../store/console/matchmaking';
import ListRow from '../../../layout/listRow';
import Notice from '../../../layout/notice';
import QueryView from '../../../layout/queryView';
import Sheet from '../../../layout/sheet';
import Stack from '../../../layout/stack';
import Text from '../../../layout/text';
import { namesOf, roomName } from './wording';

const timed = (meeting) => ({ ...meeting, at: new Date(meeting.at) });

export default function RoomSheet({ introduction, onClose }) {
  const { t } = useTranslation();
  const { id, centreId, at, version } = introduction;
  const query = useDayBoardQuery({ centreId, date: taiwanDate(at) });
  const [change, { error }] = useChangeIntroductionMutation();

  async function moveTo(room) {
    const result = await change({ id, action: 'move', data: { room, version } });
    if (result.error) return;
    toast(t('matchmaking.rooms.changed', { room }));
    onClose();
  }

  function describe(room, meetings) {
    if (room === introduction.room)
      return { icon: 'radio-button-on', subtitle: t('matchmaking.rooms.current') };
    const clash = meetings.find(
      (other) =>
        BOOKED_STATES.includes(other.state) &&
        shareRoom(timed(other), timed({ ...introduction, room })),
    );
    if (!clash)
      return {
        icon: 'radio-button-off',
        subtitle: t('matchmaking.rooms.free'),
        onPress: () => moveTo(room),
      };
    return {
      icon: 'lock-closed-outline',
      subtitle: t('matchmaking.rooms.taken', {
        names: namesOf(clash),
        from: formatTime(clash.at),
        until: formatTime(clash.roomFreeAt),
      }),
    };
  }

  function list({ rooms, items }) {
    const rows = rooms.map((room) => ({ title: roomName(room), ...describe(room, items) }));
    return (
      <>
        <Stack gap="none">
          {rows.map((row) => (
            <ListRow key={row.title} flush {...row} />
          ))}
        </Stack>
        {!rows.some(({ onPress }) => onPress) && (
          <Notice tone="waiting" text={t('matchmaking.rooms.noneFree')} />
        )}
      </>
    );
  }

  return (
    <Sheet title={t('matchmaking.meeting.changeRoom')} onClose={onClose}>
      <Text variant="small" color="muted">
        {t('matchmaking.rooms.hint')}
      </Text>
      <QueryView query={query}>{list}</QueryView>
      {error && <Notice tone="danger" text={describeFailure(error)} />}
    </Sheet>
  );
}
