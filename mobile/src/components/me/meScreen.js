import { useTranslation } from 'react-i18next';
import Screen from '../layout/screen';

export default function MeScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.me')} />;
}
