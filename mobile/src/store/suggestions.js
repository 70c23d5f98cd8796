import { api, defineEndpoints, pagedQuery, unstored } from './api';
import { changeAtOnce } from './changeAtOnce';

const withListsJoined = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.join() : value,
    ]),
  );

unstored.add('criteriaCounts');

export const {
  useSuggestionsQuery,
  useSuggestionProgressQuery,
  useCriteriaCountsQuery,
  usePassesInfiniteQuery,
  useMarkSuggestionsSeenMutation,
  useSetPassMutation,
} = defineEndpoints(['Suggestions', 'SuggestionProgress'], (build) => ({
  suggestions: build.query({
    query: () => '/suggestions',
    providesTags: ['Suggestions', 'Members', 'Relations'],
  }),
  suggestionProgress: build.query({
    query: () => '/suggestions/progress',
    providesTags: ['Suggestions', 'SuggestionProgress', 'Members'],
  }),
  criteriaCounts: build.query({
    query: (criteria) => ({ url: '/suggestions/counts', params: withListsJoined(criteria) }),
    keepUnusedDataFor: 60,
  }),
  passes: pagedQuery(build, {
    query: () => ({ url: '/passes' }),
    providesTags: ['Suggestions', 'Members'],
  }),
  markSuggestionsSeen: build.mutation({
    query: (memberIds) => ({ method: 'POST', url: '/suggestions/seen', data: { memberIds } }),
    invalidatesTags: (_, error) => (error ? [] : ['SuggestionProgress']),
    async onQueryStarted(memberIds, { dispatch, queryFulfilled }) {
      if (!(await queryFulfilled.catch(() => false))) return;
      dispatch(
        api.util.updateQueryData('suggestions', undefined, ({ items }) => {
          for (const item of items) item.seen ||= memberIds.includes(item.member.id);
        }),
      );
    },
  }),
  setPass: build.mutation({
    query: ({ id, on }) => ({ method: on ? 'PUT' : 'DELETE', url: `/passes/${id}` }),
    invalidatesTags: (_, error) => (error ? [] : ['Suggestions']),
    // The card goes at once, and comes back if the server cannot be told.
    onQueryStarted: ({ id, on }, mutation) =>
      on &&
      changeAtOnce(mutation, 'suggestions', undefined, (list) => {
        const kept = list.items.filter(({ member }) => member.id !== id);
        list.passed += list.items.length - kept.length;
        list.items = kept;
      }),
  }),
}));
