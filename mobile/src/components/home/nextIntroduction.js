import { useCurrentIntroductionsQuery } from '../../store/introductions';
import { useMe } from '../../store/me';
import { useStayFresh } from '../layout/hooks/useStayFresh';
import IntroductionCard from '../people/introductionCard';

function Soonest() {
  const query = useCurrentIntroductionsQuery();
  useStayFresh(query);
  const introduction = query.data?.[0];
  return introduction && <IntroductionCard introduction={introduction} />;
}

/** An invitation lapses unanswered, so it does not wait under Me to be found. */
export default function NextIntroduction() {
  return useMe().profile.verification === 'verified' && <Soonest />;
}
