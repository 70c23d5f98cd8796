import { SIGN_UPS_AN_HOUR } from '#rules/limits.js';
import { HOUR } from '#rules/time.js';
import { invalid, Refusal } from '../errors.js';
import { keyedHash } from '../keys.js';
import { findUserByLogin, insertUser, isLoginBarred } from '../models/users.js';
import { spend } from './allowances.js';
import { canonicalLogin } from './logins.js';
import { hashSecret, isRightSecret } from './passwords.js';
import { startSession } from './sessions.js';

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

export async function signIn(ctx, { login: typed, password }) {
  const login = canonicalLogin(typed) ?? typed;
  const user = await findUserByLogin(ctx, login);
  const isRight = await isRightSecret(ctx, {
    login,
    storedHash: user?.passwordHash,
    secret: password,
  });
  // A suspended member still reaches customer service; a disabled employee reaches nothing.
  if (!isRight || (user.role !== 'member' && user.status !== 'active')) {
    throw new Refusal(401, 'wrongCredentials', 'The login or the password is wrong.');
  }
  return startSession(ctx, user);
}
