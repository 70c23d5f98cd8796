import { eq } from 'drizzle-orm';
import { WEEK } from '#rules/time.js';
import { CENTRE_IDS } from '#rules/vocabulary.js';
import { prepared, preparedRow } from './prepared.js';
import { first } from './sql.js';
import { centres } from './tables/centres.js';

const open = (weekdays, from, until) =>
  weekdays.map((weekday) => ({ weekday, open: from, close: until }));

const tuesdayToSaturday = open([2, 3, 4, 5, 6], '13:30', '21:30');
const shortWeekends = [
  ...open([1, 2, 3, 4, 5], '14:00', '21:00'),
  ...open([6, 0], '14:00', '18:00'),
];

const AT_FIRST = [
  { id: 'taipei', city: 'taipei', hours: tuesdayToSaturday },
  { id: 'hsinchu', city: 'hsinchuCity', hours: shortWeekends },
  { id: 'taichung', city: 'taichung', hours: shortWeekends },
  { id: 'tainan', city: 'tainan', hours: open(WEEK, '14:00', '21:00') },
  { id: 'kaohsiung', city: 'kaohsiung', hours: tuesdayToSaturday },
];

export const seedCentres = ({ db }) => db.insert(centres).values(AT_FIRST).onConflictDoNothing();

export const findCentre = preparedRow(({ db }, id) =>
  db.select().from(centres).where(eq(centres.id, id)),
);

const allCentres = prepared(({ db }) => db.select().from(centres));

/** North to south. */
export async function listCentres(ctx) {
  const rows = await allCentres(ctx);
  return CENTRE_IDS.map((id) => rows.find((centre) => centre.id === id));
}

/** Orders a centre's bookings, and changes to its hours. */
export const lockCentre = ({ db }, id) =>
  first(db.select().from(centres).where(eq(centres.id, id)).for('no key update'));

export const updateCentre = ({ db }, id, values) =>
  first(db.update(centres).set(values).where(eq(centres.id, id)).returning());
