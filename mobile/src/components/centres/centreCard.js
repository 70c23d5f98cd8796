import { useTranslation } from 'react-i18next';
import { dial } from '../../services/telephone';
import Button from '../layout/button';
import Card from '../layout/card';
import Row from '../layout/row';
import Text from '../layout/text';
import HoursTable from './hoursTable';

export default function CentreCard({ centre, onBook }) {
  const { t } = useTranslation();
  const { id, city, address, phone } = centre;
  const name = t(`centre.${id}`);
  return (
    <Card title={name}>
      <Text variant="small" color="body" selectable>
        {address || t(`city.${city}`)}
      </Text>
      <HoursTable centre={centre} />
      <Row wrap>
        {Boolean(phone) && (
          <Button
            compact
            variant="secondary"
            icon="call-outline"
            title={phone}
            label={t('centres.call', { centre: name, phone })}
            onPress={() => dial(phone)}
          />
        )}
        {onBook && (
          <Button
            compact
            fill
            title={t('centres.book')}
            label={t('centres.bookAt', { centre: name })}
            onPress={onBook}
          />
        )}
      </Row>
    </Card>
  );
}
