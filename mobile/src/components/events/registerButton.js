import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { mayCancel } from '#rules/event.js';
import { now } from '../../services/backend';
import { confirm, toast } from '../../services/dialogs';
import { describeFailure } from '../../services/wording';
import { useRegisterForEventMutation } from '../../store/events';
import Button from '../layout/button';
import Notice from '../layout/notice';
import { useObstacle } from './hooks/useObstacle';

export default function RegisterButton({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const obstacle = useObstacle(event);
  const [register, { isLoading, error }] = useRegisterForEventMutation();

  const acceptsNoCancelling = () =>
    confirm({
      title: t('events.lateTitle'),
      body: t('events.lateText'),
      confirmLabel: t('events.registerAnyway'),
    });

  async function press() {
    if (!mayCancel(event, now()) && !(await acceptsNoCancelling())) return;
    if ((await register(event.id)).data) toast(t('events.registered'));
  }

  return (
    <>
      {error && <Notice tone="danger" text={describeFailure(error)} />}
      <Button
        title={t(obstacle ? `events.obstacle.${obstacle}` : 'events.register')}
        disabled={Boolean(obstacle)}
        loading={isLoading}
        onPress={press}
      />
      {obstacle === 'eventVerifiedOnly' && (
        <Button
          variant="secondary"
          title={t('events.getVerified')}
          onPress={() => navigation.navigate('Centres')}
        />
      )}
    </>
  );
}
