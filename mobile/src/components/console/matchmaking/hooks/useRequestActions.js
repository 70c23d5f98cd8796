import { useTranslation } from 'react-i18next';
import { showMenu, toast, toastFailure } from '../../../../services/dialogs';
import {
  useChangeRequestMutation,
  useMatchmakersQuery,
} from '../../../../store/console/matchmaking';
import { useMe } from '../../../../store/me';

export function useRequestActions(request) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { data: matchmakers = [] } = useMatchmakersQuery();
  const [change, { isLoading }] = useChangeRequestMutation();
  const run = (action, data, done) =>
    change({ id: request.id, action, data })
      .unwrap()
      .then(() => toast(done), toastFailure);

  const others = matchmakers.filter(({ id }) => id !== request?.owner?.id);
  const handOver = () =>
    showMenu({
      title: t('matchmaking.request.handOverTo'),
      actions: others.map(({ id, name }) => ({
        icon: 'person-outline',
        label: id === user.id ? t('matchmaking.request.takeOver') : name,
        onPress: () =>
          run('hand-over', { ownerId: id }, t('matchmaking.request.handedOver', { name })),
      })),
    });

  return {
    isBusy: isLoading,
    claim: () => run('claim', undefined, t('matchmaking.request.claimed')),
    handOver: others.length > 0 && handOver,
  };
}
