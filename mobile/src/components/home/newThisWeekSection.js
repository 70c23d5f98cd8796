import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNewThisWeekInfiniteQuery } from '../../store/members';
import { space } from '../../theme';
import Text from '../layout/text';
import TightText from '../layout/tightText';
import Portrait from '../people/portrait';
import HomeSection from './homeSection';
import MemberLink from './memberLink';
import Shelf from './shelf';

const NewMember = memo(function NewMember({ member }) {
  const { t } = useTranslation();
  return (
    <MemberLink member={member} style={styles.member}>
      <Portrait member={member} size={72} ring="primary" style={styles.portrait} />
      <Text variant="small" bold numberOfLines={1} style={styles.line}>
        {member.nickname}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.line}>
        {t(`city.${member.city}`)}
      </Text>
    </MemberLink>
  );
});

export default function NewThisWeekSection() {
  const navigation = useNavigation();
  return (
    <HomeSection
      name="newThisWeek"
      query={useNewThisWeekInfiniteQuery()}
      onSeeAll={() => navigation.navigate('NewThisWeek')}
    >
      {(members) => (
        <TightText>
          <Shelf>
            {members.map((member) => (
              <NewMember key={member.id} member={member} />
            ))}
          </Shelf>
        </TightText>
      )}
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  member: { width: 72, alignItems: 'center' },
  portrait: { marginBottom: space.xs },
  line: { maxWidth: '100%' },
});
