import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { formatNumber } from '../../services/format';
import { useKnownMember } from '../../store/knownMember';
import { useMe } from '../../store/me';
import { useDistanceInNearby, useMemberProfileQuery } from '../../store/members';
import Button from '../layout/button';
import QueryView from '../layout/queryView';
import Screen from '../layout/screen';
import Stack from '../layout/stack';
import { hasAnswer } from '../layout/staleNotice';
import Tag from '../layout/tag';
import AskMatchmakerButton from '../people/askMatchmakerButton';
import { useOwnMatchRequest } from '../people/hooks/useOwnMatchRequest';
import MemberDetails from '../people/memberDetails';
import PhotoCarousel from '../people/photoCarousel';
import RelationButtons from '../people/relationButtons';
import SafetyButtons from './safetyButtons';

export default function MemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const fetched = useMemberProfileQuery(id);
  const isFetched = fetched.currentData !== undefined;
  const known = useKnownMember(id, { skip: isFetched });
  const query = { ...fetched, currentData: fetched.currentData ?? known };
  useOwnMatchRequest();
  const distanceInNearby = useDistanceInNearby(id);
  const { user, profile } = useMe();
  const isSelf = user.id === id;
  const shown = hasAnswer(query) ? query.currentData : null;
  const edit = (
    <Button title={t('me.editProfile')} onPress={() => navigation.navigate('EditProfile')} />
  );

  return (
    <Screen
      ground="card"
      title={t(isSelf ? 'members.ownProfile' : 'members.profile')}
      actions={shown && !isSelf && <SafetyButtons member={shown} onBlocked={navigation.goBack} />}
      footer={shown && (isSelf ? edit : isFetched && <RelationButtons member={shown} />)}
    >
      <QueryView query={query}>
        {(member) => (
          <ScrollView keyboardShouldPersistTaps="handled">
            <PhotoCarousel afterList member={member} />
            <Stack padding="lg">
              <MemberDetails member={{ distanceKm: distanceInNearby, ...member }}>
                <Tag
                  large
                  icon="flame-outline"
                  label={t('members.popularity', { score: formatNumber(member.popularity) })}
                />
                {!member.verified && <Tag large label={t('verification.unverified')} />}
                {member.followsMe && <Tag large tone="primary" label={t('relation.followsMe')} />}
              </MemberDetails>
              {member.gender !== profile.gender && <AskMatchmakerButton member={member} />}
            </Stack>
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
