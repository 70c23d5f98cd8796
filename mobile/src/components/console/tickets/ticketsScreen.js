import { useTranslation } from 'react-i18next';
import { TICKET_STATES } from '#rules/support.js';
import ListDetail from '../../layout/listDetail';
import AgentQueue from '../shared/agentQueue';
import TicketDetail, { nameOf } from './ticketDetail';

const describe = ({ subject, member, since }) => ({
  title: subject,
  subtitle: nameOf(member),
  at: since,
});

export default function TicketsScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      unselected={{ icon: 'headset-outline', text: t('unselected.tickets') }}
      list={(selection) => (
        <AgentQueue
          queue="tickets"
          title={t('queues.tickets')}
          states={TICKET_STATES}
          describe={describe}
          {...selection}
        />
      )}
      detail={(id) => <TicketDetail id={id} />}
    />
  );
}
