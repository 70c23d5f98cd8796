import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { systemClock } from '../../app/clock.js';
import { readConfig } from '../../app/config.js';
import { buildContext } from '../../app/context.js';
import { openDatabase } from '../../app/database/index.js';
import { claimSlot } from '../../app/models/jobRuns.js';
import { lockUser } from '../../app/models/users.js';
import { inTransaction } from '../../app/services/transaction.js';
import { seededRandom } from '../../sample/random.js';
import { send } from '../support/chat.js';
import { startCluster, until } from '../support/cluster.js';
import { contentsOf, emptyInstall } from '../support/installs.js';
import { addEmployee, addMember } from '../support/people.js';
import { runCommand } from '../support/process.js';
import { openSocket } from '../support/socket.js';

// They start together on an empty database and folder, so they race to migrate and to make the key.
const env = await emptyInstall({ embedded: false });
const cluster = await startCluster(env, 3, seededRandom(1));
const [first, second, third] = cluster.servers;
const config = readConfig(env);
const database = await openDatabase(config);
const ctx = await buildContext({ config, database, clock: systemClock });
after(() => Promise.all([cluster.stop(), database.close()]));

test('typing, notifications, blocks and suspensions cross between processes', async () => {
  const [mei, hao, staff] = [
    await addMember(ctx),
    await addMember(ctx, { gender: 'male' }),
    await addEmployee(ctx),
  ];
  const [hers, his] = [
    await openSocket(first.address, mei.accessToken),
    await openSocket(second.address, hao.accessToken),
  ];
  const onThird = async (...call) => {
    const { status, body } = await cluster.attempt(third, ...call);
    assert.ok(status < 300, JSON.stringify(body));
    return body;
  };

  await onThird(mei, 'PUT', `/follows/${hao.id}`);
  await onThird(hao, 'PUT', `/follows/${mei.id}`);
  // These servers keep real time, so the noon reminder may come first.
  for (const socket of [hers, his])
    await socket.next('notification', ({ notification }) => notification.kind === 'becameFriends');

  const { id } = await onThird(mei, 'POST', '/conversations', { memberId: hao.id });
  assert.equal((await send(hers, id, '嗨')).state, 'sent');
  his.send({ type: 'typing', conversationId: id });
  assert.equal((await hers.next('typing')).conversationId, id);

  await onThird(mei, 'PUT', `/blocks/${hao.id}`);
  assert.equal((await send(his, id, '在嗎')).state, 'failed');
  await onThird(mei, 'DELETE', `/blocks/${hao.id}`);
  await onThird(staff, 'POST', `/staff/members/${hao.id}/suspend`, { reason: '詐騙' });
  await his.next('changed', ({ topics }) => topics.includes('Me'));
  assert.equal((await send(his, id, '在嗎')).code, 'suspended');
});

test("a job's period is claimed once, however many ask at once", async () => {
  const claims = await Promise.all(Array.from({ length: 10 }, () => claimSlot(ctx, 'example', 5)));
  assert.equal(claims.filter(Boolean).length, 1);
  assert.deepEqual(
    [await claimSlot(ctx, 'example', 5), await claimSlot(ctx, 'example', 6)],
    [false, true],
  );
});

test('a backup taken while members join restores whole', async () => {
  const archive = path.join(env.DATA_DIR, 'backup.tgz');
  let result;
  runCommand(['backup', archive], env).then((finished) => (result = finished));
  await until(() => addMember(ctx).then(() => result), 'the backup');
  assert.equal(result.status, 0, result.output);

  const copy = await emptyInstall({ embedded: false });
  const { status, output } = await runCommand(['restore', archive], copy);
  assert.equal(status, 0, output);
  const contents = await contentsOf(copy);
  const photos = contents.profiles.filter(Boolean).flatMap((line) => JSON.parse(line).photos);
  assert.ok(photos.length >= 3);
  for (const { id } of photos) assert.ok(contents[`photos/${id.slice(0, 2)}/${id}-full.jpg`]);
  assert.match(
    (await runCommand(['restore', archive], { ...copy, DATA_DIR: (await emptyInstall()).DATA_DIR }))
      .output,
    /The database already holds data/,
  );
});

test('SIGTERM finishes the request in hand, and then exits', async () => {
  const member = await addMember(ctx);
  let answer;
  await inTransaction(ctx, async (holding) => {
    await lockUser(holding, member.id);
    answer = cluster.attempt(first, member, 'PATCH', '/me/settings', { showNearby: true });
    await until(
      async () =>
        (
          await ctx.db.execute(
            "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
          )
        ).rows.length > 0,
      'the request',
    );
    first.kill('SIGTERM');
    await until(
      () =>
        fetch(`${first.address}/health`).then(
          ({ ok }) => !ok,
          () => true,
        ),
      'the port to close',
    );
  });
  assert.equal((await answer).body.profile.showNearby, true);
  assert.equal(await first.exited, 0);
});
