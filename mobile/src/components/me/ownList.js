import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOwnListInfiniteQuery } from '../../store/members';
import PagedList from '../layout/pagedList';

/** One of the member's lists of others. `renderItem` gets { member, at, following }. */
export default function OwnList({ list, icon, renderItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useOwnListInfiniteQuery(list)}
      keyOf={({ member }) => member.id}
      empty={{
        icon,
        title: t(`me.${list}.empty`),
        text: t(`me.${list}.emptyText`),
        action: { title: t('me.browse'), onPress: () => navigation.navigate('Members') },
      }}
      renderItem={renderItem}
    />
  );
}
