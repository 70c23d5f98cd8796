import { eq, inArray } from 'drizzle-orm';
import { snapToGrid } from '#rules/position.js';
import { DAY, earlier, HOUR, MINUTE } from '#rules/time.js';
import { recomputePopularity } from '../../app/models/browsing/popularity.js';
import { positions, profileViews } from '../../app/models/tables/members.js';
import { profiles } from '../../app/models/tables/profiles.js';
import { follows, listEntries } from '../../app/models/tables/relations.js';
import { block } from '../../app/services/relations.js';
import { CITY_CENTRES } from '../cityCentres.js';

const SPREAD_DEGREES = 0.06;

/** Attention goes one way only, so that nobody becomes friends without the chat that follows. */
function inventAttention({ woman, man, unverified, others }, earlierFollows, random, now) {
  const rows = { follows: [], favourites: [], views: [] };
  const admired = new Set(earlierFollows.map((row) => `${row.followerId} ${row.targetId}`));
  const sinceBothJoined = (one, other) =>
    earlier(
      now,
      random.between(MINUTE, Math.min(20 * DAY, now - Math.max(one.joinedAt, other.joinedAt))),
    );

  function admire(from, to, { follow, favourite }) {
    if (admired.has(`${to.id} ${from.id}`)) return;
    admired.add(`${from.id} ${to.id}`);
    const [targetId, at] = [to.id, sinceBothJoined(from, to)];
    rows.views.push({ viewerId: from.id, targetId, at });
    if (follow) rows.follows.push({ followerId: from.id, targetId, createdAt: at });
    if (favourite)
      rows.favourites.push({ ownerId: from.id, kind: 'favourite', targetId, createdAt: at });
  }

  const oppositeOf = (member) => others.filter(({ gender }) => gender !== member.gender);
  const leads = [woman, man, unverified];
  for (const lead of leads) {
    for (const liked of random.some(oppositeOf(lead), 4))
      admire(lead, liked, { follow: random.chance(0.5), favourite: true });
  }
  for (const member of [...leads, ...others]) {
    const count = leads.includes(member) ? 16 : Math.floor(random.fraction() ** 5 * 60);
    for (const admirer of random.some(oppositeOf(member), count))
      admire(admirer, member, { follow: random.chance(0.5), favourite: random.chance(0.25) });
  }
  return rows;
}

async function placeMembers({ db, clock }, members, random) {
  const near = (degrees) => degrees + (random.fraction() - random.fraction()) * SPREAD_DEGREES;
  const ids = members.map(({ id }) => id);
  await db.update(profiles).set({ showNearby: true }).where(inArray(profiles.userId, ids));
  await db.insert(positions).values(
    members.map(({ id, city }) => {
      const [lat, lng] = CITY_CENTRES[city].map(near);
      const at = earlier(clock.now(), random.between(0, HOUR));
      return { userId: id, ...snapToGrid({ lat, lng }), at };
    }),
  );
}

export default async function members(ctx, cast, random) {
  const { db } = ctx;
  const blocks = await db.select().from(listEntries).where(eq(listEntries.kind, 'block'));
  const blocked = new Set(blocks.flatMap(({ ownerId, targetId }) => [ownerId, targetId]));
  const [pest, ...others] = cast.others.filter(({ id }) => !blocked.has(id)).reverse();

  const earlierFollows = await db.select().from(follows);
  const rows = inventAttention({ ...cast, others }, earlierFollows, random, ctx.clock.now());
  await db.insert(profileViews).values(rows.views);
  await db.insert(follows).values(rows.follows).onConflictDoNothing();
  await db.insert(listEntries).values(rows.favourites).onConflictDoNothing();
  await block(ctx, cast.unverified.id, pest.id);
  await placeMembers(
    ctx,
    [cast.woman, cast.man, ...others.filter(() => random.chance(0.7))],
    random,
  );
  await recomputePopularity(ctx);
}
