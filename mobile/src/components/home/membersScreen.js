import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMatchingMembersInfiniteQuery } from '../../store/members';
import { space } from '../../theme';
import PagedList from '../layout/pagedList';
import Screen from '../layout/screen';
import Stack from '../layout/stack';
import { useMemberFilters } from './hooks/useMemberFilters';
import MemberFilters from './memberFilters';
import MemberTile from './memberTile';

export default function MembersScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useMemberFilters();
  return (
    <Screen title={t('home.members.title')}>
      <PagedList
        query={useMatchingMembersInfiniteQuery(filters)}
        numColumns={2}
        contentContainerStyle={styles.grid}
        header={
          <Stack padding="sm">
            <MemberFilters filters={filters} onChange={setFilters} />
          </Stack>
        }
        empty={{ icon: 'people-outline', text: t('home.members.empty') }}
        renderItem={(member) => (
          <Stack padding="sm" style={styles.asTallAsRow}>
            <MemberTile member={member} style={styles.asTallAsRow} />
          </Stack>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  asTallAsRow: { flexGrow: 1 },
  grid: { padding: space.sm },
});
