import { defineEndpoints, pagedQuery } from './api';

const tags = ['Tickets'];

export const {
  useOwnTicketsInfiniteQuery,
  useOwnTicketQuery,
  useOpenTicketMutation,
  useReplyToTicketMutation,
} = defineEndpoints(tags, (build) => ({
  ownTickets: pagedQuery(build, { query: () => ({ url: '/tickets' }), providesTags: tags }),
  ownTicket: build.query({ query: (id) => `/tickets/${id}`, providesTags: tags }),
  openTicket: build.mutation({
    query: (data) => ({ method: 'POST', url: '/tickets', data }),
    invalidatesTags: tags,
  }),
  replyToTicket: build.mutation({
    query: ({ id, ...data }) => ({ method: 'POST', url: `/tickets/${id}/messages`, data }),
    invalidatesTags: tags,
  }),
}));
