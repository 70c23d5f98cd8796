import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../services/wording';
import EmptyState from './emptyState';

export default function Failure({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error.status === 0 ? 'cloud-offline-outline' : 'alert-circle-outline'}
      text={describeFailure(error)}
      action={error.status !== 404 && { title: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
