// What only matchmakers read. Staff also see members who are hidden from other members.
import { and, asc, count, desc, eq, inArray } from 'drizzle-orm';
import { LIVE_STATES } from '#rules/introduction.js';
import { memberColumns } from '../members.js';
import { prepared } from '../prepared.js';
import { among, first } from '../sql.js';
import { users } from '../tables/accounts.js';
import { introductionSides as sides, matchmakerNotes as notes } from '../tables/introductions.js';
import { criteria, profiles } from '../tables/profiles.js';

export const findClients = prepared(({ db }, ids) =>
  db
    .select({
      ...memberColumns(),
      memberNo: users.memberNo,
      status: users.status,
      login: users.login,
      openToIntroductions: profiles.openToIntroductions,
      criteria,
    })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .innerJoin(criteria, eq(criteria.userId, profiles.userId))
    .where(among(profiles.userId, ids)),
);

export const countLiveInvitations = ({ db }, ids) =>
  db
    .select({ userId: sides.userId, live: count() })
    .from(sides)
    .where(and(among(sides.userId, ids), inArray(sides.state, LIVE_STATES)))
    .groupBy(sides.userId);

export const listMatchmakers = ({ db }) =>
  db
    .select({ id: users.id, name: users.staffName })
    .from(users)
    .where(and(eq(users.role, 'staff'), eq(users.status, 'active')))
    .orderBy(asc(users.staffName));

export const notesAbout = ({ db }, memberId) =>
  db
    .select({ id: notes.id, text: notes.text, at: notes.at, authorName: users.staffName })
    .from(notes)
    .innerJoin(users, eq(users.id, notes.authorId))
    .where(eq(notes.memberId, memberId))
    .orderBy(desc(notes.at));

export const insertNote = ({ db, clock }, note) =>
  first(
    db
      .insert(notes)
      .values({ ...note, at: clock.now() })
      .returning(),
  );

export const deleteNotesAbout = ({ db }, memberId) =>
  db.delete(notes).where(eq(notes.memberId, memberId));
