import Failure from './failure';
import Stack from './stack';

/** Says that what is shown could not be brought up to date. Being offline has its own banner. */
export default function StaleNotice({ query: { isError, error, refetch } }) {
  if (!isError || error.code === 'offline') return null;
  return (
    <Stack padding="md" role="alert">
      <Failure compact error={error} onRetry={refetch} />
    </Stack>
  );
}

/** A cached answer is not shown once the server has said that it is gone or forbidden. */
export const hasAnswer = ({ currentData, error }) =>
  currentData !== undefined && ![403, 404].includes(error?.status);
