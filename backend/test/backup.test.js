import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { contentsOf, emptyInstall, post, withDatabase } from './support/installs.js';
import { runCommand, startServerProcess } from './support/process.js';

const AWKWARD = 'line\nbreak \u2028 "quoted" \\ 😀';

let original;
let archive;
let password;

before(async () => {
  original = await emptyInstall();
  archive = path.join(original.DATA_DIR, 'backup.tgz');
  const server = await startServerProcess({ ...original, SAMPLE_DATA: '1' });
  [, password] = server.output.match(/with the password (\S+)/);
  assert.equal(await server.kill(), 0);
  await withDatabase(original, (db) =>
    db.execute(sql`update profiles set bio = ${AWKWARD} where nickname = '林小晴'`),
  );
  const { status, output } = await runCommand(['backup', archive], original);
  assert.equal(status, 0, output);
});

// Under test:postgres this also moves an install from one kind of database to the other.
test('a backup restores into an empty place with everything equal, and people sign in', async (t) => {
  const copy = await emptyInstall({ embedded: true });
  const { status, output } = await runCommand(['restore', archive], copy);
  assert.equal(status, 0, output);
  const contents = await contentsOf(copy);
  assert.ok(contents.profiles.length > 290 && contents.messages.length > 30);
  assert.deepEqual(contents, await contentsOf(original));
  assert.equal(statSync(archive).mode & 0o077, 0);

  const server = await startServerProcess(copy);
  t.after(() => server.kill());
  for (const who of ['woman', 'man', 'unverified', 'staff', 'agent', 'editor']) {
    assert.equal(
      (await post(server, '/auth/login', { login: `${who}@example.com`, password })).status,
      200,
    );
  }
  assert.equal(
    (await post(server, '/auth/register', { login: '0912345678', password, acceptTerms: true }))
      .status,
    201,
  );
});

test('nothing that exists is overwritten', async () => {
  assert.match((await runCommand(['restore', archive], original)).output, /already holds data/);
  assert.match((await runCommand(['backup', archive], original)).output, /already exists/);
});

test('a damaged archive is refused before anything is written', async () => {
  const bytes = readFileSync(archive);
  const flipped = Buffer.from(bytes);
  flipped[Math.floor(bytes.length * 0.8)] ^= 0xff;
  const place = await emptyInstall();
  const file = path.join(place.DATA_DIR, 'damaged.tgz');
  for (const damaged of [flipped, bytes.subarray(0, -5000), Buffer.from('not an archive')]) {
    writeFileSync(file, damaged);
    const { status, output } = await runCommand(['restore', file], place);
    assert.deepEqual([status, /is damaged/.test(output)], [1, true], output);
    assert.equal(existsSync(path.join(place.DATA_DIR, 'secret.key')), false);
  }
});
