import { useTranslation } from 'react-i18next';
import { CAPACITY_OF, seatsLeft } from '#rules/event.js';
import { taiwanDate } from '#rules/time.js';
import { GENDERS } from '#rules/vocabulary.js';
import { formatDayTime, formatNumber, formatTime } from '../../services/format';
import Facts from '../layout/facts';
import LineIcon from '../layout/lineIcon';
import Row from '../layout/row';
import Stack from '../layout/stack';
import Tag from '../layout/tag';
import Text from '../layout/text';

function Fact({ icon, mono, details, children }) {
  return (
    <Row align="flex-start">
      <LineIcon name={icon} size={18} color="primary" />
      <Stack grow gap="none">
        <Text variant="small" color="body" mono={mono}>
          {children}
        </Text>
        {details && <Facts variant="small" color="body" facts={details} />}
      </Stack>
    </Row>
  );
}

/** When, where, the fee and the seats. `children` are more tags. */
export default function EventFacts({ event, withoutSeats, children }) {
  const { t } = useTranslation();
  const { startAt, endAt, feeTwd } = event;
  const formatEnd = taiwanDate(startAt) === taiwanDate(endAt) ? formatTime : formatDayTime;
  const quotaOf = (gender) =>
    t(`events.quota.${gender}`, {
      left: seatsLeft(event, gender),
      capacity: event[CAPACITY_OF[gender]],
    });
  return (
    <Stack gap="sm">
      <Row wrap gap="xs">
        {children}
        {Boolean(event.theme) && <Tag label={event.theme} tone="primary" />}
        <Tag label={t(event.indoor ? 'events.indoor' : 'events.outdoor')} />
        {event.verifiedOnly && <Tag icon="shield-checkmark" label={t('events.verifiedOnly')} />}
      </Row>
      <Fact icon="calendar-outline">{`${formatDayTime(startAt)} – ${formatEnd(endAt)}`}</Fact>
      <Fact icon="location-outline">{event.venue}</Fact>
      <Fact icon="cash-outline" mono={feeTwd > 0}>
        {feeTwd > 0 ? `NT$${formatNumber(feeTwd)}` : t('events.free')}
      </Fact>
      {!withoutSeats && (
        <Fact icon="people-outline" details={GENDERS.map(quotaOf)}>
          {t('events.seatsLeft', { count: event.seatsLeft })}
        </Fact>
      )}
    </Stack>
  );
}
