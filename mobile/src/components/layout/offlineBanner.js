import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { offline } from '../../services/connectivity';
import { colors } from '../../theme';
import { useSignal } from './hooks/useSignal';
import Icon from './icon';
import Row from './row';
import Text from './text';

export default function OfflineBanner() {
  const { t } = useTranslation();
  if (!useSignal(offline)) return null;
  return (
    <Row padding="sm" role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="waiting" />
      <Text variant="small" color="waiting">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', backgroundColor: colors.waitingTint },
});
