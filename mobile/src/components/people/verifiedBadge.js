import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../layout/icon';

export default function VerifiedBadge({ size = 16 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('people.verified')}>
      <Icon name="shield-checkmark" size={size} color="primary" />
    </View>
  );
}
