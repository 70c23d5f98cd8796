import { useTranslation } from 'react-i18next';
import { cancelDeadline, hasStarted, mayCancel } from '#rules/event.js';
import { now } from '../../services/backend';
import { formatDayTime } from '../../services/format';
import { useEventQuery } from '../../store/events';
import Article from '../layout/article';
import Notice from '../layout/notice';
import QueryView from '../layout/queryView';
import Screen from '../layout/screen';
import { hasAnswer } from '../layout/staleNotice';
import EventFacts from '../people/eventFacts';
import CancelButton from './cancelButton';
import RegisterButton from './registerButton';
import StandingTag, { holdsSeat } from './standingTag';

function footerFor(event) {
  const { registration } = event;
  if (!holdsSeat(registration)) return <RegisterButton event={event} />;
  if (!hasStarted(event, now())) return <CancelButton event={event} registration={registration} />;
}

export default function EventScreen({ route }) {
  const { t } = useTranslation();
  const query = useEventQuery(route.params.id);
  const termsOf = (event) => [
    event.feeTwd > 0 && t('events.payInPerson'),
    mayCancel(event, now())
      ? t('events.cancelUntil', { when: formatDayTime(cancelDeadline(event)) })
      : t('events.lateText'),
  ];
  return (
    <Screen
      scroll
      reading
      ground="card"
      title={t('events.details')}
      footer={hasAnswer(query) && footerFor(query.currentData)}
    >
      <QueryView query={query}>
        {(event) => (
          <>
            <Article title={event.title} body={event.description}>
              <EventFacts event={event} withoutSeats={event.state === 'cancelled'}>
                <StandingTag event={event} />
              </EventFacts>
            </Article>
            {event.state !== 'cancelled' && !hasStarted(event, now()) && (
              <Notice text={termsOf(event).filter(Boolean).join('\n')} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
