import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { openEmbedded } from '../app/database/embedded.js';
import { emptyInstall, post } from './support/installs.js';
import { runCommand, startServerProcess } from './support/process.js';

const env = await emptyInstall({ embedded: true });

test('the embedded database flushes every commit to disk', async (t) => {
  const { db, close } = await openEmbedded(path.join(env.DATA_DIR, 'database'));
  t.after(close);
  const flush = t.mock.method(fs, 'fsyncSync');
  for (let slot = 0; slot < 5; slot++) {
    const before = flush.mock.callCount();
    await db.execute(sql`insert into job_runs values (${`job${slot}`}, ${slot})`);
    assert.ok(flush.mock.callCount() > before);
  }
  await db.execute(sql`checkpoint`);
});

test('a second process is refused, and after kill -9 the folder opens with nothing lost', async (t) => {
  const account = { login: 'mei@example.com', password: 'correct horse', acceptTerms: true };

  const first = await startServerProcess(env);
  t.after(() => first.kill('SIGKILL'));
  const second = await runCommand(['serve'], { ...env, PORT: '0' });
  assert.equal(second.status, 1);
  assert.match(second.output, /Another process is using/);
  assert.equal((await post(first, '/auth/register', account)).status, 201);
  await first.kill('SIGKILL');

  const third = await startServerProcess(env);
  t.after(() => third.kill());
  assert.equal((await post(third, '/auth/login', account)).status, 200);
  assert.match(third.address, /127\.0\.0\.1/);
  assert.doesNotMatch(third.output, /Sample/);
  assert.equal((await post(third, '/stand-in/reset', account)).status, 404);
});
