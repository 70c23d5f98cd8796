import { isDatabaseDown } from '../../database/failures.js';
import { Refusal } from '../../errors.js';
import { storeMessages } from '../../models/chat/messages.js';

// Small enough that under load this process delivers one batch while the database writes the next.
const BATCH = 64;
const MOST_WAITING = 20_000;

/**
 * Commits whatever arrived during the last write, together. A conversation's drafts go one to a commit,
 * in the order that they came. Gives `store(draft)`, which resolves to that draft's outcome.
 */
export function createBatcher(ctx) {
  const writer = { ...ctx, db: ctx.database.chatDb };
  let waiting = [];
  let writing = false;

  function takeBatch() {
    const batch = new Map();
    waiting = waiting.filter((entry) => {
      const { conversationId } = entry.draft;
      if (batch.size === BATCH || batch.has(conversationId)) return true;
      batch.set(conversationId, entry);
      return false;
    });
    return batch;
  }

  async function write(batch) {
    try {
      const drafts = Array.from(batch.values(), (entry) => entry.draft);
      const outcomes = await storeMessages(writer, drafts, ctx.hub.id);
      // Deferred, so that the next batch is on its way before this one is delivered.
      setImmediate(() => outcomes.forEach((each) => batch.get(each.conversationId).resolve(each)));
    } catch (error) {
      if (batch.size === 1 || isDatabaseDown(error)) {
        for (const entry of batch.values()) entry.reject(error);
      } else {
        // One draft must not fail the others.
        for (const pair of batch) await write(new Map([pair]));
      }
    }
  }

  async function drain() {
    await write(takeBatch());
    writing = waiting.length > 0;
    if (!writing) return;
    // The embedded database answers without yielding, and would keep every socket waiting.
    if (ctx.database.embedded) setImmediate(drain);
    else drain();
  }

  return (draft) =>
    new Promise((resolve, reject) => {
      if (waiting.length >= MOST_WAITING)
        throw new Refusal(503, 'unavailable', 'Too many messages are waiting. Try again shortly.');
      waiting.push({ draft, resolve, reject });
      if (!writing) setImmediate(drain);
      writing = true;
    });
}
