import { useSelector } from 'react-redux';
import { api } from './api';

const itemsOf = (data) => [data?.pages ?? data ?? []].flat().flatMap((page) => page.items ?? page);

function findInCache(state, id) {
  const { queries } = state[api.reducerPath];
  return api.util
    .selectInvalidatedBy(state, ['Members'])
    .map(({ queryCacheKey }) => queries[queryCacheKey])
    .filter((query) => query.data)
    .sort((one, other) => other.fulfilledTimeStamp - one.fulfilledTimeStamp)
    .flatMap((query) => itemsOf(query.data))
    .map((item) => item.member ?? item.partner ?? item)
    .find((member) => member.id === id && member.photos);
}

/** The newest copy of a member in any answer on this device, to show until a screen's own arrives. */
export const useKnownMember = (id, { skip }) =>
  useSelector((state) => (skip ? undefined : findInCache(state, id)));
