import { hash, randomBytes, randomUUID } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { id } from '#rules/fields.js';
import { HOUR, later, MINUTE, SECOND } from '#rules/time.js';
import { signInNeeded } from '../errors.js';
import { keyedHash } from '../keys.js';
import {
  deleteSession,
  deleteSessions,
  insertSession,
  rotateSession,
  selectSessionUser,
} from '../models/sessions.js';
import { updateUser } from '../models/users.js';
import { recheckSockets } from '../realtime/publish.js';
import { announce } from './announce.js';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

const digest = (token) => hash('sha256', token, 'base64url');

function tokensFor(ctx, user, sessionId, refreshToken) {
  const now = ctx.clock.now();
  const sign = createSigner({ key: ctx.keys.accessToken, clockTimestamp: now.getTime() });
  const exp = Math.floor(later(now, ACCESS_TOKEN_LIFE) / SECOND);
  return {
    accessToken: sign({ sub: user.id, sid: sessionId, exp }),
    refreshToken,
    user: { id: user.id, role: user.role },
  };
}

export async function startSession(ctx, user) {
  const sessionId = randomUUID();
  const refreshToken = `${sessionId}.${randomBytes(32).toString('base64url')}`;
  await insertSession(ctx, { id: sessionId, userId: user.id, tokenHash: digest(refreshToken) });
  return tokensFor(ctx, user, sessionId, refreshToken);
}

// A token always has the same successor, so a repeated refresh cannot strand the first one's answer.
export async function refreshSession(ctx, refreshToken) {
  const { data: sessionId } = id.safeParse(refreshToken.split('.')[0]);
  const successor = `${sessionId}.${keyedHash(ctx.keys.refreshToken, refreshToken)}`;
  const hashes = { presentedHash: digest(refreshToken), successorHash: digest(successor) };
  if (!sessionId || !(await rotateSession(ctx, sessionId, hashes))) throw signInNeeded();
  return tokensFor(ctx, await findSessionUser(ctx, sessionId), sessionId, successor);
}

/** The `user` of a request or socket: { id, sessionId, role, status, vendorName, gender, verified, finished }. */
export async function findSessionUser(ctx, sessionId) {
  const user = await selectSessionUser(ctx, sessionId);
  if (!user) throw signInNeeded();
  return user;
}

const verifiers = new WeakMap();

// A verifier is costly to make, and would keep the time it was made at, so expiry is checked here.
function readAccessToken({ keys, clock }, accessToken) {
  if (!verifiers.has(keys))
    verifiers.set(
      keys,
      createVerifier({ key: keys.accessToken, algorithms: ['HS256'], ignoreExpiration: true }),
    );
  try {
    const claims = verifiers.get(keys)(accessToken);
    if (clock.now() <= claims.exp * SECOND) return claims;
  } catch {
    // Refused below, like one that has expired.
  }
  throw signInNeeded();
}

export async function authenticate(ctx, accessToken) {
  const user = await findSessionUser(ctx, readAccessToken(ctx, accessToken).sid);
  if (ctx.clock.now() - user.lastActiveAt > HOUR) {
    const at = ctx.clock.now();
    await updateUser(ctx, user.id, { lastActiveAt: at });
    await announce(ctx, 'returned', { userId: user.id, at });
  }
  return user;
}

export async function endSession(ctx, user) {
  await deleteSession(ctx, user.sessionId);
  await recheckSockets(ctx, user.id);
}

/** Signs the account out everywhere, except perhaps on the device that asked. */
export async function endSessions(ctx, userId, keptSessionId) {
  await deleteSessions(ctx, userId, keptSessionId);
  await recheckSockets(ctx, userId);
}
