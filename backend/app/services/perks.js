import { PAGE_ROWS } from '#rules/limits.js';
import { hasExpired } from '#rules/perk.js';
import { conflict, found } from '../errors.js';
import { audit, auditReading } from '../models/audit.js';
import {
  deleteQuestionsOf,
  findPerk,
  findQuestionFor,
  insertPerk,
  insertQuestion,
  lockPerk,
  questionsOf,
  setReply,
  threadOf,
  updatePerk,
} from '../models/perks.js';
import { lockUser } from '../models/users.js';
import { publishChange } from '../realtime/publish.js';
import { notify } from './notifications.js';
import { admitPost } from './posting.js';
import { inTransaction } from './transaction.js';
import { nextVersion } from './versions.js';

const questionsChanged = (ctx) => publishChange(ctx, ['staff', 'agent'], ['PerkQuestions']);

export async function readPerk(ctx, id, { withDrafts } = {}) {
  const perk = await findPerk(ctx, id);
  return found((withDrafts || perk?.published) && perk);
}

/** An expired perk still opens, so that a late answer can be read. */
export const readPerkFor = async (ctx, userId, perkId) => ({
  ...(await readPerk(ctx, perkId)),
  questions: await threadOf(ctx, { userId, perkId }, PAGE_ROWS),
});

async function editPerk(ctx, id, values, seen) {
  const version = nextVersion(found(await lockPerk(ctx, id)), seen);
  return updatePerk(ctx, id, { ...values, version });
}

/** Creates a perk, or with `id` edits one. */
export function savePerk(outer, editor, values, id, seen) {
  return inTransaction(outer, async (ctx) => {
    const perk = await (id ? editPerk(ctx, id, values, seen) : insertPerk(ctx, values));
    await audit(ctx, editor, 'perkSaved', { perkId: perk.id });
    await publishChange(ctx, ['staff', 'editor'], ['Perks']);
    return perk;
  });
}

export function askQuestion(outer, userId, perkId, text) {
  return inTransaction(outer, async (ctx) => {
    await admitPost(ctx, userId);
    if (hasExpired(await readPerk(ctx, perkId), ctx.clock.now()))
      throw conflict('perkExpired', 'The perk has expired.');
    await questionsChanged(ctx);
    return insertQuestion(ctx, { userId, perkId, text });
  });
}

export async function readQuestion(ctx, agent, id) {
  const question = found(await findQuestionFor(ctx, agent, id));
  await auditReading(ctx, agent, 'perkQuestionRead', { memberId: question.userId, questionId: id });
  const thread = await threadOf(ctx, question, PAGE_ROWS);
  return { ...question, earlier: thread.filter(({ position }) => position < question.position) };
}

export function answerQuestion(outer, agent, id, text) {
  return inTransaction(outer, async (ctx) => {
    const { userId, perkId, perk } = found(await findQuestionFor(ctx, agent, id));
    await lockUser(ctx, userId);
    const answered = await setReply(ctx, id, text);
    if (!answered) throw conflict('alreadyAnswered', 'The question already has an answer.');
    await audit(ctx, agent, 'perkQuestionAnswered', { memberId: userId, questionId: id });
    await notify(ctx, { userId, kind: 'perkAnswered', params: { perkId, title: perk.title } });
    await questionsChanged(ctx);
    return answered;
  });
}

export async function forgetQuestions(ctx, userId) {
  await deleteQuestionsOf(ctx, userId);
  await questionsChanged(ctx);
}

export const exportQuestions = async (ctx, userId) => ({
  perkQuestions: (await questionsOf(ctx, userId)).map(
    ({ perk, text, createdAt, reply, repliedAt }) => ({ perk, text, createdAt, reply, repliedAt }),
  ),
});
