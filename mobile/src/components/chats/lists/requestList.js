import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../store/api';
import { useConversationsInfiniteQuery } from '../../../store/chats';
import Notice from '../../layout/notice';
import PagedList from '../../layout/pagedList';
import Stack from '../../layout/stack';
import { useRequestAnswers } from '../hooks/useRequestAnswers';
import RequestRow from './requestRow';

export default function RequestList({ whenEmpty }) {
  const { t } = useTranslation();
  const query = useConversationsInfiniteQuery('requests');
  const { dismiss } = useRequestAnswers();
  return (
    <PagedList
      query={query}
      header={
        itemsOf(query).length > 0 && (
          <Stack padding="md">
            <Notice icon="eye-off" text={t('chat.request.about')} />
          </Stack>
        )
      }
      empty={{
        icon: 'mail-outline',
        title: t('chat.empty.requests.title'),
        text: t('chat.empty.requests.text'),
        action: whenEmpty,
      }}
      renderItem={(conversation) => <RequestRow conversation={conversation} onDismiss={dismiss} />}
    />
  );
}
