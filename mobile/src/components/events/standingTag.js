import { useTranslation } from 'react-i18next';
import { useMe } from '../../store/me';
import Tag from '../layout/tag';
import { useObstacle } from './hooks/useObstacle';

export const holdsSeat = (registration) =>
  Boolean(registration) && registration.state !== 'cancelled';

/** Where the viewer stands with an event: seated, or kept out. */
export default function StandingTag({ event }) {
  const { t } = useTranslation();
  const obstacle = useObstacle(event);
  const { gender } = useMe().profile;
  if (holdsSeat(event.registration)) {
    const label = t(`events.registration.${event.registration.state}`);
    return <Tag tone="success" icon="checkmark" label={label} />;
  }
  // The facts already say when an event is for verified members.
  if (!obstacle || obstacle === 'eventVerifiedOnly') return null;
  // A plain "Full" would contradict the seats that are left for the other gender.
  const isOwnQuota = obstacle === 'quotaFull' && event.seatsLeft > 0;
  const label = t(isOwnQuota ? `events.fullFor.${gender}` : `events.obstacle.${obstacle}`);
  return <Tag tone="waiting" label={label} />;
}
