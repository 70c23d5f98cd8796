import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mayCancel } from '#rules/event.js';
import { now } from '../../services/backend';
import { confirm, toast } from '../../services/dialogs';
import { describeFailure } from '../../services/wording';
import { useCancelRegistrationMutation } from '../../store/events';
import Button from '../layout/button';
import Notice from '../layout/notice';

export default function CancelButton({ event, registration }) {
  const { t } = useTranslation();
  const [cancel, { isLoading }] = useCancelRegistrationMutation();
  const [failure, setFailure] = useState(null);

  async function press() {
    if (!mayCancel(event, now())) return setFailure({ code: 'tooLateToCancel' });
    const isSure = await confirm({
      title: t('events.cancelTitle'),
      body: t('events.cancelText', { title: event.title }),
      confirmLabel: t('events.giveUpSeat'),
      cancelLabel: t('events.keepSeat'),
      danger: true,
    });
    if (!isSure) return;
    const { error } = await cancel(registration.id);
    setFailure(error);
    if (!error) toast(t('events.seatFreed'));
  }

  return (
    <>
      {failure && <Notice tone="danger" text={describeFailure(failure)} />}
      <Button
        variant="quietDanger"
        title={t('events.cancel')}
        loading={isLoading}
        onPress={press}
      />
    </>
  );
}
