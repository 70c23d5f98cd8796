import { CATCH_UP_CONVERSATIONS } from '#rules/chat.js';
import { retryDelay } from './timing';

/** Keeps threads in step with the server: frames as they come, and a catch-up for whatever was missed. */
export function createSync({ session, socket, threads, timing, isRunning }) {
  const wanted = new Set();
  let running = null;
  // A catch-up may have been read before these frames, so they are applied again after it.
  let meanwhile = null;
  let failures = 0;
  let retryTimer;

  async function fetchChanges(ids) {
    const conversations = ids.map((id) => ({ id, revision: threads.ofConversation(id)?.cursor() }));
    const replay = (meanwhile = []);
    const { items, gone } = await session
      .request({ method: 'POST', url: '/chat/catch-up', data: { conversations } })
      .finally(() => (meanwhile = null));
    if (!isRunning()) return;

    for (const item of items) {
      const thread = threads.withMember(item.conversation.memberId);
      // Changes alone are no use to a thread that was let go while they were on their way.
      if (item.replace || thread.cursor() !== null) thread.receiveCatchUp(item);
      else if (thread.screen.mounted) wanted.add(item.conversation.id);
    }
    gone.map(threads.ofConversation).filter(Boolean).forEach(threads.hide);
    const answered = items.map((item) => item.conversation.id);
    replay.filter(({ id }) => answered.includes(id)).forEach(({ id, change }) => apply(id, change));
  }

  function retryLater(ids, failure) {
    ids.forEach((id) => wanted.add(id));
    wanted.forEach((id) => threads.ofConversation(id)?.publish({ failure }));
    // Otherwise the next connection catches up.
    if (socket.live.get() && isRunning())
      retryTimer = setTimeout(catchUp, retryDelay(timing, failures++, failure), []);
  }

  async function run() {
    // Whatever is asked for in the same turn goes in one request.
    await null;
    while (wanted.size > 0 && isRunning()) {
      const ids = [...wanted].slice(0, CATCH_UP_CONVERSATIONS);
      ids.forEach((id) => wanted.delete(id));
      try {
        await fetchChanges(ids);
        failures = 0;
      } catch (failure) {
        retryLater(ids, failure);
        break;
      }
    }
    running = null;
  }

  /** Resolves once the attempt is over. A failed one is repeated by itself. */
  function catchUp(ids) {
    ids.forEach((id) => wanted.add(id));
    clearTimeout(retryTimer);
    return (running ??= run());
  }

  /** `change(thread)` gives false if the thread turns out to be behind. */
  function apply(id, change) {
    const thread = threads.ofConversation(id);
    const isInStep = thread && change(thread) !== false;
    meanwhile?.push({ id, change });
    return isInStep ? undefined : catchUp([id]);
  }

  return {
    catchUp,
    receive: (message) => apply(message.conversationId, (thread) => thread.receive(message)),
    receiveReadMark: (mark) => apply(mark.conversationId, (thread) => thread.receiveReadMark(mark)),
    isIdle: () => !running && wanted.size === 0,
    stop: () => clearTimeout(retryTimer),
  };
}
