import { notFound } from '../errors.js';
import { findUserByLogin, updateUser } from '../models/users.js';
import { canonicalLogin } from './logins.js';
import { hashSecret } from './passwords.js';
import { endSessions } from './sessions.js';
import { inTransaction } from './transaction.js';

function changeAndSignOut(outer, login, values) {
  return inTransaction(outer, async (ctx) => {
    const user = await findUserByLogin(ctx, canonicalLogin(login) ?? login);
    if (!user || user.role === 'member') throw notFound();
    const changed = await updateUser(ctx, user.id, values);
    await endSessions(ctx, user.id);
    return changed;
  });
}

export const disableEmployee = (ctx, login) =>
  changeAndSignOut(ctx, login, { status: 'suspended' });

export const resetEmployeePassword = async (ctx, login, password) =>
  changeAndSignOut(ctx, login, { status: 'active', passwordHash: await hashSecret(password) });
