import { useCurrentIntroductionsQuery, useIntroductionQuery } from '../../store/introductions';

/** The list's copy stands in until its own arrives, so a meeting's address opens with no signal. */
export function useIntroduction(id) {
  const query = useIntroductionQuery(id);
  const { data: current } = useCurrentIntroductionsQuery(undefined, {
    refetchOnMountOrArgChange: false,
    skip: Boolean(query.currentData),
  });
  return { ...query, currentData: query.currentData ?? current?.find((one) => one.id === id) };
}
