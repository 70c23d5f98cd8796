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

const staff = program.command('staff').description('manage employees');
staff
  .command('add')
  .description('create an employee')
  .requiredOption('--login <login>', 'phone number or e-mail')
  .addOption(new Option('--role <role>').choices(EMPLOYEE_ROLES).makeOptionMandatory())
  .option('--name <name>', 'the name that members and colleagues see')
  .option('--vendor <vendor>', "limit an agent to this vendor's perk questions")
  .option('--password-stdin', 'read the password from standard input instead of generating one')
  .action(action('./cli/staff.js', 'add'));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
}
