import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../layout/button';
import Row from '../../layout/row';
import Text from '../../layout/text';
import { useChat } from '../hooks/useChat';
import { whyNotSent } from '../utils/words';

export default function NotSent({ entry: { clientId, failure } }) {
  const { t } = useTranslation();
  const { outbox } = useChat();
  return (
    <View style={styles.notSent}>
      <Text role="alert" variant="caption" color="body" style={styles.reason}>
        {whyNotSent(failure)}
      </Text>
      <Row wrap gap="none" style={styles.actions}>
        <Button
          compact
          variant="quiet"
          title={t('common.remove')}
          onPress={() => outbox.remove(clientId)}
        />
        <Button
          compact
          variant="quietDanger"
          icon="refresh"
          title={t('chat.failedRetry')}
          onPress={() => outbox.retry(clientId)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  notSent: { alignItems: 'flex-end', maxWidth: '85%', paddingTop: 2 },
  actions: { maxWidth: '100%', justifyContent: 'flex-end' },
  reason: { textAlign: 'right' },
});
