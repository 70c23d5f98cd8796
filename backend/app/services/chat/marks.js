import {
  advanceReadMark,
  findOpenSeat,
  lockConversation,
} from '../../models/chat/conversations.js';
import { publish } from '../../realtime/publish.js';
import { inTransaction } from '../transaction.js';

// Both are silent about a hidden conversation: a blocked member gets no event of any kind.

export function markRead(outer, readerId, { conversationId, seq: claimed }) {
  return inTransaction(outer, async (ctx) => {
    let seat = await findOpenSeat(ctx, readerId, conversationId);
    if (seat && !seat.accepted) {
      // Or an acceptance could commit meanwhile, and the sender would never hear of this mark.
      await lockConversation(ctx, conversationId);
      seat = await findOpenSeat(ctx, readerId, conversationId);
    }
    if (!seat) return;
    const seq = Math.min(claimed, seat.lastSeq);
    if (!(await advanceReadMark(ctx, readerId, conversationId, seq))) return;
    const to = seat.accepted ? [readerId, seat.peerId] : [readerId];
    await publish(ctx, to, { type: 'message.read', conversationId, seq, readerId });
  });
}

export async function showTyping(ctx, userId, { conversationId }) {
  const seat = await findOpenSeat(ctx, userId, conversationId);
  if (seat?.accepted) await publish(ctx, [seat.peerId], { type: 'typing', conversationId });
}
