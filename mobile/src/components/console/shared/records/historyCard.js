import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isActive } from '#rules/booking.js';
import Button from '../../../layout/button';
import Card from '../../../layout/card';
import Text from '../../../layout/text';
import AuditRow from './auditRow';
import VisitRow from './visitRow';

export default function HistoryCard({ record: { id, history, bookings } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const past = bookings.filter((booking) => !isActive(booking));
  const openLog = (
    <Button
      compact
      variant="quiet"
      title={t('records.fullLog')}
      onPress={() => navigation.push('ConsoleAudit', { memberId: id })}
    />
  );
  return (
    <>
      {past.length > 0 && (
        <Card title={t('centres.pastVisits')}>
          {past.map((booking) => (
            <VisitRow key={booking.id} booking={booking} />
          ))}
        </Card>
      )}
      <Card title={t('records.history')} action={openLog} gap="none">
        {history.length === 0 && (
          <Text variant="small" color="muted">
            {t('records.noHistory')}
          </Text>
        )}
        {history.map((entry) => (
          <AuditRow key={entry.id} entry={entry} flush />
        ))}
      </Card>
    </>
  );
}
