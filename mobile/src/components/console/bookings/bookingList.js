import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BOOKING_VIEWS } from '#rules/booking.js';
import { taiwanDate } from '#rules/time.js';
import { now } from '../../../services/backend';
import { formatDayTime, formatTime } from '../../../services/format';
import { choicesOf } from '../../../services/wording';
import { useDeskCentre } from '../../../store/console/desk';
import { useDeskBookingsInfiniteQuery } from '../../../store/console/records';
import PagedList from '../../layout/pagedList';
import Row from '../../layout/row';
import Screen from '../../layout/screen';
import Segmented from '../../layout/segmented';
import Text from '../../layout/text';
import TightText from '../../layout/tightText';
import BookingTag from '../../people/bookingTag';
import CentreChip from '../shared/centreChip';
import { countOf } from '../shared/countOf';
import DateSheet from '../shared/dateSheet';
import DateStepper from '../shared/dateStepper';
import RecordRow from '../shared/records/recordRow';

export default function BookingList({ selectedId, select }) {
  const { t } = useTranslation();
  const today = taiwanDate(now());
  const [view, setView] = useState('day');
  const [chosenDate, setDate] = useState(null);
  const [isPicking, setPicking] = useState(false);
  const date = chosenDate ?? today;
  const shownDate = { value: date, today, onChange: setDate };
  const { centreId, setCentre, isLoading } = useDeskCentre();
  const options = { skip: isLoading };
  const queries = {
    day: useDeskBookingsInfiniteQuery({ view: 'day', centreId, date }, options),
    unconfirmed: useDeskBookingsInfiniteQuery({ view: 'unconfirmed', centreId }, options),
    overdue: useDeskBookingsInfiniteQuery({ view: 'overdue', centreId }, options),
  };
  const formatSlot = view === 'day' ? formatTime : formatDayTime;

  const renderItem = ({ member, ...booking }) => (
    <RecordRow
      member={member}
      tag={<BookingTag booking={booking} />}
      selected={member.id === selectedId}
      onPress={() => select(member.id)}
    >
      <Text variant="small" color="primaryStrong" bold>
        {formatSlot(booking.slotStart)} · {t(`centre.${booking.centreId}`)}
      </Text>
    </RecordRow>
  );

  const views = choicesOf('visits.view', BOOKING_VIEWS).map((choice) => ({
    ...choice,
    count: choice.value !== 'day' && countOf(queries[choice.value]),
  }));
  return (
    <Screen
      title={t('visits.title')}
      pinned={<Segmented choices={views} value={view} onChange={setView} />}
    >
      <TightText>
        <Row wrap spread padding="md" gap="xs">
          <CentreChip orAll value={centreId} onChange={setCentre} />
          {view === 'day' && <DateStepper {...shownDate} onPick={() => setPicking(true)} />}
        </Row>
      </TightText>
      {!isLoading && (
        <PagedList
          key={view}
          query={queries[view]}
          extraData={selectedId}
          renderItem={renderItem}
          empty={{ icon: 'calendar-outline', text: t(`visits.empty.${view}`) }}
        />
      )}
      {isPicking && <DateSheet {...shownDate} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
