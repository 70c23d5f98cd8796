import assert from 'node:assert/strict';
import { test } from 'node:test';
import { POSTS_A_DAY } from '#rules/support.js';
import { MINUTE, taiwanInstant } from '#rules/time.js';
import { auditLog } from '../app/models/tables/moderation.js';
import { announce } from '../app/services/announce.js';
import { purgePhotos } from '../app/services/photos.js';
import { setStatus } from '../app/services/standing.js';
import { eventBody, PERK, TICKET } from './support/community.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

const valuesAt = async (actor, url, field) =>
  (await actor.ok.get(url)).items.map((item) => item[field]);
const addPerk = async (changes) =>
  (await world.employee('editor')).ok.post('/staff/perks', { ...PERK, ...changes });

test("an agent's reply answers a ticket and notifies; the member's reopens it", async () => {
  const [member, agent] = [await world.member(), await world.employee('agent')];
  const [phone, desk] = [await member.connect(), await agent.connect()];
  const screenshotUrl = (await member.upload()).body.url;
  const { id, state } = await member.ok.post('/tickets', { ...TICKET, screenshotUrl });
  assert.equal(state, 'open');
  await desk.next('changed', ({ topics }) => topics.includes('Tickets'));
  const opened = await agent.ok.get(`/staff/tickets/${id}`);
  assert.equal((await world.guest.get(opened.screenshotUrl)).status, 200);

  await agent.ok.post(`/staff/tickets/${id}/messages`, { text: 'Try a smaller one.' });
  const { notification } = await phone.next('notification');
  assert.deepEqual([notification.kind, notification.params], ['ticketAnswered', { ticketId: id }]);
  assert.equal((await member.ok.get(`/tickets/${id}`)).state, 'answered');
  assert.equal((await agent.ok.post(`/staff/tickets/${id}/close`)).state, 'closed');

  const reopened = await member.ok.post(`/tickets/${id}/messages`, { text: 'Still stuck.' });
  assert.equal(reopened.state, 'open');
  assert.deepEqual(
    reopened.messages.map(({ from, text }) => `${from}: ${text}`),
    ['agent: Try a smaller one.', 'member: Still stuck.'],
  );
  const log = await world.ctx.db.select().from(auditLog);
  assert.deepEqual(log.map(({ action }) => action).sort(), [
    'ticketAnswered',
    'ticketClosed',
    'ticketRead',
  ]);
});

test('the longest wait comes first, and adding a message keeps the place', async () => {
  const [member, agent] = [await world.member(), await world.employee('agent')];
  const ids = [];
  for (const subject of ['first', 'second', 'third']) {
    ids.push((await member.ok.post('/tickets', { ...TICKET, subject })).id);
    world.clock.advance(MINUTE);
  }
  await agent.ok.post(`/staff/tickets/${ids[1]}/messages`, { text: 'Done.' });
  assert.deepEqual(await valuesAt(agent, '/staff/tickets?state=answered', 'subject'), ['second']);
  for (const id of ids.slice(0, 2)) await member.ok.post(`/tickets/${id}/messages`, { text: '?' });
  assert.deepEqual(await valuesAt(agent, '/staff/tickets', 'subject'), [
    'first',
    'third',
    'second',
  ]);
});

test('a ticket is closed to other members, editors and vendors', async () => {
  const [member, other] = [await world.member(), await world.member()];
  const { id } = await member.ok.post('/tickets', TICKET);
  assert.deepEqual(await valuesAt(other, '/tickets', 'id'), []);
  assertRefused(await other.get(`/tickets/${id}`), 404, 'notFound');
  assertRefused(await other.post(`/tickets/${id}/messages`, { text: 'Hi' }), 404, 'notFound');
  const screenshotUrl = member.photos[0];
  const { body } = await other.post('/tickets', { ...TICKET, screenshotUrl });
  assert.deepEqual(body.fields, { screenshotUrl: 'unknownPhoto' });

  const vendor = await world.employee('agent', { vendorName: PERK.vendorName });
  for (const outsider of [other, vendor, await world.employee('editor')]) {
    for (const url of ['/staff/tickets', `/staff/tickets/${id}`])
      assertRefused(await outsider.get(url), 403, 'forbidden');
  }
});

test('a suspended member and a newcomer reach customer service, and nothing else', async () => {
  const [suspended, staff] = [await world.member(), await world.employee('staff')];
  await setStatus(world.ctx, suspended.id, 'suspended');
  for (const customer of [suspended, await world.account()]) {
    const { id } = await customer.ok.post('/tickets', TICKET);
    await staff.ok.post(`/staff/tickets/${id}/messages`, { text: 'We are looking into it.' });
    assert.deepEqual(await valuesAt(customer, '/notifications', 'kind'), ['ticketAnswered']);
    for (const url of ['/events', '/perks', '/news'])
      assert.equal((await customer.get(url)).status, 403);
  }
});

test('a member has a daily limit on posts', async () => {
  const member = await world.member();
  for (let sent = 0; sent < POSTS_A_DAY; sent++) await member.ok.post('/tickets', TICKET);
  assertRefused(await member.post('/tickets', TICKET), 429, 'tooManyPosts');
});

test('a perk is listed through its last day in Taiwan, and a draft never', async () => {
  const [member, perk, draft] = [
    await world.member(),
    await addPerk(),
    await addPerk({ published: false }),
  ];
  assertRefused(await member.get(`/perks/${draft.id}`), 404, 'notFound');
  world.clock.set(taiwanInstant(PERK.validUntil, '23:59'));
  assert.deepEqual(await valuesAt(member, '/perks', 'id'), [perk.id]);
  world.clock.advance(MINUTE);
  assert.deepEqual(await valuesAt(member, '/perks', 'id'), []);
  const late = await member.post(`/perks/${perk.id}/questions`, { text: 'Still on?' });
  assertRefused(late, 409, 'perkExpired');
});

