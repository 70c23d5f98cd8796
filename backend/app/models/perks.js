import { and, desc, eq, getTableColumns, gte, isNotNull, isNull } from 'drizzle-orm';
import { searchForm } from '#rules/text.js';
import { taiwanDate } from '#rules/time.js';
import { fetchPage } from './paging.js';
import { first } from './sql.js';
import { perkQuestions, perks } from './tables/perks.js';
import { profiles } from './tables/profiles.js';

const vendorKeyOf = (name) => searchForm(name).replace(/\s/g, '');
const withVendorKey = (perk) => ({ ...perk, vendorKey: vendorKeyOf(perk.vendorName) });

export const findPerk = ({ db }, id) => first(db.select().from(perks).where(eq(perks.id, id)));

export const lockPerk = ({ db }, id) =>
  first(db.select().from(perks).where(eq(perks.id, id)).for('no key update'));

export function pagePerks({ db, clock }, page, { withDrafts } = {}) {
  const isOnOffer = and(eq(perks.published, true), gte(perks.validUntil, taiwanDate(clock.now())));
  return fetchPage(
    db.select().from(perks),
    {
      where: withDrafts ? undefined : isOnOffer,
      by: [perks.createdAt, perks.id],
      keyOf: (row) => [row.createdAt, row.id],
    },
    page,
  );
}

export const insertPerk = ({ db, clock }, values) =>
  first(
    db
      .insert(perks)
      .values({ ...withVendorKey(values), createdAt: clock.now() })
      .returning(),
  );

export const updatePerk = ({ db }, id, values) =>
  first(db.update(perks).set(withVendorKey(values)).where(eq(perks.id, id)).returning());

const selectQuestions = ({ db }) =>
  db
    .select({
      ...getTableColumns(perkQuestions),
      nickname: profiles.nickname,
      perk: { title: perks.title, vendorName: perks.vendorName },
    })
    .from(perkQuestions)
    .innerJoin(perks, eq(perks.id, perkQuestions.perkId))
    .innerJoin(profiles, eq(profiles.userId, perkQuestions.userId));

/** An agent with no vendor sees every vendor's questions. */
const openTo = ({ vendorName }) =>
  vendorName ? eq(perks.vendorKey, vendorKeyOf(vendorName)) : undefined;

export const findQuestionFor = (ctx, agent, id) =>
  first(selectQuestions(ctx).where(and(eq(perkQuestions.id, id), openTo(agent))));

export function pageQuestionsFor(ctx, agent, { state, ...page }) {
  const ascending = state === 'open';
  const where = and((ascending ? isNull : isNotNull)(perkQuestions.reply), openTo(agent));
  return fetchPage(
    selectQuestions(ctx),
    { where, ascending, by: [perkQuestions.position], keyOf: (row) => [row.position] },
    page,
  );
}

/** The latest questions of one member about one perk, oldest first. */
export async function threadOf({ db }, { userId, perkId }, limit) {
  const latest = await db
    .select()
    .from(perkQuestions)
    .where(and(eq(perkQuestions.userId, userId), eq(perkQuestions.perkId, perkId)))
    .orderBy(desc(perkQuestions.position))
    .limit(limit);
  return latest.reverse();
}

export const questionsOf = (ctx, userId) =>
  selectQuestions(ctx).where(eq(perkQuestions.userId, userId)).orderBy(perkQuestions.position);

export const insertQuestion = ({ db, clock }, values) =>
  first(
    db
      .insert(perkQuestions)
      .values({ ...values, createdAt: clock.now() })
      .returning(),
  );

/** Gives nothing if the question already has an answer. */
export const setReply = ({ db, clock }, id, reply) =>
  first(
    db
      .update(perkQuestions)
      .set({ reply, repliedAt: clock.now() })
      .where(and(eq(perkQuestions.id, id), isNull(perkQuestions.reply)))
      .returning(),
  );

export const deleteQuestionsOf = ({ db }, userId) =>
  db.delete(perkQuestions).where(eq(perkQuestions.userId, userId));
