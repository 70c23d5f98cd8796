import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inArray } from 'drizzle-orm';
import fc from 'fast-check';
import { ageAt } from '#rules/age.js';
import { mustHavesHold, scoreOf } from '#rules/score.js';
import { DAY, earlier } from '#rules/time.js';
import { zodiacOf } from '#rules/zodiac.js';
import { insertCandidates, refreshCandidate } from '../app/models/ranking/encoding.js';
import { findPerson } from '../app/models/ranking/people.js';
import { rankCandidates } from '../app/models/ranking/rank.js';
import { insertFollow, insertListEntry } from '../app/models/relations.js';
import { savePass } from '../app/models/suggestions/passes.js';
import { users } from '../app/models/tables/accounts.js';
import { criteria, profiles } from '../app/models/tables/profiles.js';
import { updateUser } from '../app/models/users.js';
import { withDerivedFields } from '../app/services/profiles.js';
import { setStatus } from '../app/services/standing.js';
import { readSuggestions } from '../app/services/suggestions/cards.js';
import { emptyTables } from './support/database.js';
import { PROFILE } from './support/people.js';
import { anyOther, anyPerson } from './support/population.js';
import { serverForTests } from './support/world.js';

const world = serverForTests();

// Some of the population have birthdays at each of these midnights, 29 February's among them.
const MOMENTS = [
  '2027-02-28T23:59:59+08:00',
  '2027-03-01T00:00:00+08:00',
  '2027-03-02T00:00:00+08:00',
  '2027-03-03T23:59:59+08:00',
];

/** Replaces the membership. Gives the same people with their ids. */
async function populate(given) {
  const { db } = world.ctx;
  await emptyTables(world.ctx);
  world.clock.set(MOMENTS[0]);
  const now = world.clock.now();
  const people = given.map((person) => ({ ...person, id: randomUUID() }));
  await db
    .insert(users)
    .values(people.map(({ id }) => ({ id, role: 'member', createdAt: now, lastActiveAt: now })));
  await db.insert(profiles).values(
    people.map((person) => ({
      ...withDerivedFields({ ...PROFILE, ...person }),
      ...(person.verified && { verification: 'verified', verifiedAt: now }),
      ...{ userId: person.id, photos: [], listed: true, createdAt: now },
    })),
  );
  await db.insert(criteria).values(people.map((one) => ({ ...one.criteria, userId: one.id })));
  const ids = people.map(({ id }) => id);
  await insertCandidates(world.ctx, inArray(profiles.userId, ids));
  return people;
}

const asOfNow = (person) => ({
  ...person,
  age: ageAt(person.birthDate, world.clock.now()),
  zodiac: zodiacOf(person.birthDate),
});

/** Everyone who suits the member, scored one by one by the rules alone. */
const bruteForce = (member, others) =>
  others
    .map(asOfNow)
    .filter((other) => other.gender !== member.gender && mustHavesHold(asOfNow(member), other))
    .map((other) => ({ id: other.id, score: scoreOf(asOfNow(member), other) }));

const highestFirst = (numbers) => numbers.toSorted((one, other) => other - one);
const byId = (rows) => Object.fromEntries(rows.map(({ id, score }) => [id, score]));

