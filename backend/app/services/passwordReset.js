import { randomInt } from 'node:crypto';
import { RESET_CODE_DIGITS, RESET_CODE_LIFE } from '#rules/moderation.js';
import { later } from '#rules/time.js';
import { invalid } from '../errors.js';
import { deleteResetCode, findLiveResetCode, replaceResetCode } from '../models/resetCodes.js';
import { findUserByLogin, lockUser, updateUser } from '../models/users.js';
import { canonicalLogin } from './logins.js';
import { changeRecord } from './moderation/records.js';
import { hashSecret, isRightSecret } from './passwords.js';
import { endSessions, startSession } from './sessions.js';
import { inTransaction } from './transaction.js';

const wrongCode = () => invalid({ code: 'wrongResetCode' });

/** Replaces any earlier code. Only its hash is kept, so staff see it once. */
export async function issueResetCode(outer, staff, userId) {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const codeHash = await hashSecret(code);
  const expiresAt = later(outer.clock.now(), RESET_CODE_LIFE);
  const { login } = await changeRecord(outer, staff, userId, 'resetCodeIssued', async (ctx) => {
    await replaceResetCode(ctx, { userId, codeHash, expiresAt });
    return { expiresAt };
  });
  return { code, login, expiresAt };
}

export async function resetPassword(outer, { login: typed, code, password }) {
  const login = canonicalLogin(typed) ?? typed;
  const user = await findUserByLogin(outer, login);
  const storedHash = user && (await findLiveResetCode(outer, user.id))?.codeHash;
  const secret = code.normalize('NFKC').replace(/\D/g, '');
  if (!(await isRightSecret(outer, { login, storedHash, secret }))) throw wrongCode();

  const passwordHash = await hashSecret(password);
  return inTransaction(outer, async (ctx) => {
    await lockUser(ctx, user.id);
    if ((await findLiveResetCode(ctx, user.id))?.codeHash !== storedHash) throw wrongCode();
    await deleteResetCode(ctx, user.id);
    await updateUser(ctx, user.id, { passwordHash });
    await endSessions(ctx, user.id);
    return startSession(ctx, user);
  });
}
