import { api, defineEndpoints } from './api';

const toggles = (path, invalidatesTags) => ({
  query: ({ id, on }) => ({ method: on ? 'PUT' : 'DELETE', url: `/${path}/${id}` }),
  invalidatesTags: (_, error) => (error ? [] : invalidatesTags),
});

// Refetching follows, but a blocked member should not stay in sight while it runs, or if it fails.
function dropFromLists(id, { dispatch, getState }) {
  const isSomeoneElse = (item) => (item.member ?? item).id !== id;
  const dropFrom = (data) => {
    for (const page of data?.pages ?? [data]) {
      if (page?.items) page.items = page.items.filter(isSomeoneElse);
    }
  };
  for (const { endpointName, originalArgs } of api.util.selectInvalidatedBy(getState(), [
    'Members',
  ]))
    dispatch(api.util.updateQueryData(endpointName, originalArgs, dropFrom));
}

export const {
  useSetFollowMutation,
  useSetFavouriteMutation,
  useSetBlockMutation,
  useReportProfileMutation,
} = defineEndpoints([], (build) => ({
  setFollow: build.mutation(toggles('follows', ['Relations'])),
  setFavourite: build.mutation(toggles('favourites', ['Relations'])),
  setBlock: build.mutation({
    ...toggles('blocks', ['Relations', 'Members']),
    onQueryStarted: ({ id, on }, store) =>
      // The caller shows a failure.
      store.queryFulfilled.then(
        () => on && dropFromLists(id, store),
        () => {},
      ),
  }),
  reportProfile: build.mutation({
    query: ({ id, ...data }) => ({ method: 'POST', url: `/members/${id}/reports`, data }),
  }),
}));
