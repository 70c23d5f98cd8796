import { z } from 'zod';
import {
  answerSchema,
  askToMoveSchema,
  feedbackSchema,
  reasonSchema,
} from '#rules/introduction.js';
import { CALENDAR_LANGUAGES, calendarFile } from '../services/introductions/calendar.js';
import {
  actAsMember,
  giveFeedback,
  listMyIntroductions,
  showIntroduction,
} from '../services/introductions/invitations.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { ownIntroduction } from './schemas/introductions.js';

const ofMine = { access: 'member', params: idParams, response: ownIntroduction };

const action = (path, type, body, summary) => ({
  ...ofMine,
  method: 'POST',
  url: `/introductions/:id/${path}`,
  summary,
  body,
  handle: (ctx, request) =>
    actAsMember(ctx, request.user.id, request.params.id, { ...request.body, type }),
});

export default [
  {
    method: 'GET',
    url: '/introductions',
    access: 'member',
    summary:
      'My introductions, latest first; `current` ones are live or await my feedback, soonest first',
    query: pageQuery.extend({ box: z.enum(['current', 'past']).optional() }),
    response: pageOf(ownIntroduction),
    handle: (ctx, { user, query }) => listMyIntroductions(ctx, user.id, query),
  },
  {
    ...ofMine,
    method: 'GET',
    url: '/introductions/:id',
    summary: 'One of my introductions',
    handle: (ctx, { user, params }) => showIntroduction(ctx, user.id, params.id),
  },
  action('answer', 'answer', answerSchema, 'Answer an invitation; only staff read `reason`'),
  action(
    'ask-to-move',
    'askToMove',
    askToMoveSchema,
    'Ask to move a confirmed meeting, which stands until moved',
  ),
  action('cancel', 'withdraw', reasonSchema.nullish(), 'Cancel a meeting before it starts'),
  {
    ...ofMine,
    method: 'POST',
    url: '/introductions/:id/feedback',
    summary: 'Say once, privately, how the meeting went; only a mutual yes is revealed',
    body: feedbackSchema,
    handle: (ctx, { user, params, body }) => giveFeedback(ctx, user.id, params.id, body),
  },
  {
    method: 'GET',
    url: '/introductions/:id/meeting.ics',
    access: 'anyone',
    summary: 'A confirmed meeting as a calendar file, to whoever holds its signed `calendarUrl`',
    params: idParams,
    query: z.object({
      signature: z.string().default(''),
      language: z.enum(CALENDAR_LANGUAGES).default('zh-TW'),
    }),
    produces: 'text/calendar; charset=utf-8',
    handle: (ctx, { params, query }) => calendarFile(ctx, params.id, query),
  },
];
