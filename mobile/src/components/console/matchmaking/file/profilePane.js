import { useTranslation } from 'react-i18next';
import Card from '../../../layout/card';
import Icon from '../../../layout/icon';
import Row from '../../../layout/row';
import Tag from '../../../layout/tag';
import Text from '../../../layout/text';
import MemberDetails from '../../../people/memberDetails';
import Columns from '../../shared/columns';
import Pane from '../../shared/pane';
import Thumbnails from '../../shared/thumbnails';
import CriteriaCard from './criteriaCard';
import NotesCard from './notesCard';
import RequestCard from './requestCard';

function AboutMember({ member, noShows }) {
  const { t } = useTranslation();
  const cautions = [
    member.status === 'suspended' && t('records.status.suspended'),
    !member.verified && t('verification.unverified'),
    noShows > 0 && t('matchmaking.file.noShows', { count: noShows }),
    !member.openToIntroductions && t('matchmaking.file.optedOut'),
  ];
  return (
    <Card>
      <Thumbnails nickname={member.nickname} photos={member.photos} />
      <MemberDetails member={member}>
        {cautions.filter(Boolean).map((label) => (
          <Tag key={label} large tone="danger" icon="alert-circle-outline" label={label} />
        ))}
      </MemberDetails>
      <Row>
        <Icon name={member.login.includes('@') ? 'mail-outline' : 'call-outline'} size={16} />
        <Text variant="small" mono selectable>
          {member.login}
        </Text>
      </Row>
    </Card>
  );
}

export default function ProfilePane({ file: { member, criteria, request, notes, noShows } }) {
  return (
    <Pane>
      <Columns>
        <>
          <AboutMember member={member} noShows={noShows} />
          <CriteriaCard member={member} criteria={criteria} />
        </>
        <>
          <NotesCard member={member} notes={notes} />
          {request && <RequestCard request={request} />}
        </>
      </Columns>
    </Pane>
  );
}
