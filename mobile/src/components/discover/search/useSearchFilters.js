import { useNavigation, useRoute } from '@react-navigation/native';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { searchSchema } from '#rules/members.js';
import { oppositeGender } from '#rules/vocabulary.js';
import { useMe } from '../../../store/me';
import { asParams } from '../../../store/members';

/** The filters live in the screen's address, so that they outlast a reload or a look at another pane. */
export function useSearchFilters() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const open = { ...OPEN_CRITERIA, gender: oppositeGender(useMe().profile.gender) };
  const filters = searchSchema.safeParse({ ...open, ...params }).data ?? searchSchema.parse(open);
  return [filters, (chosen) => navigation.setParams(asParams(chosen))];
}
