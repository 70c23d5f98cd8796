import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { reports } from '../../app/models/tables/moderation.js';
import { befriend, chatting, texts } from '../support/chat.js';
import { leave, strangers, writeTo } from '../support/chatPeople.js';
import { PROFILE } from '../support/people.js';
import { world } from '../support/sharedWorld.js';
import { assertRefused } from '../support/world.js';

const filed = () => world.ctx.db.select().from(reports);

test('only the recipient sees a caution, and friends may move to LINE', async () => {
  const { mei, hao } = await strangers();
  assert.equal((await hao.say('我不常上這裡，加我賴')).caution, null);
  assert.equal((await mei.socket.next('message.new')).message.caution, 'offPlatform');
  await befriend(mei, hao);
  await hao.say('我不常上這裡，加我賴');
  await hao.say('保 證 獲 利，加我賴');
  const cautions = async (side) => (await side.history()).map(({ caution }) => caution);
  assert.deepEqual(await cautions(mei), ['investment', null, 'offPlatform']);
  assert.deepEqual(await cautions(hao), [null, null, null]);
});

test('a report keeps the chosen messages and no others, even once they are unsent', async () => {
  const { url, mei, hao } = await strangers();
  await hao.say('無關的話');
  await hao.say('難聽的話');
  const { photoUrl } = await hao.say({ photoUrl: (await hao.upload()).body.url });
  const report = { reason: 'harassment', seqs: [3, 2] };
  assertRefused(await mei.post(`${url}/reports`, { ...report, seqs: [9] }), 400, 'invalidInput');
  await mei.ok.post(`${url}/reports`, report);
  await hao.ok.delete(`${url}/messages/2`);
  await hao.ok.delete(`${url}/messages/3`);
  await world.runDueJobs();

  const [{ evidence, targetId }] = await filed();
  assert.deepEqual([targetId, texts(evidence.messages)], [hao.id, ['難聽的話', null]]);
  assert.equal((await mei.get(photoUrl)).status, 200);
  await mei.ok.post(`${url}/reports`, { reason: 'scam', block: true });
  assert.equal((await hao.attempt('喂')).code, 'notFound');
});

test('someone who blocks, renames and leaves can still be reported for 90 days, by the old name', async () => {
  const { mei, hao } = await chatting(world);
  await hao.say('威脅');
  await mei.say('請停止');
  await hao.ok.put(`/blocks/${mei.id}`);
  await hao.ok.put('/me/profile', { ...PROFILE, nickname: '新名字', photos: hao.photos });
  await leave(hao);
  await writeTo(mei, { nickname: '路人' });

  const { items, nextCursor } = await mei.ok.get('/chat/contacts?limit=1');
  const [contact] = (await mei.ok.get(`/chat/contacts?cursor=${nextCursor}`)).items;
  assert.deepEqual([items[0].nickname, contact.nickname], ['路人', '阿豪']);
  const address = `/chat/contacts/${contact.memberId}/reports`;
  await mei.ok.post(address, { reason: 'safety', block: true });
  const [{ evidence }] = await filed();
  assert.deepEqual([evidence.nickname, texts(evidence.messages)], ['阿豪', ['威脅', '請停止']]);

  world.clock.advance(90 * DAY);
  assertRefused(await mei.post(address, { reason: 'safety' }), 404, 'notFound');
});
