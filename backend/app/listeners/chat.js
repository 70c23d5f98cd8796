import {
  findSeatWith,
  lockConversation,
  lockConversationsOf,
  vacateSeats,
} from '../models/chat/conversations.js';
import { removePhotosOf } from '../models/chat/messages.js';
import { publish, publishEach } from '../realtime/publish.js';
import { accept } from '../services/chat/conversations.js';
import { exportConversations } from '../services/chat/lists.js';
import { conversationChanged } from '../services/chat/views.js';

// Who may see whom is read afresh by every send and list, so hiding and showing change no row here.
// Taking the locks makes a message either land before the change or be refused after it.
async function blockChanged(ctx, { blockerId, blockedId }) {
  const seat = await findSeatWith(ctx, blockerId, blockedId);
  if (!seat) return;
  await lockConversation(ctx, seat.id);
  await publish(ctx, [blockerId], conversationChanged(seat.id));
}

export default {
  blocked: blockChanged,
  unblocked: blockChanged,
  // Their peers are not told, or a suspension could be told apart from a block.
  suspended: (ctx, { userId }) => lockConversationsOf(ctx, userId),

  async befriended(ctx, { memberIds: [oneId, otherId] }) {
    const seat = await findSeatWith(ctx, oneId, otherId);
    if (seat) await accept(ctx, oneId, seat);
  },

  async deleting(ctx, { userId }) {
    await lockConversationsOf(ctx, userId);
    const peers = await vacateSeats(ctx, userId);
    await removePhotosOf(ctx, userId);
    await publishEach(
      ctx,
      peers.map(({ id, memberId }) => ({ to: [memberId], frame: conversationChanged(id) })),
    );
  },

  exporting: async (ctx, { userId }) => ({ conversations: await exportConversations(ctx, userId) }),
};
