import { defineEndpoints } from './api';

export const { useCentresQuery } = defineEndpoints(['Centres'], (build) => ({
  centres: build.query({
    query: () => '/centres',
    transformResponse: (page) => page.items,
    providesTags: ['Centres'],
  }),
}));
