import { and, asc, desc, sql } from 'drizzle-orm';
import { invalid } from '../errors.js';

export const writeCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

export function readCursor(cursor, length) {
  try {
    const key = JSON.parse(Buffer.from(cursor, 'base64url'));
    const isPlain = (part) => typeof part === 'string' || typeof part === 'number';
    if (key.length === length && key.every(isPlain)) return key;
  } catch {
    // Refused below, like any other cursor that we did not write.
  }
  throw invalid({ cursor: 'invalid' });
}

/**
 * One keyset page of a select that has no `where` yet. `by` is a unique run of columns, all sorted
 * one way, and `keyOf(row)` gives their values.
 */
export async function fetchPage(
  select,
  { where, by, keyOf, ascending = false, present = (row) => row },
  { cursor, limit },
) {
  // As text, so that the database and not its driver refuses a value of the wrong type.
  const past = (key) => sql`${by} ${sql.raw(ascending ? '>' : '<')} ${key.map(String)}`;
  const rows = await select
    .where(and(where, cursor ? past(readCursor(cursor, by.length)) : undefined))
    .orderBy(...by.map(ascending ? asc : desc))
    .limit(limit + 1);
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: rows.length > limit ? writeCursor(keyOf(rows[limit - 1])) : null,
  };
}
