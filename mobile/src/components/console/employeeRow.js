import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../services/dialogs';
import { chooseLanguage, LANGUAGES, otherLanguage } from '../../services/language';
import { signOut } from '../../store/me';
import Icon from '../layout/icon';
import ListRow from '../layout/listRow';
import { OpenPasswordSheet } from './ownPassword';

/** Who is signed in; opens their language, password and Sign out. */
export default function EmployeeRow({ user }) {
  const { t } = useTranslation();
  const openPasswordSheet = useContext(OpenPasswordSheet);
  const actions = [
    {
      icon: 'language',
      label: LANGUAGES[otherLanguage()],
      onPress: () => chooseLanguage(otherLanguage()),
    },
    { icon: 'key-outline', label: t('settings.changePassword'), onPress: openPasswordSheet },
    { icon: 'log-out-outline', label: t('common.signOut'), onPress: signOut },
  ];
  return (
    <ListRow
      icon="person-circle-outline"
      title={user.staffName ?? user.login}
      subtitle={user.vendorName ?? t(`role.${user.role}`)}
      trailing={<Icon name="ellipsis-horizontal" />}
      onPress={() => showMenu({ title: user.login, actions })}
    />
  );
}
