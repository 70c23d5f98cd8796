import { startsOn } from '#rules/hours.js';
import { DAY, earlier, HOUR, later, MINUTE, shiftDate, taiwanDate } from '#rules/time.js';
import { audit } from '../../app/models/audit.js';
import { insertBooking } from '../../app/models/bookings.js';
import { listCentres, updateCentre } from '../../app/models/centres.js';
import { bookVisit, cancelOwnVisit } from '../../app/services/centres/bookings.js';
import { moveBooking } from '../../app/services/centres/desk.js';
import { rejectMember } from '../../app/services/centres/verification.js';
import { at } from '../cast.js';

// No subscriber's number begins with 0, and the streets are invented.
const CONTACTS = {
  taipei: { phone: '02-0000-0001', address: '台北市範例區相遇路 1 號 5 樓' },
  hsinchu: { phone: '03-000-0002', address: '新竹市範例區微風街 22 號 3 樓' },
  taichung: { phone: '04-0000-0003', address: '台中市範例區晴天大道 333 號 8 樓' },
  tainan: { phone: '06-000-0004', address: '台南市範例區月老巷 4 號' },
  kaohsiung: { phone: '07-000-0005', address: '高雄市範例區港灣路 55 號 12 樓' },
};

// At each centre: days from today, and how far the visit got.
const VISITS = [
  [-3, 'rejected'],
  [-2, 'noShow'],
  [0, 'confirmed'],
  [0, 'confirmed'],
  [0, 'requested'],
  [0, 'cancelled'],
  [2, 'requested'],
];

function openSlots(centre, date, step) {
  const starts = startsOn(centre, date);
  return starts.length > 0 ? starts : openSlots(centre, shiftDate(date, step), step);
}

async function playVisit(ctx, staff, { userId, centreId, slotStart, ending }) {
  const before = at(ctx, earlier(Math.min(slotStart, ctx.clock.now()), DAY / 2));
  const after = at(ctx, later(slotStart, 20 * MINUTE));
  const { id } = await bookVisit(before, userId, { centreId, slotStart });
  const endings = {
    confirmed: () => moveBooking(before, staff, id, { move: 'confirm' }),
    cancelled: () => cancelOwnVisit(before, userId, id),
    noShow: () => moveBooking(after, staff, id, { move: 'no-show', staffNote: '撥打兩次未接。' }),
    rejected: () =>
      rejectMember(after, staff, userId, { reason: '證件影本無法查驗，請攜帶正本再來一趟。' }),
  };
  await endings[ending]?.();
}

/** The cast is verified already, so the latest badges and the sample sign-ins' only lack their visit. */
async function addCompletedVisits(ctx, cast, centres) {
  const recent = cast.others.filter(({ verifiedAt }) => ctx.clock.now() - verifiedAt < 4 * DAY);
  for (const { id: userId, centreId, verifiedAt } of [cast.woman, cast.man, ...recent]) {
    const centre = centres.find(({ id }) => id === centreId);
    const starts = startsOn(centre, taiwanDate(verifiedAt));
    const slotStart = starts.findLast((start) => start <= verifiedAt);
    if (!slotStart) continue;
    const visit = { userId, centreId, slotStart, state: 'completed', outcome: 'verified' };
    await insertBooking(at(ctx, earlier(slotStart, HOUR)), visit);
    const seen = { memberId: userId, centreId, document: 'idCard' };
    await audit(at(ctx, verifiedAt), cast.staff, 'badgeGranted', seen);
  }
}

export default async function centresScene(ctx, cast, random) {
  const today = taiwanDate(ctx.clock.now());
  const centres = await listCentres(ctx);
  const visitors = cast.others.filter(({ verified }) => !verified);
  for (const centre of centres) {
    await updateCentre(ctx, centre.id, CONTACTS[centre.id]);
    for (const [index, [days, ending]] of VISITS.entries()) {
      const starts = openSlots(centre, shiftDate(today, days), days < 0 ? -1 : 1);
      // Spread over the day, so that no slot gets more than it holds.
      const slotStart = starts[Math.floor((index * starts.length) / VISITS.length)];
      const [{ id: userId }] = visitors.splice(random.between(0, visitors.length - 1), 1);
      await playVisit(ctx, cast.staff, { userId, centreId: centre.id, slotStart, ending });
    }
  }
  await addCompletedVisits(ctx, cast, centres);
}
