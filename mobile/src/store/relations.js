import { defineEndpoints } from './api';
import { forgetBlocked } from './forgetMember';

const toggles = (path, invalidatesTags) => ({
  query: ({ id, on }) => ({ method: on ? 'PUT' : 'DELETE', url: `/${path}/${id}` }),
  invalidatesTags: (_, error) => (error ? [] : invalidatesTags),
});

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
    onQueryStarted: ({ id, on }, store) => on && forgetBlocked(id, store),
  }),
  reportProfile: build.mutation({
    query: ({ id, ...data }) => ({ method: 'POST', url: `/members/${id}/reports`, data }),
  }),
}));
