import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDayTime } from '../../services/format';
import { useOwnTicketsInfiniteQuery } from '../../store/tickets';
import Button from '../layout/button';
import ListRow from '../layout/listRow';
import PagedList from '../layout/pagedList';
import Screen from '../layout/screen';
import TicketTag from '../people/ticketTag';

/** `header` goes above the tickets, and `children` below the main button. */
export default function SupportScreen({ header, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      <Button
        icon="create-outline"
        title={t('support.newTicket')}
        onPress={() => navigation.navigate('NewTicket')}
      />
      {children}
    </>
  );
  return (
    <Screen title={t('support.title')} actions={actions} footer={footer}>
      <PagedList
        query={useOwnTicketsInfiniteQuery()}
        header={header}
        empty={{ icon: 'headset-outline', title: t('support.empty'), text: t('support.emptyText') }}
        renderItem={({ id, subject, since, state }) => (
          <ListRow
            title={subject}
            subtitle={formatDayTime(since)}
            trailing={<TicketTag state={state} />}
            onPress={() => navigation.navigate('Ticket', { id })}
          />
        )}
      />
    </Screen>
  );
}
