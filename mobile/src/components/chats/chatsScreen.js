import { useTranslation } from 'react-i18next';
import Screen from '../layout/screen';

export default function ChatsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.chats')} />;
}
