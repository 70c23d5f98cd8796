import { defineEndpoints, pagedQuery } from './api';

const providesTags = ['Notifications', 'Members'];

export const {
  useNotificationsInfiniteQuery,
  useUnreadNotificationsQuery,
  useReadNotificationsMutation,
} = defineEndpoints(['Notifications'], (build) => ({
  notifications: pagedQuery(build, { query: () => ({ url: '/notifications' }), providesTags }),
  unreadNotifications: build.query({ query: () => '/notifications/unread', providesTags }),
  readNotifications: build.mutation({
    query: (ids) => ({ method: 'POST', url: '/notifications/read', data: { ids } }),
    invalidatesTags: ['Notifications'],
  }),
}));
