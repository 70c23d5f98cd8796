import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#rules/time.js';
import { reports } from '../../app/models/tables/moderation.js';
import { perkQuestions } from '../../app/models/tables/perks.js';
import { receipts } from '../../app/models/tables/receipts.js';
import { ticketMessages, tickets } from '../../app/models/tables/tickets.js';
import { rowsOf } from '../support/browsing.js';
import { PERK, TICKET } from '../support/community.js';
import { world } from '../support/sharedWorld.js';

const KEY = { 'idempotency-key': 'one' };

test('a creation repeated with its key, even at once, happens once and gets the same answer', async () => {
  const [mei, hao] = [await world.member(), await world.member()];
  const perk = await (await world.employee('editor')).ok.post('/staff/perks', PERK);
  async function repeat(table, url, body) {
    const post = () => mei.post(url, body, KEY);
    const [first, ...others] = [...(await Promise.all([post(), post()])), await post()];
    for (const other of others) assert.deepEqual([other.status, other.body], [201, first.body]);
    assert.equal((await rowsOf(table)).length, 1, url);
    return first.body;
  }
  const ticket = await repeat(tickets, '/tickets', TICKET);
  assert.equal(ticket.subject, TICKET.subject);
  await repeat(ticketMessages, `/tickets/${ticket.id}/messages`, { text: 'Any news?' });
  await repeat(perkQuestions, `/perks/${perk.id}/questions`, { text: 'On Sundays?' });
  await repeat(reports, `/members/${hao.id}/reports`, { reason: 'scam' });
});

test("a key stands for one member's one request, and a refusal does not use it up", async () => {
  const [mei, hao] = [await world.member(), await world.member()];
  for (const [member, changes] of [[mei], [hao], [mei, { body: 'Another thing.' }]])
    await member.post('/tickets', { ...TICKET, ...changes }, KEY);
  assert.equal((await rowsOf(tickets)).length, 3);

  const start = async () => (await mei.post('/conversations', { memberId: hao.id }, KEY)).status;
  await mei.ok.put(`/blocks/${hao.id}`);
  assert.equal(await start(), 404);
  await mei.ok.delete(`/blocks/${hao.id}`);
  assert.equal(await start(), 201);
});

test('a kept answer cannot be read from its table, and goes after an hour', async () => {
  const mei = await world.member();
  await mei.post('/tickets', TICKET, KEY);
  world.clock.advance(HOUR);
  await world.runDueJobs();
  const [{ answer }] = await rowsOf(receipts);
  assert.ok(![answer, Buffer.from(answer, 'base64url')].join().includes(TICKET.subject));
  world.clock.advance(HOUR);
  await world.runDueJobs();
  assert.deepEqual(await rowsOf(receipts), []);
});
