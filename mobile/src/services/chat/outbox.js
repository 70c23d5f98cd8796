import { createSignal } from '../signal';
import { retryDelay } from './timing';

const NO_ANSWER = { code: 'timeout', retry: true };

// A refused frame says whether to retry. Of refused calls, only the limit on requests passes soon.
const isWorthRetrying = ({ retry, status, code }) =>
  retry ?? (status === 0 || status === 401 || status >= 500 || code === 'tooManyRequests');

/**
 * Messages that the server has not confirmed, oldest first. Each member's go one at a time, so they
 * arrive in order, and under the same `clientId` every time, so they arrive once.
 */
export function createOutbox({
  accountId,
  socket,
  shelf,
  photos,
  timing,
  clock,
  isRunning,
  conversationIdFor,
}) {
  const entries = createSignal([]);
  // By member: how to end what their queue is waiting for, which is an ack or the next attempt.
  const queues = new Map();

  const find = (clientId) => entries.get().find((entry) => entry.clientId === clientId);
  const nextFor = (memberId) =>
    entries.get().find((entry) => entry.memberId === memberId && !entry.failure);
  const fileOf = ({ clientId }) => `${accountId}.${clientId}`;
  const save = ({ localUri, progress, kept, ...entry }) => shelf.put(entry.clientId, () => entry);

  function show(clientId, changes) {
    const change = (entry) => (entry.clientId === clientId ? { ...entry, ...changes } : entry);
    entries.set(entries.get().map(change));
  }

  function update(clientId, changes) {
    show(clientId, changes);
    if (find(clientId)) save(find(clientId));
  }

  function endWait({ memberId, clientId }, failure) {
    const queue = queues.get(memberId);
    if (queue?.clientId === clientId) queue.endWait?.(failure);
  }

  function remove(clientId) {
    const entry = find(clientId);
    if (!entry) return;
    entries.set(entries.get().filter((other) => other !== entry));
    shelf.remove(clientId);
    if (entry.photo) photos.drop(fileOf(entry));
    endWait(entry);
  }

  function wait(queue, delay) {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, delay, NO_ANSWER);
      queue.endWait = (failure) => {
        clearTimeout(timer);
        resolve(failure);
      };
    });
  }

  /** Takes one step: uploads the photo, finds the conversation, or sends the frame. */
  async function advance(entry, queue) {
    const { clientId, conversationId, text, photo, photoUrl, replyTo } = entry;
    if (photo && !photoUrl) {
      const uri = (await entry.kept) ?? entry.localUri;
      if (!uri) throw { code: 'photoLost' };
      const { url } = await photos.upload({ ...photo, uri }, (progress) =>
        show(clientId, { progress }),
      );
      update(clientId, { photoUrl: url });
    } else if (!conversationId) {
      update(clientId, { conversationId: await conversationIdFor(entry.memberId) });
    } else {
      const answer = wait(queue, timing.ack);
      const content = { text, photoUrl, replyToSeq: replyTo?.seq };
      socket.send({ type: 'message.send', conversationId, clientId, ...content });
      const failure = await answer;
      if (failure) throw failure;
    }
  }

  async function drain(memberId) {
    if (queues.has(memberId)) return;
    const queue = {};
    queues.set(memberId, queue);
    let failures = 0;
    while (isRunning() && socket.live.get() && nextFor(memberId)) {
      const entry = nextFor(memberId);
      queue.clientId = entry.clientId;
      try {
        await advance(entry, queue);
        failures = 0;
      } catch (failure) {
        const { code = 'serverError', fields, details } = failure;
        if (!isWorthRetrying(failure))
          update(entry.clientId, { failure: { code, fields, details } });
        else if (isRunning()) await wait(queue, retryDelay(timing, failures++, failure));
      }
    }
    queues.delete(memberId);
  }

  function giveUpOnOld() {
    for (const entry of entries.get()) {
      if (entry.failure || clock() - entry.queuedAt < timing.giveUp) continue;
      update(entry.clientId, { failure: { code: 'waitedTooLong' } });
      endWait(entry);
    }
  }

  function enqueue(entry) {
    // Also the order after a restart, so it never repeats or runs backwards.
    const queuedAt = Math.max(clock(), (entries.get().at(-1)?.queuedAt ?? 0) + 1);
    const others = entries.get().filter(({ clientId }) => clientId !== entry.clientId);
    entries.set([...others, { ...entry, queuedAt }]);
    save({ ...entry, queuedAt });
    drain(entry.memberId);
  }

  return {
    /** Each is { clientId, memberId, member, text or photo, replyTo, localUri, progress, failure }. */
    entries,
    remove,
    giveUpOnOld,

    add({ photo: picked, ...entry }) {
      if (!picked) return enqueue(entry);
      const { uri, ...photo } = picked;
      // If the copy fails, the picked file can still be sent for as long as it lasts.
      const kept = photos.keep(fileOf(entry), uri).catch(() => uri);
      enqueue({ ...entry, photo, localUri: uri, kept });
    },

    /** A message that failed goes to the back of the queue, with its photo uploaded afresh. */
    retry(clientId) {
      const { failure, photoUrl, progress, ...entry } = find(clientId) ?? {};
      if (failure) enqueue(entry);
    },

    refuse(ack) {
      if (find(ack.clientId)) endWait(find(ack.clientId), ack);
    },

    /** Ends every wait, since a new connection has not heard what the last one was sent. */
    resume() {
      giveUpOnOld();
      queues.forEach((queue) => queue.endWait?.());
      entries.get().forEach(({ memberId }) => drain(memberId));
    },

    async restore() {
      const stored = (await shelf.all()).sort((a, b) => a.queuedAt - b.queuedAt);
      const withFile = async (entry) =>
        entry.photo ? { ...entry, localUri: await photos.find(fileOf(entry)) } : entry;
      entries.set(await Promise.all(stored.map(withFile)));
    },
  };
}
