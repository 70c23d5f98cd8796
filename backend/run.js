#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { Option, program } from 'commander';
import { EMPLOYEE_ROLES } from '#rules/vocabulary.js';
import { readConfig } from './app/config.js';
import { SetupError } from './app/errors.js';

if (existsSync('.env')) process.loadEnvFile();

// Loaded on demand, so that --help answers at once.
const action =
  (file, name) =>
  async (...args) =>
    (await import(file))[name](readConfig(process.env), ...args);

program
  .name('verified-singles')
  .description('Settings come from the environment or .env; see env.template.');

program
  .command('serve')
  .description('migrate, then serve the API and the web app')
  .action(action('./cli/serve.js', 'serve'));

const LOGIN = ['--login <login>', 'phone number or e-mail'];
const PASSWORD_STDIN = [
  '--password-stdin',
  'read the password from standard input instead of generating one',
];

const staff = program.command('staff').description('manage employees');
staff
  .command('add')
  .description('create an employee')
  .requiredOption(...LOGIN)
  .addOption(new Option('--role <role>').choices(EMPLOYEE_ROLES).makeOptionMandatory())
  .option('--name <name>', 'the name that members and colleagues see')
  .option('--vendor <vendor>', "limit an agent to this vendor's perk questions")
  .option(...PASSWORD_STDIN)
  .action(action('./cli/staff.js', 'add'));

staff
  .command('disable')
  .description('sign an employee out everywhere, and stop them signing in')
  .requiredOption(...LOGIN)
  .action(action('./cli/staff.js', 'disable'));
staff
  .command('reset-password')
  .description('give an employee a new password, enabling them again if disabled')
  .requiredOption(...LOGIN)
  .option(...PASSWORD_STDIN)
  .action(action('./cli/staff.js', 'resetPassword'));

program
  .command('backup <file>')
  .description('write the database, photos and keys to one archive')
  .action(action('./cli/backup.js', 'backup'));
program
  .command('restore <file>')
  .description('check an archive, and load it into an empty DATA_DIR and database')
  .action(action('./cli/restore.js', 'restore'));

try {
  await program.parseAsync();
} catch (error) {
  if (error.syscall && error.path)
    program.error(`Cannot use ${error.path} (${error.code}). Check that path, and DATA_DIR.`);
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
}
