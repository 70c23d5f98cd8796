import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../services/wording';
import Button from './button';
import EmptyState from './emptyState';
import Row from './row';
import Text from './text';

/** `compact` is one line, for a part of a screen. */
export default function Failure({ error, onRetry, compact }) {
  const { t } = useTranslation();
  const text = describeFailure(error);
  const retry = error.status !== 404 && { title: t('common.retry'), onPress: () => onRetry() };
  if (compact)
    return (
      <Row spread>
        <Text variant="small" color="danger">
          {text}
        </Text>
        {retry && <Button compact variant="secondary" {...retry} />}
      </Row>
    );
  const icon = error.status === 0 ? 'cloud-offline-outline' : 'alert-circle-outline';
  return <EmptyState icon={icon} text={text} action={retry} />;
}
