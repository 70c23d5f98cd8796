import { useTranslation } from 'react-i18next';
import { useOwnTicketQuery, useReplyToTicketMutation } from '../../store/tickets';
import Notice from '../layout/notice';
import QueryView from '../layout/queryView';
import ReplyForm from '../layout/replyForm';
import Row from '../layout/row';
import Screen from '../layout/screen';
import Text from '../layout/text';
import TicketTag from '../people/ticketTag';
import TicketThread from '../people/ticketThread';

export default function TicketScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const [reply] = useReplyToTicketMutation();
  return (
    <Screen scroll ground="card" title={t('support.title')}>
      <QueryView query={useOwnTicketQuery(id)}>
        {(ticket) => (
          <>
            <Row wrap spread>
              <Text variant="heading">{ticket.subject}</Text>
              <TicketTag state={ticket.state} />
            </Row>
            <TicketThread ticket={ticket} memberName={t('support.you')} reader="member" />
            {ticket.state === 'open' && <Notice tone="waiting" text={t('support.waiting')} />}
            <ReplyForm
              key={id}
              threadId={id}
              label={t('support.reply')}
              hint={ticket.state === 'closed' && t('support.reopens')}
              onSend={(post) => reply({ id, ...post }).unwrap()}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
