import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../../services/format';
import Card from '../../../layout/card';
import Field from '../../../layout/field';
import Notice from '../../../layout/notice';
import Text from '../../../layout/text';
import AvailabilityGrid from '../../../people/availabilityGrid';

export default function RequestCard({ request }) {
  const { t } = useTranslation();
  return (
    <Card title={t('matchmaking.request.title', { date: formatDate(request.createdAt) })}>
      {request.closedAt && (
        <Notice
          tone="neutral"
          icon="archive"
          text={t('matchmaking.request.closed', {
            date: formatDate(request.closedAt),
            reason: t(`closingReason.${request.closedReason}`),
          })}
        />
      )}
      {Boolean(request.notes) && (
        <Field label={t('matchmaking.request.notes')}>
          <Text variant="small" selectable>
            {request.notes}
          </Text>
        </Field>
      )}
      <AvailabilityGrid
        label={t('matchmaking.request.availability')}
        value={request.availability}
      />
    </Card>
  );
}
