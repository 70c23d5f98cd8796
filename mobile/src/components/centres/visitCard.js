import { useTranslation } from 'react-i18next';
import { isOverdue } from '#rules/booking.js';
import { now } from '../../services/backend';
import { confirm, toast, toastFailure } from '../../services/dialogs';
import { formatDayTime } from '../../services/format';
import { useCancelVisitMutation } from '../../store/centres';
import Button from '../layout/button';
import Card from '../layout/card';
import Stack from '../layout/stack';
import Text from '../layout/text';
import BookingTag from '../people/bookingTag';

export default function VisitCard({ booking }) {
  const { t } = useTranslation();
  const [cancelVisit, { isLoading }] = useCancelVisitMutation();

  async function cancel() {
    const isSure = await confirm({
      title: t('centres.cancelTitle'),
      body: t('centres.cancelText'),
      confirmLabel: t('centres.cancelYes'),
      cancelLabel: t('centres.keep'),
      danger: true,
    });
    if (isSure)
      await cancelVisit(booking.id)
        .unwrap()
        .then(() => toast(t('centres.cancelled')), toastFailure);
  }

  return (
    <Card title={t('centres.yourVisit')} action={<BookingTag booking={booking} />}>
      <Stack gap="xs">
        <Text bold>{formatDayTime(booking.slotStart)}</Text>
        <Text color="body">{t(`centre.${booking.centreId}`)}</Text>
        <Text variant="small" color="muted">
          {t(`centres.next.${isOverdue(booking, now()) ? 'overdue' : booking.state}`)}
        </Text>
      </Stack>
      <Button
        variant="quietDanger"
        title={t('centres.cancel')}
        loading={isLoading}
        onPress={cancel}
      />
    </Card>
  );
}
