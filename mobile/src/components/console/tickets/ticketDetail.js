import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toastFailure } from '../../../services/dialogs';
import {
  useActOnQueueItemMutation,
  useAgentQueueInfiniteQuery,
  useAgentQueueItemQuery,
} from '../../../store/console/queues';
import { useMe } from '../../../store/me';
import Button from '../../layout/button';
import QueryView from '../../layout/queryView';
import ReplyForm from '../../layout/replyForm';
import Row from '../../layout/row';
import Screen from '../../layout/screen';
import Tag from '../../layout/tag';
import Text from '../../layout/text';
import TicketTag from '../../people/ticketTag';
import TicketThread from '../../people/ticketThread';
import { useNextButton } from '../shared/hooks/useNextButton';

export const nameOf = ({ nickname, memberNo }) => [nickname, memberNo].filter(Boolean).join(' · ');

export default function TicketDetail({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = useMe().user.role === 'staff';
  const waiting = useAgentQueueInfiniteQuery({ queue: 'tickets', state: 'open' });
  const next = useNextButton(waiting, id);
  const item = { queue: 'tickets', id };
  const query = useAgentQueueItemQuery(item);
  const [act] = useActOnQueueItemMutation();
  const send = (action, data) => act({ ...item, action, data }).unwrap();
  const { member, state = 'open' } = query.currentData ?? {};
  return (
    <Screen
      scroll
      ground="card"
      title={member ? nameOf(member) : t('queues.tickets')}
      footer={state !== 'open' && next}
    >
      <QueryView query={query}>
        {(ticket) => (
          <>
            <Row wrap>
              <Text variant="subheading">{ticket.subject}</Text>
              <TicketTag state={ticket.state} />
              {member.status === 'suspended' && (
                <Tag tone="danger" label={t('records.status.suspended')} />
              )}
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
            <Row wrap spread>
              {isStaff && (
                <Button
                  compact
                  variant="quiet"
                  icon="person-circle-outline"
                  title={t('matchmaking.file.record')}
                  onPress={() => navigation.push('ConsoleMembers', { q: member.memberNo })}
                />
              )}
              {ticket.state !== 'closed' && (
                <Button
                  compact
                  variant="quiet"
                  icon="archive-outline"
                  title={t('queues.closeTicket')}
                  onPress={() => send('close').catch(toastFailure)}
                />
              )}
            </Row>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
