import { isRejectedWithValue } from '@reduxjs/toolkit';
import { DAY } from '#rules/time.js';
import { api, unstored } from './api';

const { removeQueryResult } = api.internalActions;

/**
 * RTK Query drops an outdated answer that no screen shows, so its screen would wait for the network.
 * Every screen fetches again on opening, so this middleware keeps the answer to show meanwhile. The
 * exception is `invalidateTags(['Members'])`, which follows a block: earlier answers may show that member.
 */
export function keepOutdated({ getState }) {
  let membersChangedAt = 0;

  function isWorthKeeping(key) {
    const { queries, provided } = getState()[api.reducerPath];
    const { endpointName, data, startedTimeStamp, fulfilledTimeStamp } = queries[key] ?? {};
    if (data === undefined || unstored.has(endpointName)) return false;
    const readAt = Math.min(startedTimeStamp, fulfilledTimeStamp);
    const showsMembers = provided.keys[key]?.some(({ type }) => type === 'Members');
    return Date.now() - readAt < DAY && !(showsMembers && readAt <= membersChangedAt);
  }

  return (next) => (action) => {
    if (api.util.invalidateTags.match(action) && action.payload.includes('Members'))
      membersChangedAt = Date.now();
    if (removeQueryResult.match(action) && isWorthKeeping(action.payload.queryCacheKey))
      return action;
    return next(action);
  };
}

const ERASE = [{ op: 'replace', path: [], value: undefined }];

/** Erases an answer once the server says that it is gone or forbidden, or going offline would bring it back. */
export const dropWithdrawn = (store) => (next) => (action) => {
  const result = next(action);
  if (isRejectedWithValue(action) && [403, 404].includes(action.payload.status)) {
    const { type, endpointName, originalArgs } = action.meta.arg;
    if (type === 'query')
      store.dispatch(api.util.patchQueryData(endpointName, originalArgs, ERASE));
  }
  return result;
};
