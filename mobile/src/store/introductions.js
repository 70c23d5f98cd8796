import { defineEndpoints, pagedQuery } from './api';

const providesTags = ['Introductions', 'Members'];
// Also after a refusal, which usually means that the screen is out of date.
const invalidatesTags = ['Introductions'];

const BY_URGENCY = ['answer', 'meet', 'feedback', 'waiting', 'rearranging'];
const mostPressingFirst = (one, other) =>
  BY_URGENCY.indexOf(one.step) - BY_URGENCY.indexOf(other.step) ||
  Date.parse(one.at) - Date.parse(other.at);

export const {
  useMatchRequestQuery,
  useCurrentIntroductionsQuery,
  usePastIntroductionsInfiniteQuery,
  useIntroductionQuery,
  useSaveMatchRequestMutation,
  useWithdrawMatchRequestMutation,
  useSetAskedAboutMutation,
  useActOnIntroductionMutation,
} = defineEndpoints(['Introductions'], (build) => ({
  /** The latest request, or null. */
  matchRequest: build.query({
    query: () => '/match-requests?limit=1',
    transformResponse: ({ items }) => items[0] ?? null,
    providesTags,
  }),
  currentIntroductions: build.query({
    query: () => '/introductions?box=current&limit=100',
    transformResponse: ({ items }) => [...items].sort(mostPressingFirst),
    providesTags,
  }),
  pastIntroductions: pagedQuery(build, {
    query: () => ({ url: '/introductions', params: { box: 'past' } }),
    providesTags,
  }),
  introduction: build.query({ query: (id) => `/introductions/${id}`, providesTags }),
  saveMatchRequest: build.mutation({
    query: ({ id, ...data }) =>
      id
        ? { method: 'PUT', url: `/match-requests/${id}`, data }
        : { method: 'POST', url: '/match-requests', data },
    invalidatesTags,
  }),
  withdrawMatchRequest: build.mutation({
    query: (id) => ({ method: 'DELETE', url: `/match-requests/${id}` }),
    invalidatesTags,
  }),
  setAskedAbout: build.mutation({
    query: ({ id, on }) => ({ method: on ? 'PUT' : 'DELETE', url: `/match-requests/asked/${id}` }),
    invalidatesTags,
  }),
  /** `action` is answer, ask-to-move, cancel or feedback. */
  actOnIntroduction: build.mutation({
    query: ({ id, action, ...data }) => ({
      method: 'POST',
      url: `/introductions/${id}/${action}`,
      data,
    }),
    invalidatesTags,
  }),
}));
