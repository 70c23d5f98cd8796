import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import test from 'node:test';
import fc from 'fast-check';
import { id } from '#rules/fields.js';
import { writeCursor } from '../../app/models/paging.js';
import { send } from '../support/chat.js';
import { PASSWORD, PROFILE } from '../support/people.js';
import { begin, bodyFields, logged, withValue, world } from '../support/walks/inputs.js';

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
