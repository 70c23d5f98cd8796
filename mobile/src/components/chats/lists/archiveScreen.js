import { useTranslation } from 'react-i18next';
import Screen from '../../layout/screen';
import ConversationList from './conversationList';

export default function ArchiveScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('chat.box.archived')} ground="card">
      <ConversationList box="archived" />
    </Screen>
  );
}
