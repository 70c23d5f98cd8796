import { useTranslation } from 'react-i18next';
import Screen from '../layout/screen';

export default function HomeScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.home')} />;
}
