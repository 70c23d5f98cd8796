import { useTranslation } from 'react-i18next';
import { toast, toastFailure } from '../../services/dialogs';
import { useSetFavouriteMutation } from '../../store/relations';
import IconButton from '../layout/iconButton';
import Row from '../layout/row';
import ChatButton from './chatButton';
import FollowButton from './followButton';

/** Favourite, Follow and Chat. `member` has `favourite`, `following` and `followsMe`. */
export default function RelationButtons({ member }) {
  const { t } = useTranslation();
  const [setFavourite, { isLoading }] = useSetFavouriteMutation();
  const { id, favourite } = member;

  async function toggleFavourite() {
    const { error } = await setFavourite({ id, on: !favourite });
    if (error) toastFailure(error);
    else if (!favourite) toast(t('relation.favourited'));
  }

  return (
    <Row>
      <IconButton
        icon={favourite ? 'heart' : 'heart-outline'}
        label={t(favourite ? 'relation.unfavourite' : 'relation.favourite')}
        color="accent"
        size={28}
        disabled={isLoading}
        onPress={toggleFavourite}
      />
      <FollowButton member={member} fill compact style={{ flexShrink: 1 }} />
      <ChatButton member={member} fill compact />
    </Row>
  );
}
