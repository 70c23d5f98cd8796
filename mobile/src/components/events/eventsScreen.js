import { useTranslation } from 'react-i18next';
import { useUpcomingEventsInfiniteQuery } from '../../store/events';
import Button from '../layout/button';
import Card from '../layout/card';
import PagedList from '../layout/pagedList';
import Screen from '../layout/screen';
import EventFacts from '../people/eventFacts';
import StandingTag from './standingTag';

export default function EventsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('tabs.events')}
      actions={
        <Button
          compact
          variant="quiet"
          icon="ticket-outline"
          title={t('events.mine')}
          onPress={() => navigation.navigate('MyRegistrations')}
        />
      }
    >
      <PagedList
        cards
        query={useUpcomingEventsInfiniteQuery()}
        empty={{ icon: 'calendar-outline', title: t('events.empty'), text: t('events.emptyText') }}
        renderItem={(event) => (
          <Card title={event.title} onPress={() => navigation.navigate('Event', { id: event.id })}>
            <EventFacts event={event}>
              <StandingTag event={event} />
            </EventFacts>
          </Card>
        )}
      />
    </Screen>
  );
}
