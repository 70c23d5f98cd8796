import { defineEndpoints, pagedQuery } from './api';

const providesTags = ['Events'];
// Also after a refusal, which usually means that the seats have changed.
const invalidatesTags = ['Events'];

export const {
  useUpcomingEventsInfiniteQuery,
  useEventQuery,
  useRegistrationsInfiniteQuery,
  useRegisterForEventMutation,
  useCancelRegistrationMutation,
} = defineEndpoints(providesTags, (build) => ({
  upcomingEvents: pagedQuery(build, { query: () => ({ url: '/events' }), providesTags }),
  event: build.query({ query: (id) => `/events/${id}`, providesTags }),
  registrations: pagedQuery(build, {
    query: (box) => ({ url: '/registrations', params: { box } }),
    providesTags,
  }),
  registerForEvent: build.mutation({
    query: (id) => ({ method: 'POST', url: `/events/${id}/registrations` }),
    invalidatesTags,
  }),
  cancelRegistration: build.mutation({
    query: (id) => ({ method: 'DELETE', url: `/registrations/${id}` }),
    invalidatesTags,
  }),
}));
