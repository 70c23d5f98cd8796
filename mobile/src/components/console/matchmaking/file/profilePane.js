import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../../theme';
import Card from '../../../layout/card';
import Icon from '../../../layout/icon';
import Photo from '../../../layout/photo';
import Row from '../../../layout/row';
import Tag from '../../../layout/tag';
import Text from '../../../layout/text';
import MemberDetails from '../../../people/memberDetails';
import Columns from '../../shared/columns';
import Pane from '../../shared/pane';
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
      <Row wrap>
        {member.photos.map((url, index) => (
          <Photo
            key={url.split('?')[0]}
            url={url}
            label={t('people.photo', { nickname: member.nickname, number: index + 1 })}
            style={styles.photo}
          />
        ))}
      </Row>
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

const styles = StyleSheet.create({
  photo: { width: 92, height: 115, borderRadius: radii.control },
});
