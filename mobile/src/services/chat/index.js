import { messageText, QUOTE_LENGTH } from '#rules/chat.js';
import { createArrivals } from './arrivals';
import { createOutbox } from './outbox';
import { createPacedCounter } from './pacedCounter';
import { createScreens } from './screens';
import { createShelves } from './shelves';
import { createSync } from './sync';
import { NO_DRAFT } from './thread';
import { createThreads } from './threads';
import { TIMING } from './timing';

const quoteOf = ({ seq, senderId, kind, text }) => ({
  seq,
  senderId,
  kind,
  text: text && [...text].slice(0, QUOTE_LENGTH).join(''),
});

/**
 * The signed-in member's chat, with no React in it. `storage` is shaped like AsyncStorage, and `photos`
 * has keep, find, drop and upload. `clock` is the device's, since the outbox ages while offline.
 */
export function createChat({
  session,
  socket,
  storage,
  photos,
  newId,
  onError,
  clock = Date.now,
  timing = TIMING,
}) {
  const accountId = session.account.get().id;
  const listChanges = createPacedCounter(timing.listsEvery);
  let stops = null;
  let typedAt = -Infinity;

  // The session and the socket outlive the account, so nothing may use them once it has changed.
  const isRunning = () => stops !== null && session.account.get()?.id === accountId;
  const shared = { accountId, session, socket, timing, clock, isRunning };
  const shelves = createShelves({ ...shared, storage, onError });
  const outbox = createOutbox({ ...shared, shelf: shelves.outbox, photos, conversationIdFor });
  const threads = createThreads({
    ...shared,
    shelves,
    isAppActive: () => screens.isAppActive(),
    onStored,
  });
  const sync = createSync({ ...shared, threads });
  const screens = createScreens({ ...shared, threads, sync });
  const arrivals = createArrivals({ ...shared, shelf: shelves.arrivals, threads });

  function onStored({ clientId, seq, kind }, memberId) {
    if (clientId) outbox.remove(clientId);
    if (kind === 'unsent' && threads.withMember(memberId).draft.get().replyTo?.seq === seq)
      setDraft(memberId, { replyTo: null });
  }

  async function conversationIdFor(memberId) {
    const thread = threads.withMember(memberId);
    if (thread.conversation()) return thread.conversation().id;
    const summary = await session.request({
      method: 'POST',
      url: '/conversations',
      data: { memberId },
    });
    thread.introduce(summary);
    return summary.id;
  }

  async function receiveNew({ message, muted }) {
    if (message.senderId === accountId) return sync.receive(message);
    threads.ofConversation(message.conversationId)?.showTyping(false);
    await sync.receive(message);
    arrivals.receive(message, muted);
  }

  function resume() {
    if (socket.live.get()) {
      sync.catchUp(threads.heldIds());
      arrivals.lookForMissed();
    }
    screens.lookUpMissing();
    outbox.resume();
  }

  // An open chat shows who follows whom.
  function refreshOpen() {
    const open = threads.all().filter((thread) => thread.screen.mounted && thread.conversation());
    if (isRunning()) sync.catchUp(open.map((thread) => thread.conversation().id));
  }

  const FRAMES = {
    ready: resume,
    'message.ack': (ack) => (ack.message ? sync.receive(ack.message) : outbox.refuse(ack)),
    'message.new': receiveNew,
    'message.changed': ({ message }) => sync.receive(message),
    'message.read': sync.receiveReadMark,
    'conversation.changed': ({ conversationId }) => sync.catchUp([conversationId]),
  };

  function listen() {
    const giveUpTimer = setInterval(outbox.giveUpOnOld, timing.giveUpCheck);
    stops.push(
      ...Object.entries(FRAMES).map(([type, handle]) =>
        socket.on(type, (frame) => {
          if (!isRunning()) return;
          handle(frame);
          listChanges.count();
        }),
      ),
      socket.on('typing', (frame) =>
        threads.ofConversation(frame.conversationId)?.showTyping(true),
      ),
      socket.on('changed', ({ topics }) => topics.includes('Relations') && refreshOpen()),
      () => clearInterval(giveUpTimer),
    );
  }

  function setDraft(memberId, changes) {
    const { draft } = threads.withMember(memberId);
    const next = { ...draft.get(), ...changes };
    draft.set(next);
    if (next.text || next.replyTo) shelves.drafts.put(memberId, () => ({ memberId, ...next }));
    else shelves.drafts.remove(memberId);
  }

  function queue(memberId, content) {
    const thread = threads.withMember(memberId);
    const { member, conversation } = thread.view.get();
    const { replyTo } = thread.draft.get();
    const address = { memberId, member, conversationId: conversation?.id };
    outbox.add({ clientId: newId(), ...address, replyTo, ...content });
    setDraft(memberId, content.text ? NO_DRAFT : { replyTo: null });
    thread.showLatest();
    typedAt = -Infinity;
  }

  /** Asks the server to change a message, and shows `reactions` on it meanwhile. */
  function edit({ conversationId, seq }, reactions, { path = '', ...request }) {
    const url = `/conversations/${conversationId}/messages/${seq}${path}`;
    const answer = session.request({ url, ...request });
    return threads.ofConversation(conversationId)?.expect(seq, reactions, answer) ?? answer;
  }

  return {
    accountId,
    outbox,
    /** Set to { member, isRequest, hasOthers } whenever messages deserve a notification. */
    arrival: arrivals.signal,
    /** Counts up whenever the lists and the badge should be fetched again. */
    listChanges,
    threadWith: threads.withMember,
    ...screens.controls,

    async start() {
      stops = [];
      await outbox.restore().then(threads.restore).then(arrivals.restore).catch(onError);
      if (!isRunning()) return;
      listen();
      resume();
    },

    stop() {
      stops?.forEach((stop) => stop());
      stops = null;
      listChanges.stop();
      sync.stop();
      outbox.resume();
      threads.all().forEach((thread) => thread.showTyping(false));
    },

    /** Resolves once everything so far is written to the device. */
    saved: shelves.written,
    isInStep: sync.isIdle,

    type(memberId, text) {
      setDraft(memberId, { text });
      const conversationId = threads.withMember(memberId).conversation()?.id;
      if (!text || !conversationId || clock() - typedAt < timing.typingEvery) return;
      typedAt = clock();
      socket.send({ type: 'typing', conversationId });
    },

    /** Quotes `message` in the next one sent, or with null stops quoting. */
    replyTo: (memberId, message) => setDraft(memberId, { replyTo: message && quoteOf(message) }),

    /** Queues the draft. If it cannot be sent it stays, and this gives the validation code. */
    sendDraft(memberId) {
      const { data, error } = messageText.safeParse(threads.withMember(memberId).draft.get().text);
      if (error) return error.issues[0].message;
      queue(memberId, { text: data });
    },

    sendPhoto: (memberId, photo) => queue(memberId, { photo }),

    /** With no `emoji`, takes my reaction away. */
    react(message, emoji) {
      const others = message.reactions.filter(({ memberId }) => memberId !== accountId);
      const reactions = emoji ? [...others, { memberId: accountId, emoji }] : others;
      const change = emoji ? { method: 'PUT', data: { emoji } } : { method: 'DELETE' };
      return edit(message, reactions, { path: '/reaction', ...change });
    },

    unsend: (message) => edit(message, [], { method: 'DELETE' }),

    /** After blocking someone: nothing written to them is kept or sent. */
    forget(memberId) {
      const theirs = outbox.entries.get().filter((entry) => entry.memberId === memberId);
      theirs.forEach(({ clientId }) => outbox.remove(clientId));
      setDraft(memberId, NO_DRAFT);
      threads.hide(threads.withMember(memberId));
    },
  };
}
