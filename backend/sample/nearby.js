import { inArray } from 'drizzle-orm';
import { HOUR } from '#rules/time.js';
import { users } from '../app/models/tables/accounts.js';
import { positions } from '../app/models/tables/members.js';
import { CROWD_LOGINS } from './signIns.js';

/** Keeps the crowd in Nearby. Not the sign-ins, whose positions may be those of real people. */
export function renewSamplePositions({ db, clock }) {
  const crowd = db.select({ id: users.id }).from(users).where(inArray(users.login, CROWD_LOGINS));
  return db.update(positions).set({ at: clock.now() }).where(inArray(positions.userId, crowd));
}

export const sampleJobs = [{ name: 'samplePositions', every: HOUR, run: renewSamplePositions }];
