import { CATCH_UP_CONVERSATIONS } from '#rules/chat.js';
import { createThread } from './thread';

/** Every thread by member, and the most recently used of them by conversation and on the device. */
export function createThreads({ shelves, isAppActive, onStored, ...shared }) {
  const byMember = new Map();
  // In order of use, the oldest first.
  const held = new Map();
  // Members whose chat was opened and not written in, in the same order.
  const unstarted = new Set();

  const dropUnstarted = (memberId) =>
    unstarted.delete(memberId) && shelves.unstarted.remove(memberId);

  function keepUnstarted({ memberId, view }) {
    const { member } = view.get();
    unstarted.delete(memberId);
    unstarted.add(memberId);
    shelves.unstarted.put(memberId, () => ({ member }));
    [...unstarted].slice(0, -CATCH_UP_CONVERSATIONS).forEach(dropUnstarted);
  }

  function release(thread, changes) {
    const id = thread.conversation()?.id;
    if (held.delete(id)) shelves.threads.remove(id);
    dropUnstarted(thread.memberId);
    thread.clear(changes);
  }

  function onChanged(thread) {
    const { id } = thread.conversation();
    const saved = thread.save();
    dropUnstarted(thread.memberId);
    held.delete(id);
    held.set(id, thread);
    shelves.threads.put(id, () => saved);
    if (held.size <= CATCH_UP_CONVERSATIONS) return;
    const idle = [...held.values()].find((other) => other !== thread && !other.screen.mounted);
    if (idle) release(idle);
  }

  function withMember(memberId) {
    if (!byMember.has(memberId)) {
      const hooks = { isAppActive, onStored, onChanged };
      byMember.set(memberId, createThread(memberId, { ...shared, hooks }));
    }
    return byMember.get(memberId);
  }

  return {
    withMember,
    keepUnstarted,
    ofConversation: (id) => held.get(id),
    heldIds: () => [...held.keys()],
    all: () => [...byMember.values()],

    /** The other is blocked, blocking or suspended. A chat that is being read stays until it is left. */
    hide(thread) {
      if (thread.screen.isFocused && !thread.screen.isOpening) thread.publish({ isGone: true });
      else release(thread, { isGone: true });
    },

    async restore() {
      const [saved, drafts, opened] = await Promise.all(
        [shelves.threads, shelves.drafts, shelves.unstarted].map((shelf) => shelf.all()),
      );
      for (const { member } of opened) {
        unstarted.add(member.id);
        withMember(member.id).publish({ member, isLoaded: true });
      }
      const usedAt = ({ conversation, messages }) =>
        messages.at(-1)?.sentAt ?? conversation.activeAt;
      saved.sort((a, b) => Date.parse(usedAt(a)) - Date.parse(usedAt(b)));
      saved.forEach((record) => withMember(record.conversation.memberId).restore(record));
      drafts.forEach(({ memberId, ...draft }) => withMember(memberId).draft.set(draft));
    },
  };
}
