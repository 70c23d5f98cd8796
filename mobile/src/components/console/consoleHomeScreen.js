import { useTranslation } from 'react-i18next';
import { useIsWide } from '../layout/hooks/useIsWide';
import InboxButton from '../layout/inboxButton';
import Screen from '../layout/screen';
import ConsoleMenu from './consoleMenu';

export default function ConsoleHomeScreen({ navigation }) {
  const { t } = useTranslation();
  if (useIsWide()) return null;
  return (
    <Screen title={t('console.title')} actions={<InboxButton />}>
      <ConsoleMenu onOpen={(name) => navigation.navigate(name)} />
    </Screen>
  );
}