test('the SQL score and must-haves equal the rules’', async () => {
  const population = fc.array(anyPerson, { minLength: 40, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(population, fc.constantFrom(...MOMENTS), async (given, moment) => {
      const people = await populate(given);
      world.clock.set(moment);
      for (const member of people.slice(0, 8)) {
        const person = await findPerson(world.ctx, member.id);
        const ranked = await rankCandidates(world.ctx, person, { limit: people.length });
        assert.deepEqual(byId(ranked), byId(bruteForce(member, people)));
        const scores = ranked.map(({ score }) => score);
        assert.deepEqual(scores, highestFirst(scores));
        const topTwo = await rankCandidates(world.ctx, person, { limit: 2 });
        assert.deepEqual(
          topTwo.map(({ score }) => score),
          scores.slice(0, 2),
        );
      }
    }),
    { seed: 5, numRuns: 8, endOnFailure: true },
  );
});

const block = (ctx, ownerId, targetId) =>
  insertListEntry(ctx, { ownerId, kind: 'block', targetId });

const ARRANGE = {
  blocked: block,
  blocker: (ctx, me, other) => block(ctx, other, me),
  followed: insertFollow,
  friend: (ctx, me, other) =>
    Promise.all([insertFollow(ctx, me, other), insertFollow(ctx, other, me)]),
  passed: savePass,
  async dormant(ctx, _, other) {
    await updateUser(ctx, other, { lastActiveAt: earlier(ctx.clock.now(), 90 * DAY) });
    await refreshCandidate(ctx, other);
  },
  suspended: (ctx, _, other) => setStatus(ctx, other, 'suspended'),
};

test('each day’s list is as good as a brute-force oracle’s, in pools above and below 20', async () => {
  const pools = new Set();
  const population = fc.array(anyOther, { maxLength: 220, size: 'max' });
  await fc.assert(
    fc.asyncProperty(anyPerson, population, async (me, given) => {
      const [member, ...others] = await populate([me, ...given.map(({ person }) => person)]);
      for (const [index, { standing }] of given.entries())
        await ARRANGE[standing]?.(world.ctx, member.id, others[index].id);
      const eligible = others.filter((_, i) =>
        ['stranger', 'followed'].includes(given[i].standing),
      );

      const shown = new Set();
      const competing = ({ id, score }) => score - (shown.has(id) ? 3 : 0);
      for (const moment of MOMENTS) {
        world.clock.set(moment);
        const pool = bruteForce(member, eligible);
        const { items, shortBecause } = await readSuggestions(world.ctx, member.id, { limit: 20 });
        const chosen = items.map((card) => ({ id: card.member.id, score: card.score }));
        const scores = chosen.map(({ score }) => score);
        assert.deepEqual(
          scores,
          highestFirst(Object.keys(byId(chosen)).map((id) => byId(pool)[id])),
        );
        assert.deepEqual(
          highestFirst(chosen.map(competing)),
          highestFirst(pool.map(competing)).slice(0, 20),
        );
        assert.equal(shortBecause !== null, pool.length < 20);
        chosen.forEach(({ id }) => shown.add(id));
        pools.add(pool.length < 20 ? 'small' : 'large');
      }
    }),
    { seed: 20, numRuns: 16, endOnFailure: true },
  );
  assert.equal(pools.size, 2);
});

test('filters and verifiedOnly narrow the ranking and change no score', async () => {
  const { id } = await world.member({ criteria: { cities: ['tainan'], heightMin: 175 } });
  const man = (fields) => world.member({ gender: 'male', heightCm: 180, ...fields });
  const twelve = await man({ city: 'tainan', verified: true });
  const eleven = await man({ verified: true });
  const eight = await man({ heightCm: 170 });
  const rank = async (options) =>
    (
      await rankCandidates(world.ctx, await findPerson(world.ctx, id), { limit: 20, ...options })
    ).map((row) => [row.id, row.score]);

  const all = [
    [twelve.id, 12],
    [eleven.id, 11],
    [eight.id, 8],
  ];
  assert.deepEqual(await rank(), all);
  assert.deepEqual(await rank({ inOneQuery: true }), all);
  assert.deepEqual(await rank({ inOneQuery: true, limit: 2 }), all.slice(0, 2));
  assert.deepEqual(await rank({ verifiedOnly: true }), all.slice(0, 2));
  assert.deepEqual(await rank({ filters: { cities: ['taipei'] } }), all.slice(1));
  assert.deepEqual(await rank({ filters: { heightMax: 172, ageMin: undefined } }), all.slice(2));
  assert.deepEqual(await rank({ demoted: [twelve.id] }), [all[1], all[0], all[2]]);
});
