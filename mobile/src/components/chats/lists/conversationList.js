import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../store/api';
import { useConversationsInfiniteQuery } from '../../../store/chats';
import { useSignal } from '../../layout/hooks/useSignal';
import PagedList from '../../layout/pagedList';
import { useChat } from '../hooks/useChat';
import { useConversationSettings } from '../hooks/useConversationSettings';
import ConversationRow from './conversationRow';

const PRELOADED = 10;
const ICONS = { chats: 'chatbubbles-outline', archived: 'archive-outline' };

/** `box` is chats or archived. `whenEmpty` is a button for the empty state. */
export default function ConversationList({ box, whenEmpty }) {
  const { t } = useTranslation();
  const chat = useChat();
  const query = useConversationsInfiniteQuery(box);
  const entries = useSignal(chat.outbox.entries);
  const settingsOf = useConversationSettings();
  const firstPage = query.currentData?.pages[0].items;
  const listed = itemsOf(query).map(({ memberId }) => memberId);

  useEffect(() => {
    if (box === 'chats' && firstPage) chat.preload(firstPage.slice(0, PRELOADED));
  }, [chat, box, firstPage]);

  const lastQueued = new Map(entries.map((entry) => [entry.memberId, entry]));
  // The server lists nobody until a message has reached it, and an unsent one must still be found.
  const unlisted = [...lastQueued.values()].filter(
    ({ memberId }) => box === 'chats' && !listed.includes(memberId),
  );

  const header = unlisted.map((entry) => <ConversationRow key={entry.memberId} queued={entry} />);
  const empty = {
    icon: ICONS[box],
    title: t(`chat.empty.${box}.title`),
    text: t(`chat.empty.${box}.text`),
    action: whenEmpty,
  };

  return (
    <PagedList
      query={query}
      header={header}
      empty={empty}
      {...(unlisted.length > 0 && { ListEmptyComponent: null })}
      renderItem={(conversation) => (
        <ConversationRow
          conversation={conversation}
          queued={lastQueued.get(conversation.memberId)}
          actions={settingsOf(conversation)}
        />
      )}
    />
  );
}
