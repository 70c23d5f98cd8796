import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { newPassword, PASSWORD_LENGTH } from '#rules/account.js';
import { systemClock } from '../app/clock.js';
import { buildContext } from '../app/context.js';
import { openDatabase } from '../app/database/index.js';
import { Refusal, SetupError } from '../app/errors.js';
import { addEmployee } from '../app/services/accounts.js';
import { disableEmployee, resetEmployeePassword } from '../app/services/employees.js';

const ADVICE = {
  invalidInput: 'Give a phone number or e-mail as --login.',
  notFound: 'No employee has that login. Check --login.',
};

async function choosePassword({ passwordStdin }) {
  if (!passwordStdin) return randomBytes(12).toString('base64url');
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  if (newPassword.safeParse(password).success) return password;
  throw new SetupError(
    `Give a password of ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`,
  );
}

const shown = (password, { passwordStdin }) => (passwordStdin ? '' : ` Password: ${password}`);

async function withContext(config, work) {
  const database = await openDatabase(config);
  try {
    return await work(await buildContext({ config, database, clock: systemClock }));
  } catch (error) {
    throw error instanceof Refusal ? new SetupError(ADVICE[error.code] ?? error.message) : error;
  } finally {
    await database.close();
  }
}

export async function add(config, options) {
  const { login, role, name, vendor } = options;
  if (vendor !== undefined && (role !== 'agent' || !vendor.trim()))
    throw new SetupError("Give --vendor only to an agent, with the vendor's name.");
  const password = await choosePassword(options);
  const values = { login, password, role, staffName: name?.trim(), vendorName: vendor?.trim() };
  const employee = await withContext(config, (ctx) => addEmployee(ctx, values));
  console.log(`Added ${employee.login} as ${role}.${shown(password, options)}`);
}

export async function disable(config, { login }) {
  const employee = await withContext(config, (ctx) => disableEmployee(ctx, login));
  console.log(`Disabled ${employee.login}.`);
}

export async function resetPassword(config, options) {
  const password = await choosePassword(options);
  const employee = await withContext(config, (ctx) =>
    resetEmployeePassword(ctx, options.login, password),
  );
  console.log(`Reset the password of ${employee.login}.${shown(password, options)}`);
}
