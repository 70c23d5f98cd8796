import { CONTACT_MEMORY, REPORT_MESSAGES } from '#rules/chat.js';
import { earlier } from '#rules/time.js';
import { found, invalid } from '../../errors.js';
import { findSeat, findSeatWith } from '../../models/chat/conversations.js';
import { peopleChattedWith } from '../../models/chat/lists.js';
import { findMessages, findRange } from '../../models/chat/messages.js';
import { peopleMet } from '../../models/introductions/introductions.js';
import { readCursor, writeCursor } from '../../models/paging.js';
import { block } from '../relations.js';
import { fileReport } from '../reports.js';
import { inTransaction } from '../transaction.js';

const asEvidence = (rows, reportedId) =>
  rows
    .filter(({ text, photo }) => text || photo)
    .map(({ senderId, text, photo, sentAt }) => ({
      fromReported: senderId === reportedId,
      text,
      photo,
      sentAt,
    }))
    .reverse();

/** The end of their chat, hidden or not, as a report's `messages`. */
export async function recentEvidence(ctx, reporterId, reportedId) {
  const seat = await findSeatWith(ctx, reporterId, reportedId);
  if (!seat) return [];
  const rows = await findRange(ctx, seat.id, seat.lastSeq - REPORT_MESSAGES + 1, seat.lastSeq);
  return asEvidence(rows, reportedId);
}

function reportAndBlock(outer, { block: alsoBlock, ...report }) {
  return inTransaction(outer, async (ctx) => {
    if (alsoBlock) await block(ctx, report.reporterId, report.targetId);
    return fileReport(ctx, { ...report, source: 'chat' });
  });
}

export async function reportConversation(ctx, reporterId, id, { seqs, ...report }) {
  const { peerId: targetId, peerNickname: nickname } = found(await findSeat(ctx, reporterId, id));
  const rows = await findMessages(ctx, id, seqs);
  if (rows.length < new Set(seqs).size) throw invalid({ seqs: 'invalid' });
  const messages = asEvidence(rows, targetId);
  return reportAndBlock(ctx, { ...report, reporterId, targetId, nickname, messages });
}

const placeOf = ({ at, memberId }) => `${at.toISOString()} ${memberId}`;

/** Newest first, each member once. */
async function contactsOf(ctx, userId) {
  const since = earlier(ctx.clock.now(), CONTACT_MEMORY);
  const sightings = [
    ...(await peopleChattedWith(ctx, userId, since)),
    ...(await peopleMet(ctx, userId)),
  ];
  const newestFirst = sightings.sort((one, other) => (placeOf(one) < placeOf(other) ? 1 : -1));
  const seen = new Set();
  return newestFirst.filter(({ memberId }) => !seen.has(memberId) && seen.add(memberId));
}

export async function listContacts(ctx, userId, { cursor, limit }) {
  const [last] = cursor ? readCursor(cursor, 1) : [];
  const rest = (await contactsOf(ctx, userId)).filter((each) => !last || placeOf(each) < last);
  return {
    items: rest.slice(0, limit),
    nextCursor: rest.length > limit ? writeCursor([placeOf(rest[limit - 1])]) : null,
  };
}

export async function reportContact(ctx, reporterId, targetId, report) {
  const contacts = await contactsOf(ctx, reporterId);
  const { nickname } = found(contacts.find(({ memberId }) => memberId === targetId));
  const messages = await recentEvidence(ctx, reporterId, targetId);
  return reportAndBlock(ctx, { ...report, reporterId, targetId, nickname, messages });
}
