import { z } from 'zod';
import { MESSAGE_KINDS } from '#rules/chat.js';

const quote = z.looseObject({ seq: z.int(), senderId: z.string(), kind: z.enum(MESSAGE_KINDS) });
const message = quote.extend({
  revision: z.int(),
  sentAt: z.string(),
  reactions: z.array(z.looseObject({ memberId: z.string(), emoji: z.string() })),
});
const member = z.looseObject({ id: z.string(), nickname: z.string() }).nullable();

const SHAPES = {
  outbox: z.object({
    clientId: z.string(),
    memberId: z.string(),
    member,
    conversationId: z.string().optional(),
    text: z.string().optional(),
    photo: z.object({ width: z.number(), height: z.number(), mimeType: z.string() }).optional(),
    photoUrl: z.string().optional(),
    replyTo: quote.nullish(),
    queuedAt: z.number(),
    failure: z.looseObject({ code: z.string() }).optional(),
  }),
  draft: z.object({ memberId: z.string(), text: z.string(), replyTo: quote.nullable() }),
  arrivals: z.object({ toldUntil: z.number() }),
  unstarted: z.object({ member: member.unwrap() }),
  thread: z.object({
    conversation: z.looseObject({
      id: z.string(),
      memberId: z.string(),
      member,
      lastSeq: z.int(),
      readSeq: z.int(),
      peerReadSeq: z.int(),
    }),
    messages: z.array(message),
    cursor: z.int().nullable(),
    loadedAt: z.number(),
  }),
};

function parse(shape, json) {
  try {
    return [shape.parse(JSON.parse(json))];
  } catch {
    // One damaged record must not cost the others.
    return [];
  }
}

/**
 * What one account keeps on this device. Each record has a key of its own, so a write costs the same
 * however much is stored, and two browser tabs cannot overwrite each other's queued messages.
 */
export function createShelves({ storage, accountId, isRunning, onError }) {
  const waiting = new Map();
  let writing = null;

  async function writeWaiting() {
    // Changes made in the same turn become one write.
    await null;
    for (const [key, read] of waiting) {
      waiting.delete(key);
      // After a sign-out, a write would bring back what was just erased.
      if (!isRunning()) continue;
      const write = read ? storage.setItem(key, JSON.stringify(read())) : storage.removeItem(key);
      await write.catch(onError);
    }
    writing = null;
  }

  function shelf(name) {
    const prefix = `chat.${name}.v1:${accountId}:`;
    function put(id, read) {
      waiting.set(prefix + id, read);
      writing ??= writeWaiting();
    }
    return {
      /** `read()` gives the record when its turn to be written comes. */
      put,
      remove: (id) => put(id, null),
      async all() {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
        const stored = await Promise.all(keys.map((key) => storage.getItem(key)));
        return stored.flatMap((json) => parse(SHAPES[name], json));
      },
    };
  }

  return {
    outbox: shelf('outbox'),
    drafts: shelf('draft'),
    threads: shelf('thread'),
    arrivals: shelf('arrivals'),
    unstarted: shelf('unstarted'),
    written: async () => writing,
  };
}
