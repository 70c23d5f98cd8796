import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePopularityRankingInfiniteQuery } from '../../store/members';
import PagedList from '../layout/pagedList';
import Row from '../layout/row';
import Screen from '../layout/screen';
import Stack from '../layout/stack';
import Text from '../layout/text';
import GenderToggle from '../people/genderToggle';
import MemberRow from '../people/memberRow';
import Portrait from '../people/portrait';
import { useMemberFilters } from './hooks/useMemberFilters';
import Popularity from './popularity';

export default function RankingScreen() {
  const { t } = useTranslation();
  const [{ gender }, setFilters] = useMemberFilters();
  return (
    <Screen title={t('home.ranking.title')}>
      <PagedList
        query={usePopularityRankingInfiniteQuery(gender)}
        header={
          <Stack padding="lg">
            <GenderToggle value={gender} onChange={(chosen) => setFilters({ gender: chosen })} />
            <Text variant="small" color="muted">
              {t('home.ranking.how')}
            </Text>
          </Stack>
        }
        empty={{ icon: 'flame-outline', text: t('home.ranking.empty') }}
        renderItem={(member, index) => (
          <MemberRow
            member={member}
            detail={t(`city.${member.city}`)}
            leading={
              <Row>
                <Text mono color={index < 3 ? 'primaryStrong' : 'muted'} style={styles.rank}>
                  {index + 1}
                </Text>
                <Portrait member={member} ring={index < 3 && 'primary'} />
              </Row>
            }
            trailing={<Popularity member={member} />}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 24, textAlign: 'center' },
});
