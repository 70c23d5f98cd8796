import { and, asc, desc, sql } from 'drizzle-orm';
import { invalid } from '../errors.js';

// Where a time belongs, the embedded database's driver throws on a number too large for a Date.
const LARGEST_NUMBER = 1e15;

export const writeCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

export function readCursor(cursor, length) {
  try {
    const key = JSON.parse(Buffer.from(cursor, 'base64url'));
    const isPlain = (part) =>
      typeof part === 'string' || (typeof part === 'number' && Math.abs(part) <= LARGEST_NUMBER);
    if (key.length === length && key.every(isPlain)) return key;
  } catch {
    // Refused below, like any other cursor that we did not write.
  }
  throw invalid({ cursor: 'invalid' });
}

/**
 * `select`, sorted as its pages are, as a subquery to take a page from. Conditions on that are tested
 * in order and only until the page is full, which suits those too costly to test on every row.
 */
export const sortedFirst = (select, by) =>
  select
    .orderBy(...by.map(desc))
    .offset(sql`0`)
    .as('sorted');

export const pastCursor = (by, cursor, ascending) =>
  cursor
    ? sql`${by} ${sql.raw(ascending ? '>' : '<')} ${readCursor(cursor, by.length)}`
    : undefined;

/**
 * One keyset page of a select that has no `where` yet. `by` is a unique run of columns, all sorted
 * one way, and `keyOf(row)` gives their values.
 */
export async function fetchPage(
  select,
  { where, by, keyOf, ascending = false, present = (row) => row },
  { cursor, limit },
) {
  const rows = await select
    .where(and(where, pastCursor(by, cursor, ascending)))
    .orderBy(...by.map(ascending ? asc : desc))
    .limit(limit + 1);
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: rows.length > limit ? writeCursor(keyOf(rows[limit - 1])) : null,
  };
}

/** Every item of a list, from `readPage({ cursor, limit })`. */
export async function everyItem(readPage) {
  const all = [];
  let cursor;
  do {
    const { items, nextCursor } = await readPage({ cursor, limit: 2000 });
    all.push(...items);
    cursor = nextCursor;
  } while (cursor);
  return all;
}
