import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { firstBookableDate, isActive } from '#rules/booking.js';
import { taiwanDate } from '#rules/time.js';
import { now } from '../../services/backend';
import { toast } from '../../services/dialogs';
import { formatDayTime } from '../../services/format';
import { describeFailure } from '../../services/wording';
import {
  useBookVisitMutation,
  useCentresQuery,
  useMyBookingsQuery,
  useSlotsQuery,
} from '../../store/centres';
import Button from '../layout/button';
import Card from '../layout/card';
import { useStayFresh } from '../layout/hooks/useStayFresh';
import Notice from '../layout/notice';
import QueryView from '../layout/queryView';
import Screen from '../layout/screen';
import SlotChoice from './slotChoice';
import VisitCalendar from './visitCalendar';

export default function BookVisitScreen({ navigation, route }) {
  const { t } = useTranslation();
  const centreId = route.params.id;
  const [{ date: chosenDate, slotStart }, setChoice] = useState({});
  const centres = useCentresQuery();
  const centre = centres.data?.find(({ id }) => id === centreId);
  const today = taiwanDate(now());
  const date = chosenDate ?? (centre ? firstBookableDate(centre, now()) : today);
  const slots = useSlotsQuery({ centreId, date: chosenDate, today });
  const [bookVisit, { isLoading, isSuccess, error, reset }] = useBookVisitMutation();
  const [wasUnanswered, setUnanswered] = useState(false);
  const bookings = useMyBookingsQuery(undefined, { skip: !wasUnanswered });
  useStayFresh(bookings);

  // A try whose answer was lost may have made the booking.
  const isBooked = isSuccess || Boolean(bookings.data?.some(isActive));
  const showVisit = useEffectEvent(() => {
    toast(t('centres.booked'));
    navigation.popTo('Centres');
  });
  useEffect(() => {
    if (isBooked) showVisit();
  }, [isBooked]);

  function choose(choice) {
    reset();
    setChoice({ date: chosenDate, ...choice });
  }

  async function book() {
    const answer = await bookVisit({ centreId, slotStart });
    if (answer.error?.status === 0) setUnanswered(true);
  }

  return (
    <Screen
      scroll
      title={centre ? t(`centre.${centreId}`) : t('centres.book')}
      footer={
        <>
          {error && <Notice tone="danger" text={describeFailure(error)} />}
          <Button
            title={
              slotStart
                ? t('centres.bookFor', { when: formatDayTime(slotStart) })
                : t('centres.chooseTime')
            }
            disabled={!slotStart}
            loading={isLoading}
            onPress={book}
          />
        </>
      }
    >
      <QueryView query={centres}>
        {() => (
          <>
            {centre && (
              <Card padding="sm">
                <VisitCalendar
                  centre={centre}
                  value={date}
                  onChange={(day) => choose({ date: day })}
                />
              </Card>
            )}
            <QueryView compact query={slots}>
              {(day) => (
                <SlotChoice
                  {...{ centreId, date, day }}
                  value={slotStart}
                  onChange={(start) => choose({ slotStart: start })}
                />
              )}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
