import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import test from 'node:test';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { id } from '#rules/fields.js';
import { writeCursor } from '../app/models/paging.js';
import { send } from './support/chat.js';
import { PASSWORD, PROFILE } from './support/people.js';
import { answersTo, serverForWalks } from './support/walks/calls.js';
import { CENTRE } from './support/walks/consoleCalls.js';
import { dumpTables } from './support/walks/snapshot.js';

const logged = [];
const logStream = { write: (line) => logged.push(line) };
const { world, begin } = serverForWalks({ LOG_LEVEL: '' }, { logStream });

const SEED = 20270301;
const TRIES_A_FIELD = Number(process.env.TRIES_A_FIELD ?? 3);

const awkward = fc.constantFrom(
  ...[null, true, [], {}, [[]], [null], { toString: 1 }, { length: 1 }],
  ...[0, -1, 1.5, 32_768, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, '1e9', '９９'],
  ...['', ' ', '\0', 'a\0b', '%', '\\', '..', '__proto__', 'constructor', '𠮷'.repeat(3000)],
  ...['0000-01-01', '1900-01-01', '2199-12-31', '2027-02-30', 'infinity', '24:00'],
  ...['1900-01-01T00:00:00Z', '2199-12-31T23:59:59-23:59', '00000000-0000-0000-0000-000000000000'],
);
const anything = fc.oneof(
  { arbitrary: awkward, weight: 4 },
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);
const inJson = fc.oneof({ arbitrary: anything, weight: 9 }, fc.constantFrom('\ud800', undefined));
const inAddress = anything.map((value) =>
  typeof value === 'string' ? value : JSON.stringify(value),
);
const cursorPart = fc.oneof(awkward, fc.uuid(), fc.constantFrom(1, '2027-03-01T00:00:00.000Z'));
const cursors = fc.array(cursorPart, { minLength: 1, maxLength: 3 }).map(writeCursor);

const pathsIn = (value, path) => [
  path,
  ...(value?.constructor === Object || Array.isArray(value)
    ? Object.keys(value).flatMap((key) => pathsIn(value[key], [...path, key]))
    : []),
];

function withValue(target, [key, ...rest], value) {
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = rest.length > 0 ? withValue(copy[key], rest, value) : value;
  return copy;
}

const bodyFields = ({ requestBody }) => {
  const schema = requestBody?.content['application/json'].schema;
  return (schema?.anyOf?.[0] ?? schema)?.properties ?? {};
};

/** Each place where the route takes input, whether or not its call uses it, with what to put there. */
function fieldsOf({ params, body, operation }) {
  const inQuery = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  const unused = Object.keys(bodyFields(operation)).filter((name) => !(name in body));
  return [
    ...Object.keys(params).map((name) => [['params', name], inAddress]),
    ...inQuery.map(({ name }) => [['query', name], name === 'cursor' ? cursors : inAddress]),
    ...pathsIn(body, ['body'])
      .slice(1)
      .map((path) => [path, inJson]),
    ...unused.map((name) => [['body', name], inJson]),
  ];
}

const takes = (name) => (call) => call.operation.parameters?.some((one) => one.name === name);
const errorsLogged = () => logged.splice(0).filter((line) => JSON.parse(line).level >= 50);

test('generated bad input in any field of any route never gives a 500', async () => {
  const { calls, attempt } = await begin();
  const faults = [];
  const statuses = new Set();
  let seed = SEED;
  for (const call of calls) {
    for (const [path, values] of fieldsOf(call)) {
      const numRuns = TRIES_A_FIELD * (values === cursors ? 3 : 1);
      for (const value of fc.sample(values, { seed: seed++, numRuns })) {
        const { status } = await attempt(withValue(call, path, value));
        statuses.add(status);
        if (status >= 500)
          faults.push(`${call.route} ${path} = ${JSON.stringify(value)} ${errorsLogged()}`);
      }
    }
  }
  assert.deepEqual(faults, []);
  for (const status of [200, 400, 404]) assert.ok(statuses.has(status));
});

