import { defineEndpoints, pagedQuery } from '../api';

const TAGS = { events: 'Events', perks: 'Perks', news: 'News' };
const tagsOf = (result, error, { kind }) => [TAGS[kind]];

/** `kind` is events, perks or news. */
export const {
  usePublicationsInfiniteQuery,
  usePublicationQuery,
  useSavePublicationMutation,
  useEventRegistrantsInfiniteQuery,
  useMarkAttendanceMutation,
} = defineEndpoints(Object.values(TAGS), (build) => ({
  publications: pagedQuery(build, {
    query: ({ kind }) => ({ url: `/staff/${kind}` }),
    providesTags: tagsOf,
  }),
  publication: build.query({
    query: ({ kind, id }) => `/staff/${kind}/${id}`,
    providesTags: tagsOf,
  }),
  savePublication: build.mutation({
    query: ({ kind, id, version, data }) =>
      id
        ? { method: 'PUT', url: `/staff/${kind}/${id}`, params: { version }, data }
        : { method: 'POST', url: `/staff/${kind}`, data },
    invalidatesTags: tagsOf,
  }),
  eventRegistrants: pagedQuery(build, {
    query: (id) => ({ url: `/staff/events/${id}/registrations`, params: { limit: 100 } }),
    providesTags: ['Events'],
  }),
  markAttendance: build.mutation({
    query: ({ id, ...data }) => ({
      method: 'PUT',
      url: `/staff/registrations/${id}/attendance`,
      data,
    }),
    invalidatesTags: ['Events'],
  }),
}));
