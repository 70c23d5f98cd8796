import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { oppositeGender } from '#rules/vocabulary.js';
import { useMe } from '../../store/me';
import { usePopularityRankingInfiniteQuery } from '../../store/members';
import GenderToggle from '../people/genderToggle';
import HomeSection from './homeSection';
import Podium from './podium';

export default function RankingSection() {
  const navigation = useNavigation();
  const [gender, setGender] = useState(oppositeGender(useMe().profile.gender));
  return (
    <HomeSection
      name="ranking"
      query={usePopularityRankingInfiniteQuery(gender)}
      controls={<GenderToggle value={gender} onChange={setGender} />}
      onSeeAll={() => navigation.navigate('Ranking', { gender })}
    >
      {(members) => <Podium members={members} />}
    </HomeSection>
  );
}
