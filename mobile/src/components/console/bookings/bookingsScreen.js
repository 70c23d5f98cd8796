import ListDetail from '../../layout/listDetail';
import MemberRecord from '../shared/records/memberRecord';
import BookingList from './bookingList';

/** The selection is a member, whose record holds the visit and everything needed to verify them. */
export default function BookingsScreen() {
  return (
    <ListDetail
      listWidth={380}
      list={(selection) => <BookingList {...selection} />}
      detail={(id) => <MemberRecord id={id} />}
    />
  );
}
