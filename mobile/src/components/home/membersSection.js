import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useMatchingMembersInfiniteQuery } from '../../store/members';
import HomeSection from './homeSection';
import { useMemberFilters } from './hooks/useMemberFilters';
import MemberFilters from './memberFilters';
import MemberTile from './memberTile';
import Shelf from './shelf';

const SHOWN = 10;

export default function MembersSection() {
  const navigation = useNavigation();
  const [filters, setFilters] = useMemberFilters();
  return (
    <HomeSection
      name="members"
      query={useMatchingMembersInfiniteQuery(filters)}
      controls={<MemberFilters filters={filters} onChange={setFilters} />}
      onSeeAll={() => navigation.navigate('Members', filters)}
    >
      {(members) => (
        <Shelf>
          {members.slice(0, SHOWN).map((member) => (
            <MemberTile key={member.id} member={member} style={styles.tile} />
          ))}
        </Shelf>
      )}
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  tile: { width: 150 },
});
