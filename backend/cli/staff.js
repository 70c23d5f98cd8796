import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { newPassword, PASSWORD_LENGTH } from '#rules/account.js';
import { systemClock } from '../app/clock.js';
import { buildContext } from '../app/context.js';
import { openDatabase } from '../app/database/index.js';
import { Refusal, SetupError } from '../app/errors.js';
import { addEmployee } from '../app/services/accounts.js';

async function choosePassword({ passwordStdin }) {
  if (!passwordStdin) return randomBytes(12).toString('base64url');
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  if (newPassword.safeParse(password).success) return password;
  throw new SetupError(
    `Give a password of ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`,
  );
}

export async function add(config, options) {
  const { login, role, name, vendor } = options;
  if (vendor && role !== 'agent') throw new SetupError('Only an agent can have a --vendor.');
  const password = await choosePassword(options);
  const database = await openDatabase(config);
  try {
    const ctx = await buildContext({ config, database, clock: systemClock });
    const employee = await addEmployee(ctx, {
      login,
      password,
      role,
      staffName: name,
      vendorName: vendor,
    });
    console.log(
      `Added ${employee.login} as ${role}.${options.passwordStdin ? '' : ` Password: ${password}`}`,
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new SetupError(
      error.status === 400 ? 'Give a phone number or e-mail as --login.' : error.message,
    );
  } finally {
    await database.close();
  }
}
