import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast, toastFailure } from '../../services/dialogs';
import { useSetAskedAboutMutation } from '../../store/introductions';
import Button from '../layout/button';
import { useOwnMatchRequest } from './hooks/useOwnMatchRequest';

/** Shows only when both are verified. */
export default function AskMatchmakerButton({ member, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isVerified, request } = useOwnMatchRequest();
  const [setAskedAbout, { isLoading }] = useSetAskedAboutMutation();
  if (!isVerified || !member.verified) return null;

  const isAsked = request?.state !== 'closed' && request?.asked.some(({ id }) => id === member.id);
  const openRequest = () => navigation.navigate('Introductions');

  async function ask() {
    const { error } = await setAskedAbout({ id: member.id, on: true });
    if (error) return toastFailure(error);
    toast(t('suggestions.askedAbout', { nickname: member.nickname }), {
      actionLabel: t('suggestions.view'),
      onPress: openRequest,
    });
  }

  return (
    <Button
      compact
      variant="quiet"
      icon={isAsked ? 'checkmark-circle' : 'people-outline'}
      title={t(isAsked ? 'suggestions.asked' : 'suggestions.ask')}
      loading={isLoading}
      onPress={isAsked ? openRequest : ask}
      {...button}
    />
  );
}
