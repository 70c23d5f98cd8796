import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { renewSamplePositions } from '../../sample/nearby.js';
import { CROWD_LOGINS, SAMPLE_LOGINS } from '../../sample/signIns.js';
import { HERE, names, nearby, placed } from '../support/browsing.js';
import { world } from '../support/sharedWorld.js';

test("days later the sample's crowd is still nearby, and nobody else is", async () => {
  await placed('Crowd', HERE, { login: CROWD_LOGINS[0] });
  await placed('Trying it', HERE, { login: SAMPLE_LOGINS.woman });
  await placed('Real', HERE);
  world.clock.advance(3 * DAY);
  await renewSamplePositions(world.ctx);
  await world.runDueJobs();
  assert.deepEqual(names(await nearby(await world.member())), ['Crowd']);
});
