import { SIGN_UPS_AN_HOUR } from '#rules/limits.js';
import { HOUR } from '#rules/time.js';
import { invalid, Refusal } from '../errors.js';
import { keyedHash } from '../keys.js';
import { deleteResetCode } from '../models/resetCodes.js';
import {
  findUserByLogin,
  insertUser,
  isLoginBarred,
  lockUser,
  updateUser,
} from '../models/users.js';
import { spend } from './allowances.js';
import { canonicalLogin } from './logins.js';
import { hashSecret, isRightSecret, withPassword } from './passwords.js';
import { endSessions, startSession } from './sessions.js';
import { inTransaction } from './transaction.js';

const SIGN_UPS = {
  code: 'tooManySignUps',
  limit: SIGN_UPS_AN_HOUR,
  window: HOUR,
  what: 'sign-ups an hour from one address',
};

export const hashLogin = (ctx, login) => keyedHash(ctx.keys.login, login);

async function openAccount(ctx, { login: typed, password, ...values }) {
  const login = canonicalLogin(typed);
  if (!login) throw invalid({ login: 'login' });
  const passwordHash = await hashSecret(password);
  const barred = await isLoginBarred(ctx, hashLogin(ctx, login));
  const user = !barred && (await insertUser(ctx, { ...values, login, passwordHash }));
  if (!user) {
    throw new Refusal(409, 'loginTaken', 'That phone number or e-mail already has an account.', {
      fields: { login: 'loginTaken' },
    });
  }
  return user;
}

export async function signUp(ctx, { login, password }, address) {
  await spend(ctx, SIGN_UPS, address);
  return startSession(ctx, await openAccount(ctx, { login, password, role: 'member' }));
}

export const addEmployee = (ctx, { login, password, role, staffName, vendorName }) =>
  openAccount(ctx, { login, password, role, staffName, vendorName, memberNo: null });

const wrongCredentials = () =>
  new Refusal(401, 'wrongCredentials', 'The login or the password is wrong.');

export async function signIn(outer, { login: typed, password }) {
  const login = canonicalLogin(typed) ?? typed;
  const { id, passwordHash: storedHash } = (await findUserByLogin(outer, login)) ?? {};
  if (!(await isRightSecret(outer, { login, storedHash, secret: password })))
    throw wrongCredentials();
  return inTransaction(outer, async (ctx) => {
    // Read again, or a sign-in under way would outlive a change of password.
    const user = await lockUser(ctx, id);
    // A suspended member still reaches customer service; a disabled employee reaches nothing.
    const isDisabled = user.role !== 'member' && user.status !== 'active';
    if (user.passwordHash !== storedHash || isDisabled) throw wrongCredentials();
    return startSession(ctx, user);
  });
}

export async function changePassword(outer, user, { password, newPassword }) {
  const passwordHash = await hashSecret(newPassword);
  await withPassword(outer, user.id, password, async (ctx) => {
    await updateUser(ctx, user.id, { passwordHash });
    await deleteResetCode(ctx, user.id);
    await endSessions(ctx, user.id, user.sessionId);
  });
}
