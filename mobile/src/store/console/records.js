import { defineEndpoints, pagedQuery } from '../api';

const tags = ['Records', 'Reports'];
const post = (url, data) => ({ method: 'POST', url, data });

export const {
  useMemberSearchInfiniteQuery,
  useRecordQuery,
  useChangeRecordMutation,
  useDeskBookingsInfiniteQuery,
  useMoveBookingMutation,
  useSaveCentreMutation,
  useReportQueueInfiniteQuery,
  useReportQuery,
  useDecideReportMutation,
  useAuditLogInfiniteQuery,
} = defineEndpoints([...tags, 'Centres'], (build) => {
  const list = (url, providesTags) =>
    pagedQuery(build, { query: (params) => ({ url, params }), providesTags });
  return {
    memberSearch: list('/staff/members', ['Records']),
    record: build.query({ query: (id) => `/staff/members/${id}`, providesTags: tags }),
    changeRecord: build.mutation({
      query: ({ id, action, ...data }) => post(`/staff/members/${id}/${action}`, data),
      invalidatesTags: tags,
    }),
    deskBookings: list('/staff/bookings', ['Records']),
    moveBooking: build.mutation({
      query: ({ id, move, ...data }) => post(`/staff/bookings/${id}/${move}`, data),
      invalidatesTags: ['Records'],
    }),
    saveCentre: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/staff/centres/${id}`, data }),
      invalidatesTags: ['Centres'],
    }),
    reportQueue: list('/staff/reports', ['Reports']),
    report: build.query({ query: (id) => `/staff/reports/${id}`, providesTags: tags }),
    decideReport: build.mutation({
      query: ({ id, ...data }) => post(`/staff/reports/${id}/decision`, data),
      invalidatesTags: tags,
    }),
    auditLog: list('/staff/audit', tags),
  };
});
