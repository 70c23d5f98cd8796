import { createSignal } from '../signal';

const MARK = 'mark';

/**
 * Decides which messages deserve a notification: each as it comes, and at most one for all that came
 * while there was no connection. The device remembers when the last of them was sent.
 */
export function createArrivals({ session, shelf, threads, isRunning }) {
  const signal = createSignal(null);
  const toldSeqs = new Map();
  // Null until this device's first look, which announces nothing: signing in is not news.
  let toldUntil = null;
  let newest = 0;
  // While a look for missed messages is owed, a live one must not move the mark past them.
  let isBehind = true;

  function remember() {
    if (isBehind) return;
    toldUntil = newest;
    shelf.put(MARK, () => ({ toldUntil }));
  }

  /** Whether this is the first word of the message, and it is neither read nor on screen. */
  function isNews(memberId, { seq, sentAt }) {
    newest = Math.max(newest, Date.parse(sentAt));
    if (seq <= toldSeqs.get(memberId)) return false;
    toldSeqs.set(memberId, seq);
    const thread = threads.withMember(memberId);
    return !thread.isWatched() && seq > (thread.conversation()?.readSeq ?? 0);
  }

  function announce(conversations) {
    const [latest, ...others] = conversations.filter((conversation) => conversation?.member);
    if (!latest || !isRunning()) return;
    const isRequest = [latest, ...others].every(({ request }) => request === 'incoming');
    signal.set({ member: latest.member, isRequest, hasOthers: others.length > 0 });
  }

  return {
    signal,

    async restore() {
      const [mark] = await shelf.all();
      toldUntil = mark?.toldUntil ?? null;
      newest = toldUntil ?? 0;
    },

    receive(message, isMuted) {
      const { senderId } = message;
      if (isNews(senderId, message) && !isMuted)
        announce([threads.withMember(senderId).conversation()]);
      remember();
    },

    /** If this fails the badge still shows them, and the next connection looks again. */
    async lookForMissed() {
      const since = toldUntil ?? Infinity;
      isBehind = true;
      const page = await session
        .request({ url: '/conversations', params: { box: 'unread' } })
        .catch(() => null);
      if (!page) return;
      announce(
        page.items.filter(
          ({ memberId, lastMessage }) =>
            isNews(memberId, lastMessage) && Date.parse(lastMessage.sentAt) > since,
        ),
      );
      isBehind = false;
      remember();
    },
  };
}
