import { useTranslation } from 'react-i18next';
import ListDetail from '../../layout/listDetail';
import MemberRecord from '../shared/records/memberRecord';
import BookingList from './bookingList';

/** The selection is a member, whose record holds the visit and everything needed to verify them. */
export default function BookingsScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      unselected={{ icon: 'shield-checkmark-outline', text: t('unselected.bookings') }}
      listWidth={380}
      list={(selection) => <BookingList {...selection} />}
      detail={(id) => <MemberRecord id={id} />}
    />
  );
}
