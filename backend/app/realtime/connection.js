import { z } from 'zod';
import { FRAMES_IN_10_SECONDS } from '#rules/limits.js';
import { SECOND } from '#rules/time.js';
import { badInput, invalid, tooMany } from '../errors.js';
import { checkAccess } from '../http/access.js';
import { asRefusal } from '../http/errorHandler.js';
import { authenticate, findSessionUser } from '../services/sessions.js';

export const CLOSE = { signInNeeded: 4401, tryAgain: 1013 };

const AUTH_DEADLINE = 10 * SECOND;
const RATE_WINDOW = 10 * SECOND;
// A reader this far behind is cut off, and catches up when it returns.
const UNSENT_BYTES = 1024 * 1024;

const authFrame = z.object({ type: z.literal('auth'), accessToken: z.string() });

function readFrame(data) {
  try {
    return JSON.parse(data.toString());
  } catch {
    return null;
  }
}

/** One socket, from its `auth` frame to its close. The session, not the token, keeps it open. */
export class Connection {
  user = null;
  #signingIn = null;
  #windowEnds = 0;
  #framesInWindow = 0;

  constructor(ctx, socket, handlers) {
    Object.assign(this, { ctx, socket, handlers });
    this.deadline = setTimeout(() => this.close(CLOSE.signInNeeded), AUTH_DEADLINE);
    socket.on('message', (data) => this.#receive(readFrame(data)));
    socket.on('close', () => {
      clearTimeout(this.deadline);
      if (this.user) ctx.hub.remove(this);
    });
  }

  send(frame) {
    if (this.socket.bufferedAmount > UNSENT_BYTES) return this.socket.terminate();
    // As a string, each write would allocate memory outside the heap.
    this.socket.send(Buffer.from(JSON.stringify(frame)), { binary: false });
  }

  close(code) {
    this.socket.close(code);
  }

  async recheck() {
    try {
      this.user = await findSessionUser(this.ctx, this.user.sessionId);
      this.send({ type: 'changed', topics: ['Me'] });
    } catch (error) {
      this.#closeFor(error);
    }
  }

  #closeFor(error) {
    this.close(asRefusal(error).status < 500 ? CLOSE.signInNeeded : CLOSE.tryAgain);
  }

  async #signIn(frame) {
    try {
      const user = await authenticate(this.ctx, authFrame.safeParse(frame).data?.accessToken);
      if (this.socket.readyState !== this.socket.OPEN) return;
      clearTimeout(this.deadline);
      this.deadline = null;
      this.user = user;
      this.ctx.hub.add(this);
      this.send({ type: 'ready' });
    } catch (error) {
      this.#closeFor(error);
    }
  }

  #countFrame() {
    const now = this.ctx.clock.now().getTime();
    if (now >= this.#windowEnds) [this.#windowEnds, this.#framesInWindow] = [now + RATE_WINDOW, 0];
    const limit = Math.ceil(FRAMES_IN_10_SECONDS * this.ctx.config.rateLimitScale);
    if (++this.#framesInWindow <= limit) return;
    const retryAfterSeconds = Math.ceil((this.#windowEnds - now) / SECOND);
    throw tooMany('tooManyFrames', `At most ${limit} frames in 10 seconds.`, {
      limit,
      retryAfterSeconds,
    });
  }

  async #receive(frame) {
    if (!this.#signingIn) return void (this.#signingIn = this.#signIn(frame));
    if (!this.user) await this.#signingIn;
    if (!this.user || this.socket.readyState !== this.socket.OPEN) return;

    const handler = this.handlers.get(frame?.type);
    try {
      this.#countFrame();
      if (!handler) throw badInput('invalidFrame', 'A frame is a JSON object with a known type.');
      checkAccess(this.user, handler.access);
      const { data, error } = handler.schema.safeParse(frame);
      if (error)
        throw invalid(
          Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message])),
        );
      await handler.handle(this.ctx, this, data);
    } catch (error) {
      const refusal = asRefusal(error);
      if (refusal.status >= 500) this.ctx.log.error({ err: error }, 'frame failed');
      const { code, message, fields, details } = refusal;
      this.send(
        handler?.refuse?.(frame, refusal) ?? { type: 'error', code, message, fields, details },
      );
    }
  }
}
