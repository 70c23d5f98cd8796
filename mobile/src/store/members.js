import { useSelector } from 'react-redux';
import { api, defineEndpoints, pagedQuery, unstored } from './api';
import { dropFromLists } from './forgetMember';

const providesTags = ['Members'];

export const asParams = (filters) =>
  Object.fromEntries(
    Object.entries(filters).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.join() : value,
    ]),
  );

export const {
  useMemberProfileQuery,
  useMatchingMembersInfiniteQuery,
  usePopularityRankingInfiniteQuery,
  useNewThisWeekInfiniteQuery,
  useNearbyMembersInfiniteQuery,
  useOwnListInfiniteQuery,
} = defineEndpoints([], (build) => ({
  memberProfile: build.query({
    query: (id) => `/members/${id}`,
    providesTags: ['Members', 'Relations'],
    // Nothing else tells this device that a member has left, or has blocked its owner.
    onQueryStarted: (id, store) =>
      store.queryFulfilled.catch(({ error }) => error?.status === 404 && dropFromLists(id, store)),
  }),
  matchingMembers: pagedQuery(build, {
    query: (filters) => ({ url: '/members', params: asParams(filters) }),
    providesTags,
  }),
  popularityRanking: pagedQuery(build, {
    query: (gender) => ({ url: '/members/ranking', params: { gender } }),
    providesTags,
  }),
  newThisWeek: pagedQuery(build, { query: () => ({ url: '/members/new' }), providesTags }),
  /** `showNearby` is in the argument so that turning it on asks again, which stores the position. */
  nearbyMembers: pagedQuery(build, {
    query: ({ lat, lng, radiusKm }) => ({
      method: 'POST',
      url: '/nearby',
      data: { lat, lng, radiusKm },
    }),
    providesTags,
  }),
  /** Takes visitors, followers, following, favourites or blocks. */
  ownList: pagedQuery(build, {
    query: (list) => ({ url: `/me/${list}` }),
    providesTags: ['Members', 'Relations'],
  }),
}));

unstored.add('nearbyMembers');

/** The distance that Nearby last showed for a member. It is not a parameter, which a link could fake. */
export const useDistanceInNearby = (id) =>
  useSelector(
    (state) =>
      Object.values(state[api.reducerPath].queries)
        .filter((query) => query.endpointName === 'nearbyMembers' && query.data)
        .sort((a, b) => b.fulfilledTimeStamp - a.fulfilledTimeStamp)[0]
        ?.data.pages.flatMap((page) => page.items)
        .find((member) => member.id === id)?.distanceKm,
  );