test("a perk thread is private to its member and to that vendor's agents", async () => {
  const [member, other] = [await world.member(), await world.member()];
  const [coffee, flowers] = [await addPerk(), await addPerk({ vendorName: 'Flowers' })];
  const ask = (perk, text) => member.ok.post(`/perks/${perk.id}/questions`, { text });
  const [decaf, roses] = [await ask(coffee, 'Decaf?'), await ask(flowers, 'Roses?')];
  const vendor = await world.employee('agent', { vendorName: '台北coffee' });
  const queue = '/staff/perk-questions';
  assert.deepEqual(await valuesAt(vendor, queue, 'text'), ['Decaf?']);
  assert.deepEqual(await valuesAt(await world.employee('agent'), queue, 'text'), [
    'Decaf?',
    'Roses?',
  ]);
  assertRefused(await (await world.employee('editor')).get(queue), 403, 'forbidden');
  assertRefused(await vendor.get(`${queue}/${roses.id}`), 404, 'notFound');
  assert.ok(!JSON.stringify(await vendor.ok.get(`${queue}/${decaf.id}`)).includes(member.id));

  const answer = ({ id }, text) => vendor.post(`${queue}/${id}/reply`, { text });
  assertRefused(await answer(roses, 'No.'), 404, 'notFound');
  await answer(decaf, 'Yes.');
  assertRefused(await answer(decaf, 'No.'), 409, 'alreadyAnswered');
  assert.deepEqual(await valuesAt(vendor, `${queue}?state=answered`, 'reply'), ['Yes.']);
  assert.equal((await member.ok.get(`/perks/${coffee.id}`)).questions[0].reply, 'Yes.');
  assert.deepEqual(await valuesAt(member, '/notifications', 'kind'), ['perkAnswered']);
  assert.deepEqual((await other.ok.get(`/perks/${coffee.id}`)).questions, []);
});

test('tickets and questions are exported, and go with the account', async () => {
  const [member, agent, perk] = [
    await world.member(),
    await world.employee('agent'),
    await addPerk(),
  ];
  const screenshotUrl = (await member.upload()).body.url;
  const { id } = await member.ok.post('/tickets', { ...TICKET, screenshotUrl });
  await member.ok.post(`/tickets/${id}/messages`, { text: 'On Android.' });
  await member.ok.post(`/perks/${perk.id}/questions`, { text: 'Decaf?' });
  const parts = await announce(world.ctx, 'exporting', { userId: member.id });
  const { tickets, perkQuestions } = Object.assign({}, ...parts);
  assert.deepEqual([tickets[0].messages[0].text, perkQuestions[0].text], ['On Android.', 'Decaf?']);

  await member.ok.delete('/me', { password: member.password });
  for (const url of ['/staff/tickets', '/staff/perk-questions'])
    assert.deepEqual(await valuesAt(agent, url, 'id'), []);
  assert.equal((await world.guest.get(screenshotUrl)).status, 404);
});

test('the newest five announcements with a picture fill the carousel', async () => {
  const [member, editor] = [await world.member(), await world.employee('editor')];
  const pictureUrl = (await editor.upload()).body.url;
  for (const title of '1234567') {
    world.clock.advance(MINUTE);
    await editor.ok.post('/staff/news', { title, body: '…', ...(title !== '5' && { pictureUrl }) });
  }
  const body = { title: 'Draft', body: '…', pictureUrl, published: false };
  const draft = await editor.ok.post('/staff/news', body);
  assert.deepEqual(await valuesAt(member, '/news/carousel', 'title'), [...'76432']);
  assert.deepEqual(await valuesAt(member, '/news', 'title'), [...'7654321']);
  assertRefused(await member.get(`/news/${draft.id}`), 404, 'notFound');
  assertRefused(await (await world.employee('agent')).post('/staff/news', body), 403, 'forbidden');
});

test("a colleague's edit keeps an announcement's picture and date, or removes the picture", async () => {
  const [editor, colleague] = [await world.employee('editor'), await world.employee('staff')];
  const pictureUrl = (await editor.upload()).body.url;
  const item = await editor.ok.post('/staff/news', { title: 'Typo', body: '…', pictureUrl });
  world.clock.advance(MINUTE);
  const edited = { ...item, title: 'Fixed', version: 2 };
  assert.deepEqual(await colleague.ok.put(`/staff/news/${item.id}`, edited), edited);
  await colleague.ok.put(`/staff/news/${item.id}`, { ...edited, pictureUrl: null });
  await purgePhotos(world.ctx);
  assert.equal((await world.guest.get(pictureUrl)).status, 404);
});

test('of two saves made from one version, the later is refused and changes nothing', async () => {
  const editor = await world.employee('editor');
  const bodies = { events: eventBody(), perks: PERK, news: { title: 'Hours', body: 'Longer.' } };
  for (const [kind, body] of Object.entries(bodies)) {
    const { id, version } = await editor.ok.post(`/staff/${kind}`, body);
    const url = `/staff/${kind}/${id}`;
    const saves = await Promise.all(
      ['One', 'Other'].map((title) => editor.put(`${url}?version=${version}`, { ...body, title })),
    );
    const [won, lost] = saves.sort((one, other) => one.status - other.status);
    assertRefused(lost, 409, 'editedMeanwhile');
    assert.deepEqual(await editor.ok.get(url), won.body);
    await editor.ok.put(`${url}?version=${won.body.version}`, body);
  }
});
