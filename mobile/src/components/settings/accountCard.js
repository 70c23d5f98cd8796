import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, toast, toastFailure } from '../../services/dialogs';
import { saveFile } from '../../services/saveFile';
import { fetchMyData, signOutOtherDevices } from '../../store/account';
import { useMe } from '../../store/me';
import Card from '../layout/card';
import ListRow from '../layout/listRow';
import Text from '../layout/text';
import { askToSignOut } from '../people/askToSignOut';
import DeleteAccountSheet from '../people/deleteAccountSheet';
import PasswordSheet from '../people/passwordSheet';

export default function AccountCard() {
  const { t } = useTranslation();
  const { user } = useMe();
  const [sheet, setSheet] = useState(null);

  async function download() {
    toast(t('settings.preparingData'));
    const text = JSON.stringify(await fetchMyData(), null, 2);
    await saveFile({ name: `${user.memberNo}.json`, mimeType: 'application/json', text });
  }

  async function signOutElsewhere() {
    if (
      !(await confirm({
        title: t('settings.signOutOthersTitle'),
        confirmLabel: t('common.signOut'),
      }))
    )
      return;
    await signOutOtherDevices();
    toast(t('settings.signedOutOthers'));
  }

  const row = (icon, title, action, danger) => (
    <ListRow
      flush
      icon={icon}
      title={t(title)}
      danger={danger}
      onPress={() => action()?.catch(toastFailure)}
    />
  );
  return (
    <Card title={t('settings.account')} gap="none">
      <Text variant="small" color="muted">
        {user.login}
      </Text>
      {row('key-outline', 'settings.changePassword', () => setSheet('password'))}
      {row('phone-portrait-outline', 'settings.signOutOthers', signOutElsewhere)}
      {row('download-outline', 'settings.downloadData', download)}
      {row('log-out-outline', 'common.signOut', askToSignOut)}
      {row('trash-outline', 'settings.deleteAccount', () => setSheet('delete'), true)}
      {sheet === 'password' && <PasswordSheet onClose={() => setSheet(null)} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={() => setSheet(null)} />}
    </Card>
  );
}
