import { z } from 'zod';
import { SECOND } from '#rules/time.js';
import { createSignal } from './signal';

const TOKEN_REFUSED = 4401;
const TIMING = {
  quiet: 20 * SECOND,
  answer: 10 * SECOND,
  firstRetry: SECOND / 2,
  longestRetry: 15 * SECOND,
};

const anyFrame = z.looseObject({ type: z.string() });

/** The signed-in socket. Between `start` and `stop` it keeps itself connected. */
export function createSocket({ session, timing = TIMING, open = (url) => new WebSocket(url) }) {
  const live = createSignal(false);
  const handlers = new Map();
  let socket = null;
  let started = false;
  let failures = 0;
  // The one thing we are waiting for: an answer, the next ping, or the next attempt.
  let timer;

  function after(delay, action) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function disconnect() {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
    live.set(false);
  }

  function retry() {
    disconnect();
    const delay = Math.min(timing.longestRetry, timing.firstRetry * 2 ** failures++);
    if (started) after(delay * (0.5 + Math.random() / 2), connect);
  }

  function ping() {
    socket.send(JSON.stringify({ type: 'ping' }));
    after(timing.answer, retry);
  }

  function receive({ data }) {
    const frame = anyFrame.parse(JSON.parse(data));
    after(timing.quiet, ping);
    if (frame.type === 'ready') {
      failures = 0;
      live.set(true);
    }
    [...(handlers.get(frame.type) ?? [])].forEach((handler) => handler(frame));
  }

  function connect() {
    disconnect();
    const accessToken = session.accessToken();
    if (!accessToken) return;
    socket = open(`${session.address.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', accessToken }));
    socket.onmessage = receive;
    // A close always follows an error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      retry();
      // If this refresh fails, the next attempt is refused again and repeats it.
      if (code === TOKEN_REFUSED) session.refresh(accessToken).catch(() => {});
    };
    after(timing.answer, retry);
  }

  return {
    live,
    start() {
      started = true;
      failures = 0;
      connect();
    },
    stop() {
      started = false;
      disconnect();
    },
    /** Starts afresh without waiting, when the network has changed. */
    reconnect: () => started && connect(),
    /** Checks that the socket outlived a pause. */
    wake: () => started && (live.get() ? ping() : connect()),
    /** Gives false, and sends nothing, unless live. */
    send(frame) {
      if (live.get()) socket.send(JSON.stringify(frame));
      return live.get();
    },
    /** Gives a function that stops listening. `ready` comes on every connection. */
    on(type, handler) {
      if (!handlers.has(type)) handlers.set(type, new Set());
      handlers.get(type).add(handler);
      return () => void handlers.get(type).delete(handler);
    },
  };
}
