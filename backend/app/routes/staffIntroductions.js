import { z } from 'zod';
import { id, plainDate } from '#rules/fields.js';
import { meetingMinutes, moveSchema, proposalSchema, reasonSchema } from '#rules/introduction.js';
import { CENTRE_IDS } from '#rules/vocabulary.js';
import { showDayBoard, showOutcomes } from '../services/introductions/desk.js';
import {
  actAsStaff,
  proposeIntroduction,
  showToStaff,
} from '../services/introductions/meetings.js';
import { slotsForMove } from '../services/introductions/slots.js';
import { idParams } from './schemas/common.js';
import { dayBoard, introductionWithHistory, outcomes, slots } from './schemas/matchmaking.js';

const centreId = z.enum(CENTRE_IDS);

const action = (path, { summary, body, toAction }) => ({
  method: 'POST',
  url: `/staff/introductions/:id/${path}`,
  summary,
  params: idParams,
  body,
  response: introductionWithHistory,
  handle: (ctx, request) =>
    actAsStaff(ctx, request.user, request.params.id, toAction(request.body)),
});

export default [
  {
    method: 'POST',
    url: '/staff/introductions',
    summary:
      'Propose an introduction; both members read `note`. A clash gives roomClash or memberClash',
    body: proposalSchema,
    response: introductionWithHistory,
    status: 201,
    handle: (ctx, { user, body }) => proposeIntroduction(ctx, user, body),
  },
  {
    method: 'GET',
    url: '/staff/introductions/:id',
    summary: 'An introduction with both answers and its history',
    params: idParams,
    response: introductionWithHistory,
    handle: (ctx, { user, params }) => showToStaff(ctx, user, params.id),
  },
  {
    method: 'GET',
    url: '/staff/introductions/:id/slots',
    summary: 'Other slots that suit both members; with `date`, every free slot that day',
    params: idParams,
    query: z.object({ centreId, date: plainDate, minutes: meetingMinutes }).partial(),
    response: slots,
    handle: (ctx, { params, query }) => slotsForMove(ctx, params.id, query),
  },
  action('move', {
    summary: 'A new time, length or centre asks both members again; a new room only tells them',
    body: moveSchema,
    toAction: ({ version, ...place }) => ({ type: 'move', version, place }),
  }),
  action('keep-time', {
    summary: 'Keep a confirmed meeting as it is, after talking to the member who asked to move it',
    toAction: () => ({ type: 'keepTime' }),
  }),
  action('arrived', {
    summary: 'Mark a member as arrived, or undo that, from the day of the meeting',
    body: z.object({ memberId: id, arrived: z.boolean().default(true) }),
    toAction: (body) => ({ ...body, type: 'arrive' }),
  }),
  action('held', {
    summary: 'Mark an accepted meeting as held, once its start has come',
    toAction: () => ({ type: 'hold' }),
  }),
  action('no-show', {
    summary: 'Cancel an accepted meeting once its start has come, recording who did not come',
    body: z.object({ memberIds: z.array(id).min(1).max(2) }),
    toAction: (body) => ({ ...body, type: 'noShow' }),
  }),
  action('cancel', {
    summary: 'Cancel a live introduction; only staff read `reason`',
    body: reasonSchema.nullish(),
    toAction: (body) => ({ ...body, type: 'cancel', cause: 'staffCancelled' }),
  }),
  {
    method: 'GET',
    url: '/staff/day-board',
    summary: 'A centre’s rooms and meetings on a date, today unless given',
    query: z.object({ centreId, date: plainDate.optional() }),
    response: dayBoard,
    handle: (ctx, { query }) => showDayBoard(ctx, query),
  },
  {
    method: 'GET',
    url: '/staff/introduction-outcomes',
    summary: 'How far the proposals made between two dates got; the last 90 days unless given',
    query: z.object({ from: plainDate, to: plainDate, centreId, matchmakerId: id }).partial(),
    response: outcomes,
    handle: (ctx, { query }) => showOutcomes(ctx, query),
  },
].map((route) => ({ ...route, access: 'staff' }));
