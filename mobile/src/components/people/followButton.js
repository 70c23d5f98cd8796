import { useTranslation } from 'react-i18next';
import { confirm, toastFailure } from '../../services/dialogs';
import { useSetFollowMutation } from '../../store/relations';
import Button from '../layout/button';

// "Follow back" has none, or it would wrap beside Chat.
const ICONS = { follow: 'add', following: 'checkmark', friends: 'people' };

/** `member` has `following` and `followsMe`. */
export default function FollowButton({
  member: { id, nickname, following, followsMe },
  ...button
}) {
  const { t } = useTranslation();
  const [setFollow, { isLoading }] = useSetFollowMutation();
  const [unfollowed, followed] = followsMe ? ['followBack', 'friends'] : ['follow', 'following'];
  const state = following ? followed : unfollowed;

  async function toggle() {
    const question = {
      title: t('relation.unfollowTitle', { nickname }),
      body: t('relation.unfollowText'),
      confirmLabel: t('relation.unfollow'),
    };
    if (state === 'friends' && !(await confirm(question))) return;
    await setFollow({ id, on: !following }).unwrap().catch(toastFailure);
  }

  return (
    <Button
      variant="secondary"
      icon={ICONS[state]}
      title={t(`relation.${state}`)}
      loading={isLoading}
      onPress={toggle}
      {...button}
    />
  );
}
