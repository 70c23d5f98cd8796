import Failure from './failure';
import { useStayFresh } from './hooks/useStayFresh';
import Loading from './loading';
import StaleNotice, { hasAnswer } from './staleNotice';

/** Gives `children` the query's data, from the cache if need be, or shows loading or the failure. */
export default function QueryView({ query, compact, children }) {
  useStayFresh(query);
  if (!hasAnswer(query))
    return query.isError ? (
      <Failure compact={compact} error={query.error} onRetry={query.refetch} />
    ) : (
      <Loading />
    );
  return (
    <>
      <StaleNotice query={query} />
      {children(query.currentData)}
    </>
  );
}
