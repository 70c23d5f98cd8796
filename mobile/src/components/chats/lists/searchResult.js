import { useTranslation } from 'react-i18next';
import { formatRecent } from '../../../services/format';
import ListRow from '../../layout/listRow';
import Row from '../../layout/row';
import Text from '../../layout/text';
import Portrait from '../../people/portrait';
import { useChat } from '../hooks/useChat';
import { excerptOf } from '../utils/excerpt';
import { nameOf } from '../utils/words';

export default function SearchResult({ message, member, q, onPress }) {
  const { t } = useTranslation();
  const isMine = message.senderId === useChat().accountId;
  const { before, match, after } = excerptOf(message.text, q);
  return (
    <ListRow leading={<Portrait member={member} size={44} />} onPress={onPress}>
      <Row spread>
        <Text bold numberOfLines={1}>
          {nameOf(member)}
        </Text>
        <Text variant="caption" color="muted">
          {formatRecent(message.sentAt)}
        </Text>
      </Row>
      <Text variant="small" color="body" numberOfLines={2}>
        {isMine ? t('chat.youSaid', { text: before }) : before}
        <Text variant="small" color="primaryStrong" bold>
          {match}
        </Text>
        {after}
      </Text>
    </ListRow>
  );
}
