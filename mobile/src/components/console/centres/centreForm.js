import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ADDRESS_LENGTH, centreSchema } from '#rules/centre.js';
import { confirm, toast } from '../../../services/dialogs';
import { useSaveCentreMutation } from '../../../store/console/records';
import Card from '../../layout/card';
import FormInput from '../../layout/formInput';
import { useLeaveGuard } from '../../layout/hooks/useLeaveGuard';
import { useSchemaForm } from '../../layout/hooks/useSchemaForm';
import Screen from '../../layout/screen';
import SubmitButton from '../../layout/submitButton';
import ClosedDatesField from './closedDatesField';
import HoursField from './hoursField';

const valuesOf = (centre) => ({
  ...centre,
  rooms: centre.rooms.join(', '),
  slotCapacity: String(centre.slotCapacity),
});

export default function CentreForm({ centre, onDirty }) {
  const { t } = useTranslation();
  const [saveCentre] = useSaveCentreMutation();
  const form = useSchemaForm(centreSchema, valuesOf(centre));
  useLeaveGuard(form);
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;
  useEffect(() => onDirty(isDirty), [onDirty, isDirty]);
  // A colleague's change shows at once, except in the fields being edited here.
  useEffect(() => form.reset(valuesOf(centre), { keepDirtyValues: true }), [form, centre]);

  const mayCancelVisits = ({ count }) =>
    confirm({
      title: t('centreForm.affectedTitle', { count }),
      body: t('centreForm.affectedText'),
      confirmLabel: t('centreForm.affectedYes'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    });

  async function save(values) {
    const send = (cancelVisits) => saveCentre({ id: centre.id, ...values, cancelVisits }).unwrap();
    const saved = await send(false).catch(async (failure) => {
      if (failure.code === 'visitsAffected' && (await mayCancelVisits(failure.details)))
        return send(true);
      throw failure;
    });
    form.reset(valuesOf(saved));
    toast(t('common.saved'));
  }

  const input = (name, props) => (
    <FormInput form={form} name={name} label={t(`centreForm.${name}`)} {...props} />
  );
  return (
    <Screen
      scroll
      title={t(`centre.${centre.id}`)}
      footer={<SubmitButton form={form} onSave={save} title={t('common.save')} />}
    >
      <Card>
        {input('phone', { inputMode: 'tel' })}
        {input('address', { max: ADDRESS_LENGTH.max })}
        {input('slotCapacity', { inputMode: 'numeric', hint: t('centreForm.capacityHint') })}
        {input('rooms', { hint: t('centreForm.roomsHint') })}
      </Card>
      <Card>{input('hours', { as: HoursField, hint: t('centreForm.hoursHint') })}</Card>
      <Card>{input('closedDates', { as: ClosedDatesField })}</Card>
    </Screen>
  );
}
