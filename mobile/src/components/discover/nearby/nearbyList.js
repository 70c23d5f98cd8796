import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RADII_KM } from '#rules/position.js';
import { itemsOf } from '../../../store/api';
import { useMe } from '../../../store/me';
import { useNearbyMembersInfiniteQuery } from '../../../store/members';
import ChipGroup from '../../layout/chipGroup';
import PagedList from '../../layout/pagedList';
import Stack from '../../layout/stack';
import ChatButton from '../../people/chatButton';
import MemberRow from '../../people/memberRow';
import SettingSwitch from '../../people/settingSwitch';

// People move between one page and the next, so someone can be on both.
const onceEach = (members) => [...new Map(members.map((member) => [member.id, member])).values()];

export default function NearbyList({ position }) {
  const { t } = useTranslation();
  const [radiusKm, setRadius] = useState(10);
  const { showNearby } = useMe().profile;
  const query = useNearbyMembersInfiniteQuery({ ...position, radiusKm, showNearby });
  const wider = RADII_KM.find((km) => km > radiusKm);

  return (
    <PagedList
      query={query}
      data={onceEach(itemsOf(query))}
      header={
        <Stack gap="none" padding="lg">
          <ChipGroup
            label={t('nearby.radius')}
            choices={RADII_KM.map((km) => ({ value: km, label: t('nearby.km', { km }) }))}
            value={radiusKm}
            onChange={setRadius}
          />
          <SettingSwitch name="showNearby" />
        </Stack>
      }
      empty={{
        icon: 'location-outline',
        title: t('nearby.nobody', { km: radiusKm }),
        text: t('nearby.nobodyText'),
        action: wider && {
          title: t('nearby.widen', { km: wider }),
          onPress: () => setRadius(wider),
        },
      }}
      renderItem={(member) => (
        <MemberRow
          member={member}
          detail={t('people.distance', { km: member.distanceKm })}
          action={<ChatButton member={member} compact variant="secondary" />}
        />
      )}
    />
  );
}
