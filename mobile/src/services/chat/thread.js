import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { createSignal } from '../signal';
import { createHistory } from './history';

export const NO_DRAFT = { text: '', replyTo: null };

const UNKNOWN = {
  member: null,
  /** Null until there is one: it is created when the first message is ready to go. */
  conversation: null,
  /** { left, limit } of today's new chats, while there is no conversation. */
  newChats: null,
  isLoaded: false,
  isGone: false,
  failure: null,
  pagingFailure: null,
  firstUnread: null,
  /** { seq, isUnread? } of the message that the screen should bring into view. */
  sought: null,
};

/** This device's copy of the chat with one member. Screens watch `view`, `draft` and `typing`. */
export function createThread(memberId, { accountId, session, socket, timing, clock, hooks }) {
  const history = createHistory({
    fetchRange,
    onStored: (message) => hooks.onStored(message, memberId),
  });
  const view = createSignal({ ...UNKNOWN, ...history.window() });
  const draft = createSignal(NO_DRAFT);
  const typing = createSignal(false);
  // Reactions that show before the server has confirmed them, by seq.
  const expected = new Map();
  const screen = {
    mounted: 0,
    isFocused: false,
    isFollowing: true,
    isOpening: false,
    seeking: null,
  };
  let cursor = null;
  let loadedAt = 0;
  let isPaging = false;
  let typingTimer;

  const conversation = () => view.get().conversation;

  async function fetchRange(first, last) {
    const url = `/conversations/${conversation().id}/messages`;
    const params = { before: last + 1, limit: last - first + 1 };
    return (await session.request({ url, params })).items;
  }

  const sendReadMark = ({ id, readSeq }) =>
    socket.send({ type: 'message.read', conversationId: id, seq: readSeq });

  function firstUnreadAfter(readSeq) {
    let seq = readSeq + 1;
    while (history.at(seq)?.senderId === accountId) seq += 1;
    return seq <= history.newest() ? seq : null;
  }

  // Sending returns to the end, so what lies past the read mark is the other's.
  const unseenAfter = (readSeq) => Math.max(0, history.newest() - readSeq);

  function afterReading(next) {
    const { readSeq } = next.conversation;
    const isAtEnd = screen.isOpening || (screen.isFollowing && !next.hasNewer);
    if (!thread.isWatched() || !isAtEnd || history.newest() <= readSeq) return next;
    const read = { ...next.conversation, readSeq: history.newest() };
    sendReadMark(read);
    const firstUnread = next.firstUnread ?? (screen.isOpening ? firstUnreadAfter(readSeq) : null);
    return { ...next, conversation: read, firstUnread };
  }

  function publish(changes) {
    if (!screen.mounted) history.shrink();
    const next = { ...view.get(), ...changes, ...history.window(screen.isFollowing) };
    next.messages = next.messages.map((message) =>
      expected.has(message.seq) ? { ...message, reactions: expected.get(message.seq) } : message,
    );
    const shown = next.conversation ? afterReading(next) : next;
    view.set({ ...shown, unseen: unseenAfter(shown.conversation?.readSeq ?? Infinity) });
    if (shown.conversation) hooks.onChanged(thread);
    if (shown.firstUnread !== next.firstUnread && !screen.seeking)
      thread.seek(shown.firstUnread, { isUnread: true });
  }

  async function page(move, changes) {
    try {
      await move();
      publish({ pagingFailure: null, ...changes });
    } catch (pagingFailure) {
      publish({ pagingFailure });
    }
  }

  async function slide(move) {
    if (isPaging) return;
    isPaging = true;
    await page(move);
    isPaging = false;
  }

  function showTyping(isTyping) {
    clearTimeout(typingTimer);
    typing.set(isTyping);
    if (isTyping) typingTimer = setTimeout(showTyping, timing.typingShown, false);
  }

  const thread = {
    memberId,
    view,
    draft,
    typing,
    screen,
    conversation,
    publish,
    showTyping,
    isWatched: () => screen.isFocused && hooks.isAppActive(),
    cursor: () => cursor,

    showOlder: () => slide(history.showOlder),
    showNewer: () => slide(history.showNewer),
    seek(seq, why) {
      screen.seeking = [seq, why];
      return page(() => history.showAround(seq), { sought: { seq, ...why } });
    },
    showLatest() {
      if (view.get().hasNewer) history.showLatest();
      thread.setScreen({ isFollowing: true, seeking: null }, { sought: null });
    },

    setScreen(changes, viewChanges) {
      Object.assign(screen, changes);
      publish(viewChanges);
    },

    /** Takes a summary from a list or a route, unless catch-ups already supply a better one. */
    introduce(summary) {
      if (!conversation())
        publish({ conversation: summary, member: summary.member, isGone: false });
    },

    /** Stores a message from a frame. Gives false if its revision shows that something was missed. */
    receive(message) {
      const isInStep = cursor !== null && message.revision <= cursor + 1;
      if (isInStep) cursor = Math.max(cursor, message.revision);
      history.store(message);
      publish();
      return isInStep;
    },

    receiveReadMark({ readerId, seq }) {
      const mark = readerId === accountId ? 'readSeq' : 'peerReadSeq';
      if (seq > conversation()[mark]) publish({ conversation: { ...conversation(), [mark]: seq } });
    },

    receiveCatchUp({ conversation: fresh, messages, replace }) {
      const known = conversation() ?? fresh;
      const soughtInCache = screen.isOpening && screen.seeking;
      const merged = {
        ...fresh,
        readSeq: Math.max(known.readSeq, fresh.readSeq),
        peerReadSeq: Math.max(known.peerReadSeq, fresh.peerReadSeq),
      };
      if (merged.readSeq > fresh.readSeq) sendReadMark(merged);
      if (replace) loadedAt = clock();
      if (replace) history.replace(messages);
      else messages.forEach(history.store);
      cursor = fresh.revision;
      const loaded = { isLoaded: true, isGone: false, failure: null, newChats: null };
      // Every row is given the member, so an equal copy would draw them all again.
      const member = copyWithStructuralSharing(view.get().member, fresh.member);
      publish({ conversation: merged, member, ...loaded });
      screen.isOpening = false;
      if (soughtInCache) thread.seek(...soughtInCache);
    },

    /** Shows `reactions` on a message until `answer`, a route's promise of that message, settles. */
    async expect(seq, reactions, answer) {
      expected.set(seq, reactions);
      publish();
      try {
        history.store(await answer);
      } finally {
        if (expected.get(seq) === reactions) expected.delete(seq);
        publish();
      }
    },

    /** Makes the next catch-up fetch the newest page afresh, if its photo addresses may have expired. */
    renewAddresses() {
      if (clock() - loadedAt > timing.addressLife) cursor = null;
    },

    clear(changes) {
      cursor = null;
      history.replace([]);
      showTyping(false);
      publish({ ...UNKNOWN, ...changes });
    },

    save: () => ({ conversation: conversation(), messages: history.latest(), cursor, loadedAt }),

    restore(saved) {
      ({ cursor, loadedAt } = saved);
      history.replace(saved.messages);
      const { member } = saved.conversation;
      publish({ conversation: saved.conversation, member, isLoaded: loadedAt > 0 });
    },
  };
  return thread;
}
