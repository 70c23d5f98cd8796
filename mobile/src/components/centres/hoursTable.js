import { useTranslation } from 'react-i18next';
import { lastBookableDate } from '#rules/booking.js';
import { taiwanDate, WEEK } from '#rules/time.js';
import { now } from '../../services/backend';
import { formatDay } from '../../services/format';
import { space } from '../../theme';
import Row from '../layout/row';
import Stack from '../layout/stack';
import Text from '../layout/text';

/** Neighbouring days with the same hours share a row. */
function rowsOf(hours) {
  const rows = [];
  for (const weekday of WEEK) {
    const day = hours.find((each) => each.weekday === weekday);
    const times = day ? `${day.open}–${day.close}` : '';
    if (rows.at(-1)?.times === times) rows.at(-1).last = weekday;
    else rows.push({ first: weekday, last: weekday, times });
  }
  return rows;
}

export default function HoursTable({ centre }) {
  const { t } = useTranslation();
  const closures = centre.closedDates.filter(
    (date) => date >= taiwanDate(now()) && date <= lastBookableDate(now()),
  );
  return (
    <Stack gap="xs">
      {rowsOf(centre.hours).map(({ first, last, times }) => (
        <Row key={first} wrap spread gap="none" style={{ columnGap: space.sm }}>
          <Text variant="small" color="body">
            {[...new Set([first, last])].map((weekday) => t(`weekday.${weekday}`)).join('–')}
          </Text>
          <Text variant="small" mono={Boolean(times)} color={times ? 'strong' : 'muted'}>
            {times || t('centres.closed')}
          </Text>
        </Row>
      ))}
      {closures.length > 0 && (
        <Text variant="small" color="waiting">
          {t('centres.alsoClosed', { dates: closures.map(formatDay).join(t('centres.comma')) })}
        </Text>
      )}
    </Stack>
  );
}
