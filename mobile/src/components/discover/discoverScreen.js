import { useTranslation } from 'react-i18next';
import Screen from '../layout/screen';

export default function DiscoverScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.discover')} />;
}
