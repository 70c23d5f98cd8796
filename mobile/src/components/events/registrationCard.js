import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasStarted } from '#rules/event.js';
import { now } from '../../services/backend';
import { space } from '../../theme';
import Card from '../layout/card';
import Tag from '../layout/tag';
import Text from '../layout/text';
import Touchable from '../layout/touchable';
import EventFacts from '../people/eventFacts';
import CancelButton from './cancelButton';
import { holdsSeat } from './standingTag';

export default function RegistrationCard({ registration }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, id, state } = registration;
  const isSeated = holdsSeat(registration);
  const label =
    event.state === 'cancelled' ? 'events.obstacle.eventCancelled' : `events.registration.${state}`;
  return (
    <Card>
      <Touchable
        style={styles.event}
        onPress={() => navigation.navigate('Event', { id: event.id })}
      >
        <Text variant="subheading">{event.title}</Text>
        <EventFacts event={event} withoutSeats>
          <Tag tone={isSeated ? 'success' : 'waiting'} label={t(label)} />
        </EventFacts>
      </Touchable>
      {isSeated && !hasStarted(event, now()) && (
        // The list recycles its cards, and a refusal must not pass to another event.
        <CancelButton key={id} event={event} registration={registration} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  event: { gap: space.md },
});
