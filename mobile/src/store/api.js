import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import { DAY, SECOND } from '#rules/time.js';
import { session } from '../services/backend';

// A query is a URL or an axios config.
const baseQuery = (query) =>
  session.request(typeof query === 'string' ? { url: query } : query).then(
    (data) => ({ data }),
    (error) => ({ error }),
  );

export const api = createApi({
  baseQuery,
  // Whatever was seen before shows at once, and is fetched again behind it.
  keepUnusedDataFor: DAY / SECOND,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: (action, { reducerPath }) =>
    action.type === REHYDRATE ? action.payload?.[reducerPath] : undefined,
  // Any query that shows other members provides Members, so that a block clears them all.
  tagTypes: ['Me', 'Members', 'Relations'],
  endpoints: () => ({}),
});

export const defineEndpoints = (tags, endpoints) =>
  api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({ endpoints });

/** An endpoint for a route that gives { items, nextCursor }. `query(arg)` gives an axios config. */
export const pagedQuery = (build, { query, ...options }) =>
  build.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
    query({ queryArg, pageParam }) {
      const config = query(queryArg);
      const paging = pageParam ? { cursor: pageParam } : {};
      return { ...config, params: { ...config.params, ...paging } };
    },
    ...options,
  });

export const firstPageOf = (data) =>
  data?.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

export const itemsOf = (query) => query.currentData?.pages.flatMap((page) => page.items) ?? [];

/** Names of endpoints whose arguments or answers must not be written to the device. */
export const unstored = new Set();
