import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../services/dialogs';
import { chooseLanguage, LANGUAGES, otherLanguage } from '../../services/language';
import IconButton from '../layout/iconButton';
import { askToSignOut } from '../people/askToSignOut';
import DeleteAccountSheet from '../people/deleteAccountSheet';

/** What a newcomer needs of Settings, which opens only after the wizard. */
export default function AccountMenu() {
  const { t } = useTranslation();
  const [isDeleting, setDeleting] = useState(false);
  const navigation = useNavigation();
  const language = otherLanguage();
  const actions = [
    { icon: 'language', label: LANGUAGES[language], onPress: () => chooseLanguage(language) },
    {
      icon: 'headset-outline',
      label: t('support.title'),
      onPress: () => navigation.navigate('Support'),
    },
    { icon: 'log-out-outline', label: t('common.signOut'), onPress: askToSignOut },
    {
      icon: 'trash-outline',
      label: t('settings.deleteAccount'),
      danger: true,
      onPress: () => setDeleting(true),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => showMenu({ title: t('settings.account'), actions })}
      />
      {isDeleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </>
  );
}
