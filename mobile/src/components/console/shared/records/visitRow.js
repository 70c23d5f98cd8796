import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isActive } from '#rules/booking.js';
import { now } from '../../../../services/backend';
import { showMenu } from '../../../../services/dialogs';
import { formatDayTime } from '../../../../services/format';
import Button from '../../../layout/button';
import ListRow from '../../../layout/listRow';
import Row from '../../../layout/row';
import Text from '../../../layout/text';
import BookingTag from '../../../people/bookingTag';
import VisitSheet from './visitSheet';

/** A booking, with what staff can still do to it. */
export default function VisitRow({ booking }) {
  const { t } = useTranslation();
  const [move, setMove] = useState(null);
  const { state, slotStart, centreId, walkIn, staffNote } = booking;
  const choice = (name) => ({ label: t(`visits.${name}.title`), onPress: () => setMove(name) });
  const openMenu = () =>
    showMenu({
      actions: [
        state === 'requested' && choice('confirm'),
        new Date(slotStart) <= now() && choice('no-show'),
        { ...choice('cancel'), danger: true },
      ],
    });
  const facts = [t(`centre.${centreId}`), walkIn && t('visits.walkIn'), staffNote];
  return (
    <>
      <ListRow
        flush
        action={
          isActive(booking) && (
            <Button compact variant="secondary" title={t('visits.update')} onPress={openMenu} />
          )
        }
      >
        <Row wrap>
          <Text>{formatDayTime(slotStart)}</Text>
          <BookingTag booking={booking} />
        </Row>
        <Text variant="small" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </ListRow>
      {move && <VisitSheet booking={booking} move={move} onClose={() => setMove(null)} />}
    </>
  );
}
