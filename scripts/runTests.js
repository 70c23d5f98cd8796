// Runs the named test files, and those directly inside the named folders.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startPostgres } from './postgres.js';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { postgres: { type: 'boolean' }, serial: { type: 'boolean' } },
});

const testsIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name));
const files = positionals.flatMap((target) =>
  statSync(target).isDirectory() ? testsIn(target) : [target],
);
if (files.length === 0) throw new Error(`No tests in ${positionals.join(', ')}`);

const postgres = values.postgres ? await startPostgres() : null;
// Ctrl-C reaches the tests too; staying alive lets us remove the server afterwards.
process.on('SIGINT', () => {});
const concurrency = values.serial ? 1 : availableParallelism();
const tests = spawn(
  process.execPath,
  [
    '--test',
    '--test-reporter=spec',
    '--test-timeout=900000',
    `--test-concurrency=${concurrency}`,
    ...files,
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_POSTGRES_URL: postgres?.url ?? '' },
  },
);
const [status] = await once(tests, 'exit');
await postgres?.stop();
process.exit(status ?? 1);
