import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isActive, isOverdue } from '#rules/booking.js';
import { now } from '../../../../services/backend';
import { formatDayTime } from '../../../../services/format';
import Button from '../../../layout/button';
import Notice from '../../../layout/notice';
import Row from '../../../layout/row';
import Stack from '../../../layout/stack';
import Text from '../../../layout/text';
import BookingTag from '../../../people/bookingTag';
import VisitSheet from './visitSheet';

function movesOf(booking) {
  if (!isActive(booking)) return [];
  return [
    booking.state === 'requested' && !isOverdue(booking, now()) && 'confirm',
    new Date(booking.slotStart) <= now() && 'no-show',
    'cancel',
  ].filter(Boolean);
}

/** A booking, with what staff can still do to it. */
export default function VisitRow({ booking }) {
  const { t } = useTranslation();
  const [move, setMove] = useState(null);
  const { slotStart, centreId, walkIn, staffNote } = booking;
  const facts = [t(`centre.${centreId}`), walkIn && t('visits.walkIn'), staffNote];
  const moves = movesOf(booking);

  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Row wrap>
          <Text>{formatDayTime(slotStart)}</Text>
          <BookingTag booking={booking} />
        </Row>
        <Text variant="small" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      {isOverdue(booking, now()) && <Notice tone="waiting" text={t('visits.overdue')} />}
      {moves.length > 0 && (
        <Row wrap>
          {moves.map((name) => (
            <Button
              key={name}
              compact
              variant={name === 'cancel' ? 'quietDanger' : 'secondary'}
              title={t(`visits.${name}.title`)}
              onPress={() => setMove(name)}
            />
          ))}
        </Row>
      )}
      {move && <VisitSheet booking={booking} move={move} onClose={() => setMove(null)} />}
    </Stack>
  );
}
