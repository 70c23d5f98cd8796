import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { formatTime } from '../../../../services/format';
import { i18n } from '../../../../services/language';

export const nameOf = (member) => member?.nickname ?? i18n.t('records.unnamed.deleted');

export const namesOf = ({ sides: [one, other] }) =>
  i18n.t('matchmaking.pair', { one: nameOf(one.member), other: nameOf(other.member) });

export const timesOf = ({ at, endsAt }) => `${formatTime(at)}–${formatTime(endsAt)}`;

export const roomName = (room) => i18n.t('matchmaking.room', { room });

export const placeOf = ({ centreId, room }) =>
  `${i18n.t(`centre.${centreId}`)} · ${roomName(room)}`;

export function describeSpan(milliseconds) {
  const [unit, size] =
    milliseconds >= 2 * DAY
      ? ['days', DAY]
      : milliseconds >= HOUR
        ? ['hours', HOUR]
        : ['minutes', MINUTE];
  return i18n.t(`matchmaking.span.${unit}`, {
    count: Math.max(1, Math.floor(milliseconds / size)),
  });
}

const STANDINGS = {
  proposed: { tone: 'neutral', icon: 'hourglass-outline' },
  anotherTime: { tone: 'waiting', icon: 'time-outline' },
  displaced: { tone: 'danger', icon: 'warning-outline' },
  accepted: { tone: 'primary', icon: 'calendar-outline' },
  underWay: { tone: 'primary', icon: 'cafe-outline' },
  outcomeDue: { tone: 'waiting', icon: 'flag-outline' },
  held: { tone: 'success', icon: 'checkmark-circle' },
  mutual: { tone: 'success', icon: 'heart' },
  noShow: { tone: 'danger', icon: 'close-circle-outline' },
  declined: { tone: 'neutral', icon: 'close' },
  lapsed: { tone: 'neutral', icon: 'hourglass-outline' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

const isUnderWay = ({ endsAt, sides }, now) =>
  now < new Date(endsAt) && sides.every(({ arrivedAt }) => arrivedAt);

function standingCode(introduction, now) {
  const { state, at, endReason, mutualAt, displacedAt, moveAskedAt } = introduction;
  if (endReason) return endReason in STANDINGS ? endReason : 'cancelled';
  if (state === 'held') return mutualAt ? 'mutual' : 'held';
  if (displacedAt) return 'displaced';
  if (state === 'accepted' && new Date(at) <= now)
    return isUnderWay(introduction, now) ? 'underWay' : 'outcomeDue';
  return moveAskedAt ? 'anotherTime' : state;
}

/** Where an introduction stands for staff, as a Tag's props. */
export function standingOf(introduction, now) {
  const code = standingCode(introduction, now);
  return { ...STANDINGS[code], label: i18n.t(`matchmaking.standing.${code}`) };
}
