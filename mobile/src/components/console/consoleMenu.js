import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { signOut, useMe } from '../../store/me';
import Button from '../layout/button';
import LanguageSwitch from '../layout/languageSwitch';
import ListRow from '../layout/listRow';
import Row from '../layout/row';
import Stack from '../layout/stack';
import Text from '../layout/text';
import PasswordSheet from '../people/passwordSheet';
import { sectionsFor } from './sectionsFor';

export default function ConsoleMenu({ current, onOpen }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const [isChangingPassword, setChangingPassword] = useState(false);
  return (
    <ScrollView>
      {sectionsFor(user).map(({ title, icon, screens }) => (
        <ListRow
          key={title}
          icon={icon}
          title={t(title)}
          selected={screens.some(({ name }) => name === current)}
          onPress={() => onOpen(screens[0].name)}
        />
      ))}
      <Stack gap="xs" padding="lg">
        <Text variant="small" bold>
          {user.staffName ?? user.login}
        </Text>
        <Text variant="caption" color="muted">
          {user.vendorName ?? t(`role.${user.role}`)}
        </Text>
        <Row wrap gap="none">
          <LanguageSwitch />
          <Button
            compact
            variant="quiet"
            title={t('settings.changePassword')}
            onPress={() => setChangingPassword(true)}
          />
          <Button compact variant="quiet" title={t('common.signOut')} onPress={signOut} />
        </Row>
      </Stack>
      {isChangingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </ScrollView>
  );
}
