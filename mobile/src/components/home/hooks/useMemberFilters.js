import { useNavigation, useRoute } from '@react-navigation/native';
import { GENDERS, oppositeGender } from '#rules/vocabulary.js';
import { useMe } from '../../../store/me';

/** Gives { gender, verified } and its setter. They live in the screen's address, to outlast a reload. */
export function useMemberFilters() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const { profile } = useMe();
  const filters = {
    gender: GENDERS.includes(params.gender) ? params.gender : oppositeGender(profile.gender),
    ...(params.verified === 'true' && { verified: 'true' }),
  };
  return [filters, (changes) => navigation.setParams(changes)];
}
