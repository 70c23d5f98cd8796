import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { useSignal } from '../../layout/hooks/useSignal';
import Row from '../../layout/row';
import Tag from '../../layout/tag';
import Portrait from '../../people/portrait';

export default function TypingBubble({ thread, member }) {
  const { t } = useTranslation();
  if (!useSignal(thread.typing)) return null;
  return (
    <Row role="status" style={styles.row}>
      <Portrait member={member} size={32} />
      <Tag large tone="primary" icon="ellipsis-horizontal" label={t('chat.typing')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingTop: space.sm },
});
