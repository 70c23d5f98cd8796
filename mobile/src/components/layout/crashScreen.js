import { useTranslation } from 'react-i18next';
import EmptyState from './emptyState';
import Splash from './splash';

export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Splash>
      <EmptyState
        icon="bandage-outline"
        title={t('common.crashTitle')}
        text={t('common.crashText')}
        action={{ title: t('common.retry'), onPress: () => resetErrorBoundary() }}
      />
    </Splash>
  );
}
