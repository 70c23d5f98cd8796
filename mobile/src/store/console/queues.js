import { defineEndpoints, pagedQuery } from '../api';

const TAGS = { tickets: 'Tickets', 'perk-questions': 'PerkQuestions' };
const tagsOf = (result, error, { queue }) => [TAGS[queue]];

/** `queue` is tickets or perk-questions. */
export const { useAgentQueueInfiniteQuery, useAgentQueueItemQuery, useActOnQueueItemMutation } =
  defineEndpoints(Object.values(TAGS), (build) => ({
    agentQueue: pagedQuery(build, {
      query: ({ queue, state }) => ({ url: `/staff/${queue}`, params: { state } }),
      providesTags: tagsOf,
    }),
    agentQueueItem: build.query({
      query: ({ queue, id }) => `/staff/${queue}/${id}`,
      providesTags: tagsOf,
    }),
    actOnQueueItem: build.mutation({
      query: ({ queue, id, action, data }) => ({
        method: 'POST',
        url: `/staff/${queue}/${id}/${action}`,
        data,
      }),
      invalidatesTags: tagsOf,
    }),
  }));
