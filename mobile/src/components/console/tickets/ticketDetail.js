import { useTranslation } from 'react-i18next';
import { toastFailure } from '../../../services/dialogs';
import { useActOnQueueItemMutation, useAgentQueueItemQuery } from '../../../store/console/queues';
import Button from '../../layout/button';
import QueryView from '../../layout/queryView';
import ReplyForm from '../../layout/replyForm';
import Row from '../../layout/row';
import Screen from '../../layout/screen';
import Tag from '../../layout/tag';
import Text from '../../layout/text';
import TicketTag from '../../people/ticketTag';
import TicketThread from '../../people/ticketThread';

export const nameOf = ({ nickname, memberNo }) => [nickname, memberNo].filter(Boolean).join(' · ');

export default function TicketDetail({ id }) {
  const { t } = useTranslation();
  const item = { queue: 'tickets', id };
  const query = useAgentQueueItemQuery(item);
  const [act] = useActOnQueueItemMutation();
  const send = (action, data) => act({ ...item, action, data }).unwrap();
  const member = query.currentData?.member;
  return (
    <Screen scroll ground="card" title={member ? nameOf(member) : t('queues.tickets')}>
      <QueryView query={query}>
        {(ticket) => (
          <>
            <Row wrap>
              <Text variant="subheading">{ticket.subject}</Text>
              <TicketTag state={ticket.state} />
              {member.status === 'suspended' && <Tag tone="danger" label={t('queues.suspended')} />}
            </Row>
            <TicketThread
              ticket={ticket}
              memberName={member.nickname ?? member.memberNo}
              reader="agent"
            />
            <ReplyForm
              threadId={id}
              label={t('support.reply')}
              onSend={(post) => send('messages', post)}
            />
            {ticket.state !== 'closed' && (
              <Button
                variant="quiet"
                title={t('queues.closeTicket')}
                onPress={() => send('close').catch(toastFailure)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
