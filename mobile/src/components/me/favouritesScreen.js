import { useTranslation } from 'react-i18next';
import Screen from '../layout/screen';
import ChatButton from '../people/chatButton';
import MemberRow from '../people/memberRow';
import OwnList from './ownList';

export default function FavouritesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('me.favourites.title')}>
      <OwnList
        list="favourites"
        icon="heart-outline"
        renderItem={({ member }) => (
          <MemberRow
            member={member}
            action={<ChatButton compact variant="secondary" member={member} />}
          />
        )}
      />
    </Screen>
  );
}
