import { REPORT_MESSAGES } from '#rules/chat.js';
import { found, invalid } from '../../errors.js';
import { findContact } from '../../models/chat/contacts.js';
import { findSeat, findSeatWith } from '../../models/chat/conversations.js';
import { findMessages, findRange } from '../../models/chat/messages.js';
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

export async function reportContact(ctx, reporterId, targetId, report) {
  const { nickname } = found(await findContact(ctx, reporterId, targetId));
  const messages = await recentEvidence(ctx, reporterId, targetId);
  return reportAndBlock(ctx, { ...report, reporterId, targetId, nickname, messages });
}
