import { registrationObstacle } from '#rules/event.js';
import { now } from '../../../services/backend';
import { useMe } from '../../../store/me';

/** The code of what stops the viewer from registering, going by their own quota, or null. */
export function useObstacle(event) {
  const { gender, verification } = useMe().profile;
  return registrationObstacle(event, { gender, verified: verification === 'verified' }, now());
}
