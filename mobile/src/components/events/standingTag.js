import { useTranslation } from 'react-i18next';
import Tag from '../layout/tag';
import { useObstacle } from './hooks/useObstacle';

export const holdsSeat = (registration) =>
  Boolean(registration) && registration.state !== 'cancelled';

/** Where the viewer stands with an event: seated, or kept out. */
export default function StandingTag({ event }) {
  const { t } = useTranslation();
  const obstacle = useObstacle(event);
  if (holdsSeat(event.registration)) {
    const label = t(`events.registration.${event.registration.state}`);
    return <Tag tone="success" icon="checkmark" label={label} />;
  }
  // The facts already say when an event is for verified members.
  if (!obstacle || obstacle === 'eventVerifiedOnly') return null;
  return <Tag tone="waiting" label={t(`events.obstacle.${obstacle}`)} />;
}
