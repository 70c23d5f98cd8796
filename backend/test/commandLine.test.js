import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { freePort } from '../../scripts/postgres.js';
import { emptyInstall, post, withDatabase } from './support/installs.js';
import { runCommand, startServerProcess } from './support/process.js';

const env = await emptyInstall();

async function assertStops(args, settings, advice) {
  const { status, output } = await runCommand(args, { ...env, ...settings });
  const lines = output.replace('Opening the database…\n', '').trim().split('\n');
  assert.deepEqual([status, lines.length], [1, 1], output);
  assert.match(lines[0], advice);
}

test('--help names every command', async () => {
  assert.match((await runCommand(['--help'], env)).output, /serve[^]*staff[^]*backup[^]*restore/);
});

test('employees are added, disabled and given a new password', async (t) => {
  const staff = async (words, input) =>
    (await runCommand(['staff', ...words.split(' ')], env, input)).output;
  await staff(
    'add --login Mei@Example.com --role agent --vendor 花店 --password-stdin',
    'typed password\r\n',
  );
  const [, first] = (await staff('add --login 0912-345-678 --role staff')).match(/Password: (\S+)/);
  const [, second] = (await staff('reset-password --login +886912345678')).match(/Password: (\S+)/);
  await staff('add --login gone@example.com --role editor --password-stdin', 'typed password');
  await staff('disable --login gone@example.com');
  await assertStops(['staff', 'disable', '--login', 'nobody@example.com'], {}, /No employee/);

  const server = await startServerProcess(env);
  t.after(() => server.kill());
  const roleOf = async (login, password) =>
    (await post(server, '/auth/login', { login, password })).body.user?.role;
  assert.equal(await roleOf('mei@example.com', 'typed password'), 'agent');
  assert.equal(await roleOf('0912345678', first), undefined);
  assert.equal(await roleOf('0912345678', second), 'staff');
  assert.equal(await roleOf('gone@example.com', 'typed password'), undefined);
});

test('a bad setting, a busy port or an unreachable database stops it with one line', async (t) => {
  await assertStops(['serve'], { PORT: 'eighty' }, /^Set PORT to a port/);
  await assertStops(['serve'], { TRUST_PROXY: 'true' }, /^Set TRUST_PROXY/);
  await assertStops(
    ['serve'],
    { DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${await freePort()}/db` },
    /^Cannot reach PostgreSQL(?!.*hunter2)/,
  );
  const busy = createServer().listen(0, '127.0.0.1');
  t.after(() => busy.close());
  await once(busy, 'listening');
  await assertStops(['serve'], { PORT: String(busy.address().port) }, /is in use/);
});

test('a database from a newer release is refused', async () => {
  await withDatabase(env, (db) =>
    db.execute(
      "insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)",
    ),
  );
  await assertStops(['serve'], { PORT: '0' }, /newer release/);
});
