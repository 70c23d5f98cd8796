// Everything travels by NOTIFY, so it reaches every process, and only if the transaction commits.
// PostgreSQL refuses an envelope of 8,000 bytes or more.
import { sql } from 'drizzle-orm';

export const CHANNEL = 'realtime';

/**
 * Envelopes are { to: [user id or employee role], frame }. One statement sends them all, and inside
 * `inTransaction` it waits for the end, so that one serves the whole transaction.
 */
export async function publishEach(ctx, envelopes) {
  if (ctx.unpublished) return void ctx.unpublished.push(...envelopes);
  if (envelopes.length === 0) return;
  const payloads = JSON.stringify(envelopes.map((envelope) => JSON.stringify(envelope)));
  await ctx.db.execute(
    sql`select pg_notify(${CHANNEL}, payload) from json_array_elements_text(${payloads}::text::json) as payload`,
  );
}

export const publish = (ctx, to, frame) => publishEach(ctx, [{ to, frame }]);

/** Tells open apps to fetch these topics again. A topic is one of the app's cache tags. */
export const publishChange = (ctx, to, topics) => publish(ctx, to, { type: 'changed', topics });

/** Makes the user's sockets read their session and status again, and close if it has ended. */
export const recheckSockets = (ctx, userId) => publishEach(ctx, [{ to: [userId], recheck: true }]);
