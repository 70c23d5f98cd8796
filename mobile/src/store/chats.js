import { defineEndpoints, pagedQuery, unstored } from './api';
import { changeAtOnce } from './changeAtOnce';
import { forgetBlocked } from './forgetMember';

const providesTags = ['Conversations', 'Members', 'Relations'];
// A report can block too.
const afterReport = ({ block }, store) => block && forgetBlocked(null, store);

unstored.add('namedChats').add('messageSearch').add('chatContacts');

export const {
  useConversationsInfiniteQuery,
  useFriendsInfiniteQuery,
  useUnreadMessagesQuery,
  useNamedChatsQuery,
  useMessageSearchInfiniteQuery,
  useChatContactsInfiniteQuery,
  useSaveConversationSettingsMutation,
  useAnswerChatRequestMutation,
  useReportConversationMutation,
  useReportContactMutation,
} = defineEndpoints(['Conversations'], (build) => ({
  /** `box` is chats, requests or archived. */
  conversations: pagedQuery(build, {
    query: (box) => ({ url: '/conversations', params: { box } }),
    providesTags,
  }),
  friends: pagedQuery(build, {
    query: () => ({ url: '/friends' }),
    providesTags: ['Members', 'Relations'],
  }),
  unreadMessages: build.query({ query: () => '/chat/unread', providesTags }),
  namedChats: build.query({
    query: (nickname) => ({ url: '/conversations', params: { box: 'all', nickname } }),
    providesTags,
    keepUnusedDataFor: 0,
  }),
  messageSearch: pagedQuery(build, {
    query: (params) => ({ url: '/chat/search', params }),
    providesTags: ['Members'],
    keepUnusedDataFor: 0,
  }),
  chatContacts: pagedQuery(build, { query: () => ({ url: '/chat/contacts' }) }),
  saveConversationSettings: build.mutation({
    query: ({ id, ...data }) => ({ method: 'PATCH', url: `/conversations/${id}`, data }),
    invalidatesTags: ['Conversations'],
  }),
  /** `answer` is accept or dismiss. */
  answerChatRequest: build.mutation({
    query: ({ id, answer }) => ({ method: 'POST', url: `/conversations/${id}/${answer}` }),
    invalidatesTags: ['Conversations'],
    // The row goes at once, so that a long list can be worked through on a slow link.
    onQueryStarted: ({ id }, mutation) =>
      changeAtOnce(mutation, 'conversations', 'requests', ({ pages }) => {
        for (const page of pages) page.items = page.items.filter((item) => item.id !== id);
      }),
  }),
  reportConversation: build.mutation({
    query: ({ id, ...data }) => ({ method: 'POST', url: `/conversations/${id}/reports`, data }),
    onQueryStarted: afterReport,
  }),
  reportContact: build.mutation({
    query: ({ id, ...data }) => ({ method: 'POST', url: `/chat/contacts/${id}/reports`, data }),
    onQueryStarted: afterReport,
  }),
}));
