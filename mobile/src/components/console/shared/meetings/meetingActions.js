import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../layout/button';
import Row from '../../../layout/row';
import CancelSheet from './cancelSheet';
import { useMeetingActions } from './hooks/useMeetingActions';
import MoveSheet from './moveSheet';
import RoomSheet from './roomSheet';

/** What can be done now to a live introduction, with the likeliest step first. */
export default function MeetingActions({ introduction, now }) {
  const { t } = useTranslation();
  const { hold, noShow, keepTime, isBusy } = useMeetingActions(introduction);
  const [sheet, setSheet] = useState(null);
  const { state, at, moveAskedAt, displacedAt, sides } = introduction;
  const isConfirmed = state === 'accepted';
  const hasStarted = isConfirmed && new Date(at) <= now;
  const mustMove = !hasStarted && (moveAskedAt || displacedAt);
  const buttons = {
    hold: hasStarted && { variant: 'primary', icon: 'checkmark', onPress: hold },
    noShow: hasStarted && sides.some(({ arrivedAt }) => !arrivedAt) && { onPress: noShow },
    move: { variant: mustMove ? 'primary' : 'secondary', onPress: () => setSheet('move') },
    keepTime: isConfirmed && !hasStarted && moveAskedAt && { onPress: keepTime },
    changeRoom: { onPress: () => setSheet('room') },
    cancel: { variant: 'quietDanger', onPress: () => setSheet('cancel') },
  };
  const ofSheet = { introduction, onClose: () => setSheet(null) };

  return (
    <Row wrap>
      {Object.entries(buttons)
        .filter(([, button]) => button)
        .map(([name, button]) => (
          <Button
            key={name}
            compact
            variant="secondary"
            title={t(`matchmaking.meeting.${name}`)}
            disabled={isBusy}
            {...button}
          />
        ))}
      {sheet === 'move' && <MoveSheet {...ofSheet} />}
      {sheet === 'room' && <RoomSheet {...ofSheet} />}
      {sheet === 'cancel' && <CancelSheet {...ofSheet} />}
    </Row>
  );
}
