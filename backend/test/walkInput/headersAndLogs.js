import assert from 'node:assert/strict';
import test from 'node:test';
import { sql } from 'drizzle-orm';
import { send } from '../support/chat.js';
import { PASSWORD } from '../support/people.js';
import { answersTo } from '../support/walks/calls.js';
import { begin, logged, world } from '../support/walks/inputs.js';
import { dumpTables } from '../support/walks/snapshot.js';

test('every answer carries the security headers, and none is cached but a photo', async () => {
  const { calls, attempt } = await begin();
  const pages = ['GET /app/', 'GET /missing', 'GET /me'].map((route) => ({ route, by: 'guest' }));
  for (const call of [...calls.filter(({ route }) => route.startsWith('GET')), ...pages]) {
    const { headers } = await attempt(call);
    assert.equal(headers['x-content-type-options'], 'nosniff', call.route);
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.match(headers['strict-transport-security'], /max-age=\d{8}/);
    assert.equal(headers['access-control-allow-origin'], undefined);
    const policy = headers['content-security-policy'].split(';');
    for (const source of ['default-src', 'script-src', 'frame-ancestors', 'base-uri'])
      assert.ok(policy.includes(`${source} 'self'`), source);
    assert.ok(policy.includes("object-src 'none'"));
    assert.doesNotMatch(policy.join(), /https?:|\*|unsafe-eval/);
    if (call.operation)
      assert.match(
        headers['cache-control'],
        call.route.endsWith('.jpg') ? /^private/ : /^no-store$/,
      );
  }
});

/** Until undone, the database refuses every new or changed row, quoting it in its error. */
async function refuseWrites() {
  const tables = Object.keys(await dumpTables(world.ctx)).filter((name) => name !== 'allowances');
  const alterAll = (change) =>
    world.ctx.db.execute(
      sql.raw(
        `do $$ begin ${tables.map((name) => `alter table "${name}" ${change};`).join('')} end $$`,
      ),
    );
  await alterAll('add constraint broken check (false) not valid');
  return () => alterAll('drop constraint broken');
}

test('logs are JSON and hold no secret, words or position, even when queries fail', async (t) => {
  const { life, calls, frames, attempt, perform } = await begin();
  logged.length = 0;
  for (const call of calls) await attempt(call);
  const socket = await life.mei.connect();
  for (const frame of frames) await answersTo(socket, frame);
  await life.rewind();

  const repair = await refuseWrites();
  t.after(repair);
  assert.equal((await send(socket, life.chat.id, '«mei.message»')).code, 'serverError');
  for (const call of calls.filter(({ at, route }) => !at && route !== 'POST /auth/logout')) {
    const { status, body } = await perform(call);
    if (status === 500) assert.deepEqual(Object.keys(body), ['code', 'message']);
  }

  const entries = logged.map((line) => JSON.parse(line));
  assert.ok(entries.some(({ req }) => req?.route === '/nearby'));
  for (const table of ['messages', 'positions', 'users', 'tickets', 'sessions'])
    assert.ok(
      entries.some(({ err }) => err?.message.includes(`"${table}"`)),
      table,
    );

  const { mei, resetCode } = life;
  const secrets = [PASSWORD, 'battery staple', mei.accessToken, mei.refreshToken, resetCode.code];
  // Times and durations are numbers that could spell a code or a coordinate by chance.
  const text = JSON.stringify(entries.map(({ time, responseTime, ...entry }) => entry));
  for (const secret of [...secrets, '«', '@example.com', 'signature=', 'eyJ', '25.03', '121.56'])
    assert.ok(!text.includes(secret), `The log holds ${secret}`);
});
