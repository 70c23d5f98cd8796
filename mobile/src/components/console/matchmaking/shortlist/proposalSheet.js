import { useTranslation } from 'react-i18next';
import { MEETING_MINUTES, proposalSchema } from '#rules/introduction.js';
import { useProposeIntroductionMutation } from '../../../../store/console/matchmaking';
import { useSchemaForm } from '../../../layout/hooks/useSchemaForm';
import MeetingSheet from '../../shared/meetings/meetingSheet';

export default function ProposalSheet({ file: { member, request }, partner, onSent, onClose }) {
  const { t } = useTranslation();
  const [propose] = useProposeIntroductionMutation();
  const pair = { requestId: request.id, partnerId: partner.id };
  const form = useSchemaForm(proposalSchema, {
    ...pair,
    centreId: request.centreId,
    minutes: MEETING_MINUTES.usual,
    at: '',
    room: '',
    note: '',
  });
  return (
    <MeetingSheet
      title={t('matchmaking.proposal.title', { one: member.nickname, other: partner.nickname })}
      form={form}
      search={pair}
      names={[member.nickname, partner.nickname]}
      onSave={(proposal) => propose(proposal).unwrap().then(onSent)}
      done={t('matchmaking.proposal.sent')}
      button={{ title: t('matchmaking.proposal.send'), icon: 'paper-plane-outline' }}
      onClose={onClose}
    />
  );
}
