import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns.js';
import { userId } from './accounts.js';

const counter = () => integer().notNull().default(0);
const off = () => boolean().notNull().default(false);

/** Every message updates its row, so nothing that changes here is indexed. */
export const conversations = pgTable('conversations', {
  id: primaryId(),
  lastSeq: counter(),
  revision: counter(),
  accepted: off(),
  // Who wrote first, before it was accepted.
  requesterId: uuid(),
  // Opened by a matchmaker's introduction, and so listed even while empty.
  introduced: off(),
  activeAt: instant().notNull(),
});

/** One member's side of a conversation. */
export const seats = pgTable(
  'chat_seats',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    memberId: userId(),
    peerId: userId(),
    // As this member last saw it, for "Report someone".
    peerNickname: text(),
    peerDeleted: off(),
    // The peer was hidden when they deleted their account, and stays so.
    hidden: off(),
    // This member has opened it themselves, spending a new chat if the peer was a stranger.
    opened: off(),
    dismissed: off(),
    muted: off(),
    // The last message when it was archived.
    archivedSeq: integer(),
    readSeq: counter(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.memberId] }),
    unique('chat_seats_pair').on(table.memberId, table.peerId),
    index('chat_seats_naming_deleted')
      .on(table.conversationId)
      .where(sql`peer_deleted and peer_nickname is not null`),
  ],
);

/** No foreign keys: each costs a query a message, and `store_messages` has just read both rows. */
export const messages = pgTable(
  'messages',
  {
    conversationId: uuid().notNull(),
    seq: integer().notNull(),
    revision: integer().notNull(),
    senderId: uuid().notNull(),
    clientId: uuid().notNull(),
    sentAt: instant().notNull(),
    edited: off(),
    kind: text().notNull(),
    text: text(),
    // Null when the text is already in its search form.
    searchText: text(),
    photo: jsonb(),
    // { seq, senderId, kind, text }
    replyTo: jsonb(),
    // { memberId: emoji }
    reactions: jsonb(),
    caution: text(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.seq] }),
    unique('messages_client_id').on(table.senderId, table.clientId),
    index('messages_edited')
      .on(table.conversationId, table.revision)
      .where(sql`edited`),
  ],
);
