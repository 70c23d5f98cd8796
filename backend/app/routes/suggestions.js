import { z } from 'zod';
import { CRITERIA, criteriaSchema } from '#rules/criteria.js';
import { id } from '#rules/fields.js';
import { DAILY_SUGGESTIONS, SHORT_REASONS } from '#rules/suggestions.js';
import { GENDERS } from '#rules/vocabulary.js';
import { markSeen, readProgress, readSuggestions } from '../services/suggestions/cards.js';
import { countForCriteria } from '../services/suggestions/counts.js';
import { listPasses, pass, restore } from '../services/suggestions/passes.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { ownCriteria, publicMember } from './schemas/members.js';

const card = z.object({
  member: publicMember,
  score: z.int(),
  theyMeet: z.record(z.enum(CRITERIA), z.boolean()),
  // Only a count: their criteria are private.
  iMeet: z.int(),
  seen: z.boolean(),
  following: z.boolean(),
  followsMe: z.boolean(),
  favourite: z.boolean(),
});

const counts = z.object({
  fitMe: z.int(),
  fitBothWays: z.int().nullable(),
  roundedTo: z.int().describe('A count of 0 means fewer than this'),
  bestChange: z
    .object({
      kind: z.string(),
      code: z.string().nullable(),
      criteria: ownCriteria.partial(),
      adds: z.int(),
    })
    .nullable(),
});

export default [
  {
    method: 'GET',
    url: '/suggestions',
    access: 'member',
    summary: 'Today’s suggested matches, highest score first',
    query: pageQuery,
    response: pageOf(card).extend({
      date: z.string(),
      nextListAt: z.date(),
      passed: z.int().describe('How many of today’s cards I passed'),
      shortBecause: z.enum(SHORT_REASONS).nullable(),
    }),
    handle: (ctx, { user, query }) => readSuggestions(ctx, user.id, query),
  },
  {
    method: 'GET',
    url: '/suggestions/progress',
    access: 'member',
    summary: 'How many of today’s cards I have not seen; null before I open the list',
    response: z.object({ unseen: z.int().nullable() }),
    handle: (ctx, { user }) => readProgress(ctx, user.id),
  },
  {
    method: 'POST',
    url: '/suggestions/seen',
    access: 'member',
    summary: 'Mark cards as seen, so that a change of criteria keeps them',
    body: z.object({ memberIds: z.array(id).max(DAILY_SUGGESTIONS) }),
    handle: (ctx, { user, body }) => markSeen(ctx, user.id, body.memberIds),
  },
  {
    method: 'GET',
    url: '/suggestions/counts',
    access: 'newcomer',
    summary: 'Roughly how many members some criteria would find, and the change that adds most',
    query: criteriaSchema.safeExtend({ gender: z.enum(GENDERS).optional() }),
    response: counts,
    handle: (ctx, { user, query }) => countForCriteria(ctx, user.id, query),
  },
  {
    method: 'GET',
    url: '/passes',
    access: 'member',
    summary: 'Members I passed in the last 90 days, latest first',
    query: pageQuery,
    response: pageOf(z.object({ member: publicMember, at: z.date() })),
    handle: (ctx, { user, query }) => listPasses(ctx, user.id, query),
  },
  {
    method: 'PUT',
    url: '/passes/:id',
    access: 'member',
    summary: 'Leave a member out of my suggestions for 90 days',
    params: idParams,
    handle: (ctx, { user, params }) => pass(ctx, user.id, params.id),
  },
  {
    method: 'DELETE',
    url: '/passes/:id',
    access: 'member',
    summary: 'Undo a pass',
    params: idParams,
    handle: (ctx, { user, params }) => restore(ctx, user.id, params.id),
  },
];
