import { useMatchRequestQuery } from '../../../store/introductions';
import { useMe } from '../../../store/me';

// Every card of a list asks, and one request a minute serves them all.
const FRESH_SECONDS = 60;

/** For "Ask my matchmaker". A screen that will show the button calls it too, so both load in one round. */
export function useOwnMatchRequest() {
  const isVerified = useMe().profile.verification === 'verified';
  const { data: request } = useMatchRequestQuery(undefined, {
    skip: !isVerified,
    refetchOnMountOrArgChange: FRESH_SECONDS,
  });
  return { isVerified, request };
}
