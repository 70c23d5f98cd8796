import { BOOKED_STATES } from '#rules/introduction.js';
import { shareRoom, shareTime } from '#rules/introductionSlots.js';
import { DAY, earlier, later, taiwanDate, taiwanTime } from '#rules/time.js';
import { violates } from '../../database/failures.js';
import { conflict } from '../../errors.js';
import { bookedMeetings } from '../../models/introductions/introductions.js';
import { findProfile } from '../../models/profiles.js';

const clock = (instant) => `${taiwanDate(instant)} ${taiwanTime(instant)}`;

function describe({ id, centreId, room, at }, until) {
  const [from, to] = [at, until].map(taiwanTime);
  return { introductionId: id, centreId, room, at, from, until: to };
}

function roomClash(wanted, booked) {
  const other = booked.find((meeting) => shareRoom(meeting, wanted));
  return conflict(
    'roomClash',
    `Room ${other.room} is taken from ${clock(other.at)} until ${taiwanTime(other.roomFreeAt)}.`,
    describe(other, other.roomFreeAt),
  );
}

async function memberClash(ctx, wanted, booked) {
  const sharedMember = (meeting) =>
    [wanted.memberId, wanted.partnerId].find((id) =>
      [meeting.memberId, meeting.partnerId].includes(id),
    );
  const other = booked.find((meeting) => sharedMember(meeting) && shareTime(meeting, wanted));
  const { userId: memberId, nickname } = await findProfile(ctx, sharedMember(other));
  return conflict(
    'memberClash',
    `${nickname} has another meeting at ${clock(other.at)}, in ${other.centreId} room ${other.room}.`,
    { ...describe(other, other.endsAt), memberId, nickname },
  );
}

const bookingOf = ({ state, centreId, room, at, minutes }) =>
  BOOKED_STATES.includes(state) && [centreId, room, at.getTime(), minutes].join();

/** Only a change that books a new place or time can. */
export const mayClash = (before, after) => ![false, bookingOf(before)].includes(bookingOf(after));

/** Lets the database judge `write`, in a savepoint, and turns its refusal into one that names the clash. */
export async function namingClashes(ctx, wanted, write) {
  try {
    await ctx.db.transaction((db) => write({ ...ctx, db }));
  } catch (error) {
    const isRoom = violates(error, 'introductions_one_a_room');
    if (!isRoom && !violates(error, 'introduction_sides_one_place')) throw error;
    const booked = await bookedMeetings(ctx, {
      centreId: wanted.centreId,
      memberIds: [wanted.memberId, wanted.partnerId],
      from: earlier(wanted.at, DAY),
      until: later(wanted.at, DAY),
      exceptId: wanted.id,
    });
    throw isRoom ? roomClash(wanted, booked) : await memberClash(ctx, wanted, booked);
  }
}
