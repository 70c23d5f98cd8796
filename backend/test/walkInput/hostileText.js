import assert from 'node:assert/strict';
import test from 'node:test';
import { send } from '../support/chat.js';
import { CENTRE } from '../support/walks/consoleCalls.js';
import { begin, bodyFields, withValue } from '../support/walks/inputs.js';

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
