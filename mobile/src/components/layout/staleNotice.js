import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../services/wording';
import Button from './button';
import Row from './row';
import Text from './text';

/** Says that what is shown could not be brought up to date. Being offline has its own banner. */
export default function StaleNotice({ query: { isError, error, refetch } }) {
  const { t } = useTranslation();
  if (!isError || error.code === 'offline') return null;
  return (
    <Row spread padding="md" role="alert">
      <Text variant="small" color="danger">
        {describeFailure(error)}
      </Text>
      <Button compact variant="secondary" title={t('common.retry')} onPress={() => refetch()} />
    </Row>
  );
}

/** A cached answer is not shown once the server has said that it is gone or forbidden. */
export const hasAnswer = ({ currentData, error }) =>
  currentData !== undefined && ![403, 404].includes(error?.status);
