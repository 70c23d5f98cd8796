import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { WRONG_SECRETS_IN_15_MINUTES } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { invalid } from '../errors.js';
import { findUser, lockUser } from '../models/users.js';
import { spend } from './allowances.js';
import { inTransaction } from './transaction.js';

const GUESSES = {
  code: 'tooManyAttempts',
  limit: WRONG_SECRETS_IN_15_MINUTES,
  window: 15 * MINUTE,
  what: 'wrong passwords or codes in 15 minutes',
};

// A Chinese keyboard left in full-width mode types the same password.
export const hashSecret = (secret) => hash(secret.normalize('NFKC'));

// Checked when there is no account, so that both refusals take as long.
const decoyHash = hashSecret(randomUUID());

/** Counts the guess before checking it, so that guesses sent together cannot pass the limit. */
export async function isRightSecret(ctx, { login, storedHash, secret }) {
  const giveBack = await spend(ctx, GUESSES, login);
  const isRight = await verify(storedHash ?? (await decoyHash), secret.normalize('NFKC'));
  if (isRight) await giveBack();
  return isRight;
}

/**
 * Runs `work(ctx, user)` under the account's lock, if that is still its password. Call it outside a
 * transaction: a rollback would forget the wrong guess.
 */
export async function withPassword(outer, userId, password, work) {
  const wrong = () => invalid({ password: 'wrongPassword' });
  const { login, passwordHash: storedHash } = await findUser(outer, userId);
  if (!(await isRightSecret(outer, { login, storedHash, secret: password }))) throw wrong();
  return inTransaction(outer, async (ctx) => {
    const user = await lockUser(ctx, userId);
    if (user.passwordHash !== storedHash) throw wrong();
    return work(ctx, user);
  });
}
