// For a lookup by key, building the SQL and planning it cost several times more than running it.
import { sql } from 'drizzle-orm';
import { first } from './sql.js';

let statementsNamed = 0;

/**
 * Wraps `({ db }, ...values) => query` so that it is built and planned once for each connection. The
 * function gets placeholders, so it cannot look at its values. Everyone shares the plan: leave out
 * searches and pages, whose best plan depends on who asks.
 */
export function prepared(build) {
  const name = `statement_${++statementsNamed}`;
  const bySession = new WeakMap();
  return ({ db }, ...values) => {
    if (!bySession.has(db.session)) {
      const placeholders = values.map((_, index) => sql.placeholder(index));
      bySession.set(db.session, build({ db }, ...placeholders).prepare(name));
    }
    return bySession.get(db.session).execute(values);
  };
}

/** `prepared`, giving the first row. */
export function preparedRow(build) {
  const run = prepared(build);
  return (...values) => first(run(...values));
}
