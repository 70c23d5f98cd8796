import { defineEndpoints, pagedQuery } from './api';

const tags = ['Perks'];

export const { usePerksInfiniteQuery, usePerkQuery, useAskAboutPerkMutation } = defineEndpoints(
  tags,
  (build) => ({
    perks: pagedQuery(build, { query: () => ({ url: '/perks' }), providesTags: tags }),
    perk: build.query({ query: (id) => `/perks/${id}`, providesTags: tags }),
    askAboutPerk: build.mutation({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/perks/${id}/questions`, data }),
      invalidatesTags: tags,
    }),
  }),
);