test('a real id of an unexpected kind never gives a 500', async () => {
  const { life, calls, attempt } = await begin();
  const { mei, unfinished, suspended, staff, wei, met, chatRequest } = life;
  const halfway = await world.account();
  await halfway.ok.put('/me/profile', { ...PROFILE, photos: [(await halfway.upload()).body.url] });
  const departed = await world.member();
  await departed.ok.delete('/me', { password: PASSWORD });
  const rewind = await life.checkpoint();

  const odd = { mei, unfinished, halfway, suspended, departed, staff, wei, met, chatRequest };
  const faults = [];
  for (const call of calls) {
    for (const [path] of fieldsOf(call)) {
      const given = path.reduce((value, key) => value?.[key], call);
      if (!path.at(-1).endsWith('Id') && !id.safeParse(given).success) continue;
      for (const [kind, other] of Object.entries(odd)) {
        const { status } = await attempt(withValue(call, path, other.id), rewind);
        if (status >= 500) faults.push(`${call.route} ${path} = ${kind} ${errorsLogged()}`);
      }
    }
  }
  assert.deepEqual(faults, []);
});

test('a body that is malformed, or of the wrong kind, never gives a 500', async () => {
  const { calls, attempt } = await begin();
  const bodies = [
    ['application/json', '{"text":'],
    ['application/json', 'null'],
    ['application/json', '{"__proto__":{"role":"staff"}}'],
    ['application/json', `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
    ['text/plain', 'hello'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form-data; name="file"'],
  ];
  for (const call of calls.filter(({ body, withPhoto }) => body || withPhoto)) {
    for (const [type, body] of bodies) {
      const headers = { 'content-type': type };
      const { status } = await attempt({ ...call, withPhoto: false, headers, body });
      assert.ok(status < 500, `${call.route} with ${type} ${body.slice(0, 40)}`);
    }
  }
});

test('an address that cannot be read gets the usual refusal, which does not quote it', async () => {
  const unknown = await world.guest.get('/missing');
  for (const address of ['/members/%zz<b>', `/members/${'a'.repeat(500)}`]) {
    const { status, body } = await world.guest.get(address);
    assert.deepEqual([status, body], [404, unknown.body]);
  }
});

test('generated bad frames are refused, and the socket carries on', async () => {
  const { life, frames } = await begin();
  const socket = await life.mei.connect();
  logged.length = 0;
  const { text, ...photoFrame } = { ...frames[0], photoUrl: life.upload.url };
  const changed = [...frames, { ...frames[0], replyToSeq: 1 }, photoFrame].map((frame) =>
    fc
      .tuple(fc.constantFrom(...Object.keys(frame)), inJson)
      .map(([field, value]) => ({ ...frame, clientId: randomUUID(), [field]: value })),
  );
  const generated = fc.sample(fc.oneof(anything, ...changed), {
    seed: SEED,
    numRuns: 100 * TRIES_A_FIELD,
  });
  generated.forEach(socket.send);
  for (const raw of ['', '{"type":', Buffer.from([0xff, 0xfe])]) socket.socket.send(raw);

  assert.equal((await send(socket, life.chat.id, text)).state, 'sent');
  await socket.settle();
  const codes = new Set(socket.frames.map(({ code }) => code));
  assert.ok(codes.has('invalidFrame') && codes.has('invalidInput') && !codes.has('serverError'));
  assert.deepEqual(errorsLogged(), []);
});

// As long as the shortest field allows.
const HOSTILE = `<b>&lt;"');--\\%$1{}?`;
const NOT_PROSE = /^(login|code|refreshToken|phone|birthDate|validUntil)$|password|Url$/i;

const newestReport = ({ staff }, { id }) => staff.ok.get(`/staff/reports/${id}`);
const meetingFile = ({ staff }, { id }) => staff.ok.get(`/staff/introductions/${id}`);
/** Where to look when a route's own answer does not repeat the text. */
const SHOWN_ELSEWHERE = [
  [/\/reports$/, newestReport],
  [/^POST \/introductions\//, meetingFile],
];

test('markup and SQL in every text field come back as the same text', async () => {
  const { life, calls, perform } = await begin();
  const room = ({ route }, name) => name === 'room' && route.includes('/introductions');
  const lost = [];
  let fields = 0;
  for (const call of calls) {
    for (const [name, { type, format, pattern, enum: codes }] of Object.entries(
      bodyFields(call.operation),
    )) {
      if (type !== 'string' || format || pattern || codes || NOT_PROSE.test(name)) continue;
      if (room(call, name))
        await life.staff.ok.put('/staff/centres/taipei', { ...CENTRE, rooms: ['A', HOSTILE] });
      const { body } = await perform(withValue(call, ['body', name], HOSTILE));
      const [, read] = SHOWN_ELSEWHERE.find(([routes]) => routes.test(call.route)) ?? [];
      const shown = JSON.stringify([body, await read?.(life, body)]);
      if (!shown.includes(JSON.stringify(HOSTILE))) lost.push(`${call.route} ${name}`);
      fields++;
      await life.rewind();
    }
  }
  assert.deepEqual(lost, []);
  assert.ok(fields > 40);
});

test('they do in a message, its quote and searches, which match them literally', async () => {
  const { mei, hao, staff, chat } = (await begin()).life;
  const socket = await mei.connect();
  const { message } = await send(socket, chat.id, HOSTILE);
  const reply = await send(socket, chat.id, { text: '好', replyToSeq: message.seq });
  assert.equal(reply.message.replyTo.text, HOSTILE);

  const search = async (q) => (await hao.ok.get(`/chat/search?q=${encodeURIComponent(q)}`)).items;
  for (const q of [HOSTILE, '%', '\\'])
    assert.deepEqual(
      (await search(q)).map((found) => found.message.text),
      [HOSTILE],
    );
  assert.deepEqual(await search('_'), []);
  for (const q of ['%', '_', "' or 1=1 --"])
    assert.deepEqual((await staff.ok.get(`/staff/members?q=${encodeURIComponent(q)}`)).items, []);
});

test('they do in the calendar file, where no text can start a line of its own', async () => {
  const { staff, guest, confirmed } = (await begin()).life;
  const address = `${HOSTILE}, 台北市大安區𠮷祥路\\n一段\r\nATTENDEE:a\nURL:b\rEND:VEVENT${'𠮷'.repeat(60)}`;
  await staff.ok.put('/staff/centres/taipei', { ...CENTRE, address });
  const lines = (await guest.ok.get(confirmed.calendarUrl))
    .replace(/\r\n[ \t]/g, '')
    .split(/\r\n|\r|\n/);
  const location = lines
    .find((line) => line.startsWith('LOCATION:'))
    .replace(/\\(.)/g, (_, escaped) => (escaped === 'n' ? '\n' : escaped));
  assert.ok(location.endsWith(address.replace(/\r\n?/g, '\n')), location);
  assert.deepEqual(
    lines.filter((line) => /^(ATTENDEE|URL|END:VEVENT)/.test(line)),
    ['END:VEVENT'],
  );
});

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

test('a forged cursor with an extreme number never gives a 500', async () => {
  const { calls, attempt } = await begin();
  const other = randomUUID();
  const keys = [1e308, 1e15, -1e15].flatMap((n) => [[n], [n, other], [n, other, 1], [1, n, other]]);
  for (const call of calls.filter(takes('cursor'))) {
    for (const key of keys) {
      const { status } = await attempt(withValue(call, ['query', 'cursor'], writeCursor(key)));
      assert.ok(status < 500, `${call.route} ${key}`);
    }
  }
});

test('every list holds 100 rows a page', async () => {
  const { calls, attempt } = await begin();
  assert.ok(calls.filter(takes('cursor')).every(takes('limit')));
  for (const call of calls.filter(takes('limit'))) {
    const page = (limit) => attempt(withValue(call, ['query', 'limit'], limit));
    assert.equal((await page(100)).status, 200, call.route);
    const { status, body } = await page(101);
    assert.deepEqual([status, body.code], [413, 'pageTooLarge'], call.route);
  }
});
