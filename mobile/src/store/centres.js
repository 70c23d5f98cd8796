import { api, defineEndpoints } from './api';

// Also after a refusal, which usually means that the slots shown are out of date.
const invalidatesTags = ['Bookings', 'Me'];

export const {
  useCentresQuery,
  useSlotsQuery,
  useMyBookingsQuery,
  useBookVisitMutation,
  useCancelVisitMutation,
} = defineEndpoints(['Centres', 'Bookings'], (build) => ({
  centres: build.query({
    query: () => '/centres',
    transformResponse: (page) => page.items,
    providesTags: ['Centres'],
  }),
  /** With no `date`, the first open day's. `today` keeps yesterday's answer from showing. */
  slots: build.query({
    query: ({ centreId, date }) => ({ url: `/centres/${centreId}/slots`, params: { date } }),
    providesTags: ['Bookings'],
  }),
  myBookings: build.query({
    query: () => '/bookings',
    transformResponse: (page) => page.items,
    providesTags: ['Bookings'],
  }),
  bookVisit: build.mutation({
    query: (data) => ({ method: 'POST', url: '/bookings', data }),
    invalidatesTags,
    // Or, until the list is fetched again, the centres would offer another booking.
    async onQueryStarted(_, { dispatch, queryFulfilled }) {
      const { data } = await queryFulfilled.catch(() => ({}));
      const withVisit = (bookings) => [data, ...bookings.filter(({ id }) => id !== data.id)];
      if (data) dispatch(api.util.updateQueryData('myBookings', undefined, withVisit));
    },
  }),
  cancelVisit: build.mutation({
    query: (id) => ({ method: 'DELETE', url: `/bookings/${id}` }),
    invalidatesTags,
  }),
}));
