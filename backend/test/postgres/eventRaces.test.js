import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setVerification } from '../../app/services/standing.js';
import { eventBody } from '../support/community.js';
import { serverForTests } from '../support/world.js';

const world = serverForTests();

const addMembers = (length, fields) =>
  Promise.all(Array.from({ length }, () => world.member(fields)));

async function publish(changes) {
  const editor = await world.employee('editor');
  const { id } = await editor.ok.post('/staff/events', eventBody(changes));
  return {
    register: (member) => member.post(`/events/${id}/registrations`),
    edit: (edits) => editor.put(`/staff/events/${id}`, eventBody(edits)),
    read: () => editor.ok.get(`/staff/events/${id}`),
  };
}

test('30 members race for the last seat, and one gets it', async () => {
  const [event, members] = [await publish(), await addMembers(30)];
  const responses = await Promise.all(members.map(event.register));
  assert.deepEqual(responses.map(({ body }) => body.code ?? body.state).sort(), [
    ...Array(29).fill('quotaFull'),
    'registered',
  ]);
  assert.equal((await event.read()).taken.female, 1);
});

test("one member's simultaneous retries all give one registration", async () => {
  const [event, member] = [await publish(), await world.member()];
  const responses = await Promise.all(Array(10).fill(member).map(event.register));
  assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([201]));
  assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
});

test('lowering the capacity during a rush never overbooks', async () => {
  const [event, members] = [await publish({ capacityFemale: 10 }), await addMembers(10)];
  await Promise.all([event.edit({ capacityFemale: 3 }), ...members.map(event.register)]);
  const { taken, capacityFemale } = await event.read();
  assert.equal(taken.female, capacityFemale);
});

test('registering while the badge is revoked leaves no verified-only seat', async () => {
  const event = await publish({ capacityFemale: 10, verifiedOnly: true });
  const members = await addMembers(10, { verified: true });
  await Promise.all(
    members.flatMap((member) => [
      event.register(member),
      setVerification(world.ctx, member.id, 'unverified'),
    ]),
  );
  assert.equal((await event.read()).taken.female, 0);
});
