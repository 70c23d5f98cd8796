import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchText } from '#rules/chat.js';
import { toastFailure } from '../../../services/dialogs';
import { describeFieldError } from '../../../services/wording';
import { useMessageSearchInfiniteQuery, useNamedChatsQuery } from '../../../store/chats';
import EmptyState from '../../layout/emptyState';
import { useDebounced } from '../../layout/hooks/useDebounced';
import PagedList from '../../layout/pagedList';
import Screen from '../../layout/screen';
import Stack from '../../layout/stack';
import TextField from '../../layout/textField';
import { useChat } from '../hooks/useChat';
import ConversationRow from './conversationRow';
import SearchResult from './searchResult';

function Results({ q, conversationId, navigation }) {
  const { t } = useTranslation();
  const chat = useChat();
  const query = useMessageSearchInfiniteQuery({ q, conversationId });
  const chats = useNamedChatsQuery(q, { skip: Boolean(conversationId) });
  const named = chats.currentData?.items ?? [];

  async function open({ message, member }) {
    const memberId = member?.id ?? (await chat.memberIn(message.conversationId));
    if (!memberId) return toastFailure({ code: 'notFound' });
    const params = { memberId, seq: message.seq };
    if (conversationId) navigation.popTo('Conversation', params);
    else navigation.navigate('Conversation', params);
  }

  return (
    <PagedList
      query={query}
      keyOf={({ message }) => message.id}
      keyboardDismissMode="on-drag"
      header={named.map((conversation) => (
        <ConversationRow key={conversation.id} conversation={conversation} />
      ))}
      empty={{ icon: 'search-outline', text: t('chat.nothingFound', { q }) }}
      {...((named.length > 0 || chats.isFetching) && { ListEmptyComponent: null })}
      renderItem={(result) => <SearchResult {...result} q={q} onPress={() => open(result)} />}
    />
  );
}

/** Searches one conversation when given its `conversationId`, and otherwise all of them. */
export default function SearchScreen({ route, navigation }) {
  const { t } = useTranslation();
  const conversationId = route.params?.conversationId;
  const [typed, setTyped] = useState('');
  const settled = useDebounced(typed).trim();
  const { data: q, error } = searchText.safeParse(settled);
  return (
    <Screen shrinks title={t(conversationId ? 'chat.searchThis' : 'chat.searchAll')} ground="card">
      <Stack padding="md">
        <TextField
          autoFocus
          inputMode="search"
          placeholder={t('common.search')}
          value={typed}
          onChange={setTyped}
          error={settled && error ? describeFieldError(error.issues[0].message) : undefined}
        />
      </Stack>
      {q ? (
        <Results q={q} conversationId={conversationId} navigation={navigation} />
      ) : (
        <EmptyState icon="search-outline" text={t('chat.searchHint')} />
      )}
    </Screen>
  );
}
