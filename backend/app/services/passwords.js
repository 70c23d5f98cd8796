import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { WRONG_SECRETS_IN_15_MINUTES } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { invalid } from '../errors.js';
import { findUser } from '../models/users.js';
import { spend } from './allowances.js';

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

/** Call it outside a transaction: a rollback would forget the wrong guess. */
export async function confirmPassword(ctx, userId, password) {
  const { login, passwordHash } = await findUser(ctx, userId);
  if (!(await isRightSecret(ctx, { login, storedHash: passwordHash, secret: password }))) {
    throw invalid({ password: 'wrongPassword' });
  }
}
