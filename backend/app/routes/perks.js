import { z } from 'zod';
import { perkSchema } from '#rules/perk.js';
import { postSchema } from '#rules/support.js';
import { pagePerks, pageQuestionsFor } from '../models/perks.js';
import {
  answerQuestion,
  askQuestion,
  readPerk,
  readPerkFor,
  readQuestion,
  savePerk,
} from '../services/perks.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { publishingRoutes } from './schemas/publishing.js';

const perk = z.object({
  id: z.string(),
  vendorName: z.string(),
  title: z.string(),
  body: z.string(),
  validUntil: z.string(),
  published: z.boolean(),
});

const question = z.object({
  id: z.string(),
  perkId: z.string(),
  text: z.string(),
  createdAt: z.date(),
  reply: z.string().nullable(),
  repliedAt: z.date().nullable(),
});

// A vendor is another company, so it learns the nickname and nothing else of the member.
const questionForAgent = question.extend({
  nickname: z.string(),
  perk: perk.pick({ title: true, vendorName: true }),
});

export default [
  {
    method: 'GET',
    url: '/perks',
    access: 'member',
    summary: 'The perks on offer today, newest first',
    query: pageQuery,
    response: pageOf(perk),
    handle: (ctx, { query }) => pagePerks(ctx, query),
  },
  {
    method: 'GET',
    url: '/perks/:id',
    access: 'member',
    summary: 'One perk, with my own questions about it',
    params: idParams,
    response: perk.extend({ questions: z.array(question) }),
    handle: (ctx, { user, params }) => readPerkFor(ctx, user.id, params.id),
  },
  {
    method: 'POST',
    url: '/perks/:id/questions',
    access: 'member',
    summary: 'Ask the vendor a question, in private',
    params: idParams,
    body: postSchema,
    response: question,
    status: 201,
    handle: (ctx, { user, params, body }) => askQuestion(ctx, user.id, params.id, body.text),
  },
  ...publishingRoutes({
    url: '/staff/perks',
    noun: 'perk',
    body: perkSchema,
    response: perk,
    list: pagePerks,
    read: readPerk,
    save: savePerk,
  }),
  {
    method: 'GET',
    url: '/staff/perk-questions',
    access: 'agent',
    summary: "Open questions, oldest first, or answered ones; a vendor's agent gets only their own",
    query: pageQuery.extend({ state: z.enum(['open', 'answered']).default('open') }),
    response: pageOf(questionForAgent),
    handle: (ctx, { user, query }) => pageQuestionsFor(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/staff/perk-questions/:id',
    access: 'agent',
    summary: "One question, with the member's earlier ones about that perk",
    params: idParams,
    response: questionForAgent.extend({ earlier: z.array(question) }),
    handle: (ctx, { user, params }) => readQuestion(ctx, user, params.id),
  },
  {
    method: 'POST',
    url: '/staff/perk-questions/:id/reply',
    access: 'agent',
    summary: 'Answer a question',
    params: idParams,
    body: postSchema,
    response: question,
    handle: (ctx, { user, params, body }) => answerQuestion(ctx, user, params.id, body.text),
  },
];
