import { eq } from 'drizzle-orm';
import { preparedRow } from './prepared.js';
import { first } from './sql.js';
import { barredLogins, users } from './tables/accounts.js';

export const findUser = preparedRow(({ db }, id) =>
  db.select().from(users).where(eq(users.id, id)),
);

/** Changes to one account take this lock first, so they happen one at a time. */
export const lockUser = preparedRow(({ db }, id) =>
  db.select().from(users).where(eq(users.id, id)).for('no key update'),
);

export const findUserByLogin = ({ db }, login) =>
  first(db.select().from(users).where(eq(users.login, login)));

/** Gives nothing if the login is taken. */
export function insertUser({ db, clock }, values) {
  const now = clock.now();
  return first(
    db
      .insert(users)
      .values({ createdAt: now, lastActiveAt: now, ...values })
      .onConflictDoNothing({ target: users.login })
      .returning(),
  );
}

export const updateUser = ({ db }, id, values) =>
  first(db.update(users).set(values).where(eq(users.id, id)).returning());

export const barLogin = ({ db }, loginHash) =>
  db.insert(barredLogins).values({ loginHash }).onConflictDoNothing();

export const isLoginBarred = async ({ db }, loginHash) =>
  (await db.$count(barredLogins, eq(barredLogins.loginHash, loginHash))) > 0;
