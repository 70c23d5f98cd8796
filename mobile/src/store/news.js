import { defineEndpoints, pagedQuery } from './api';

const providesTags = ['News'];

export const { useNewsInfiniteQuery, useCarouselNewsQuery, useNewsItemQuery } = defineEndpoints(
  providesTags,
  (build) => ({
    news: pagedQuery(build, { query: () => ({ url: '/news' }), providesTags }),
    carouselNews: build.query({ query: () => '/news/carousel', providesTags }),
    newsItem: build.query({ query: (id) => `/news/${id}`, providesTags }),
  }),
);
