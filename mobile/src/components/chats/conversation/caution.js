import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dial } from '../../../services/telephone';
import { space } from '../../../theme';
import Button from '../../layout/button';
import Notice from '../../layout/notice';
import Row from '../../layout/row';

const ANTI_FRAUD_LINE = '165';

/** Under a message that reads like a scam. Only its recipient sees this. */
export default function Caution({ kind, onReport }) {
  const { t } = useTranslation();
  return (
    <View style={styles.caution}>
      <Notice
        tone="waiting"
        icon="shield-half"
        title={t(`chat.caution.${kind}.title`)}
        text={t('chat.caution.text', { advice: t(`chat.caution.${kind}.advice`) })}
      >
        <Row wrap gap="none" style={styles.actions}>
          <Button
            compact
            variant="quiet"
            icon="call"
            title={t('chat.caution.call')}
            onPress={() => dial(ANTI_FRAUD_LINE)}
          />
          <Button compact variant="quiet" title={t('people.report')} onPress={onReport} />
        </Row>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  caution: { alignSelf: 'stretch', marginVertical: space.xs },
  actions: { marginLeft: -space.md, marginBottom: -space.sm },
});
