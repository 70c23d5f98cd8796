import { useTranslation } from 'react-i18next';
import { toastFailure } from '../../services/dialogs';
import { useMe, useSaveSettingsMutation } from '../../store/me';
import SwitchRow from '../layout/switchRow';

export default function SettingSwitch({ name }) {
  const { t } = useTranslation();
  const { profile } = useMe();
  const [save, { isLoading, originalArgs }] = useSaveSettingsMutation();
  return (
    <SwitchRow
      label={t(`settings.${name}.label`)}
      hint={t(`settings.${name}.hint`)}
      value={(isLoading ? originalArgs : profile)[name]}
      onChange={(value) =>
        save({ [name]: value })
          .unwrap()
          .catch(toastFailure)
      }
    />
  );
}
