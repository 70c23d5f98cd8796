import { useTranslation } from 'react-i18next';
import { isActive } from '#rules/booking.js';
import { CITIES_BY_REGION } from '#rules/vocabulary.js';
import { formatDayTime } from '../../services/format';
import { useCentresQuery, useMyBookingsQuery } from '../../store/centres';
import { useMe } from '../../store/me';
import Card from '../layout/card';
import Failure from '../layout/failure';
import { useStayFresh } from '../layout/hooks/useStayFresh';
import ListRow from '../layout/listRow';
import QueryView from '../layout/queryView';
import Screen from '../layout/screen';
import BookingTag from '../people/bookingTag';
import CentreCard from './centreCard';
import StandingNotice from './standingNotice';
import VisitCard from './visitCard';

/** The centre of the member's visit, then those in their city, then in their region. */
function nearestFirst(centres, city, visit) {
  const region = Object.values(CITIES_BY_REGION).find((cities) => cities.includes(city));
  const rank = (centre) =>
    [
      centre.id === visit?.centreId,
      centre.city === city,
      region.includes(centre.city),
      true,
    ].indexOf(true);
  return [...centres].sort((a, b) => rank(a) - rank(b));
}

export default function CentresScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile } = useMe();
  const centres = useCentresQuery();
  const bookings = useMyBookingsQuery();
  useStayFresh(bookings);
  const visit = bookings.data?.find(isActive);
  const past = bookings.data?.filter((booking) => booking !== visit) ?? [];
  const canBook = !visit && !['pending', 'verified'].includes(profile.verification);

  return (
    <Screen title={t('centres.title')} scroll>
      <StandingNotice profile={profile} />
      {visit && <VisitCard booking={visit} />}
      {!visit && profile.verification === 'pending' && bookings.isError && centres.data && (
        <Failure compact error={bookings.error} onRetry={bookings.refetch} />
      )}
      <QueryView query={centres}>
        {(items) =>
          nearestFirst(items, profile.city, visit).map((centre) => (
            <CentreCard
              key={centre.id}
              centre={centre}
              onBook={canBook && (() => navigation.navigate('BookVisit', { id: centre.id }))}
            />
          ))
        }
      </QueryView>
      {past.length > 0 && (
        <Card title={t('centres.pastVisits')} gap="none">
          {past.map((booking) => (
            <ListRow
              key={booking.id}
              flush
              title={t(`centre.${booking.centreId}`)}
              subtitle={formatDayTime(booking.slotStart)}
              trailing={<BookingTag booking={booking} />}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
