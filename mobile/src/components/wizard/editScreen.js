import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from '../../services/dialogs';
import { useLeaveGuard } from '../layout/hooks/useLeaveGuard';
import Screen from '../layout/screen';
import SubmitButton from '../layout/submitButton';

export default function EditScreen({ title, form, save, disabled, pinned, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useLeaveGuard(form);

  async function saveAndLeave(values) {
    await save(values).unwrap();
    toast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      scroll
      title={title}
      pinned={pinned}
      footer={
        <SubmitButton
          form={form}
          title={t('common.save')}
          disabled={disabled}
          onSave={saveAndLeave}
        />
      }
    >
      {children}
    </Screen>
  );
}
