import { z } from 'zod';
import { criteriaFields, criteriaSchema, withOrderedRanges } from '#rules/criteria.js';
import { flag, id, plainDate } from '#rules/fields.js';
import { MEETING_MINUTES, meetingMinutes } from '#rules/introduction.js';
import {
  closingSchema,
  fileNoteSchema,
  matchRequestSchema,
  QUEUE_TASKS,
} from '#rules/matchRequest.js';
import { CENTRE_IDS } from '#rules/vocabulary.js';
import { showQueue } from '../services/introductions/desk.js';
import {
  addNote,
  recordCriteria,
  showFile,
  showRequestFile,
} from '../services/introductions/files.js';
import {
  saveCandidate,
  showShortlist,
  unsaveCandidate,
} from '../services/introductions/shortlist.js';
import { slotsForProposal } from '../services/introductions/slots.js';
import {
  claimRequest,
  closeForMember,
  editForMember,
  handOver,
  openForMember,
  showMatchmakers,
} from '../services/introductions/staffRequests.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import {
  fileNote,
  matchmaker,
  memberFile,
  queue,
  shortlist,
  slots,
  staffRequest,
} from './schemas/matchmaking.js';
import { ownCriteria } from './schemas/members.js';

const centreId = z.enum(CENTRE_IDS).optional();
const ofRequest = { params: idParams, response: staffRequest };
const savedCandidate = {
  url: '/staff/match-requests/:id/saved/:memberId',
  params: idParams.extend({ memberId: id }),
};

export default [
  {
    method: 'GET',
    url: '/staff/match-queue',
    summary: 'Open requests and live introductions, most pressing first, then longest waiting',
    query: pageQuery.extend({
      centreId,
      owner: z.union([z.enum(['me', 'none']), id]).optional(),
      task: z.enum(QUEUE_TASKS).optional(),
    }),
    response: queue,
    handle: (ctx, { user, query }) => showQueue(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/staff/matchmakers',
    summary: 'Those to whom a request can be handed',
    response: pageOf(matchmaker),
    handle: showMatchmakers,
  },
  {
    method: 'POST',
    url: '/staff/match-requests',
    summary: 'Open and claim a request for a verified member at the desk',
    body: matchRequestSchema.extend({ memberId: id }),
    response: staffRequest,
    status: 201,
    handle: (ctx, { user, body }) => openForMember(ctx, user, body),
  },
  {
    method: 'GET',
    url: '/staff/match-requests/:id',
    summary: 'A request, inside its member’s file',
    params: idParams,
    response: memberFile,
    handle: (ctx, { user, params }) => showRequestFile(ctx, user, params.id),
  },
  {
    ...ofRequest,
    method: 'PUT',
    url: '/staff/match-requests/:id',
    summary: 'Change a request’s centre, notes and availability; the member is told',
    body: matchRequestSchema,
    handle: (ctx, { user, params, body }) => editForMember(ctx, user, params.id, body),
  },
  {
    ...ofRequest,
    method: 'POST',
    url: '/staff/match-requests/:id/claim',
    summary: 'Claim a request that has no matchmaker',
    handle: (ctx, { user, params }) => claimRequest(ctx, user, params.id),
  },
  {
    ...ofRequest,
    method: 'POST',
    url: '/staff/match-requests/:id/hand-over',
    summary: 'Give a request to a matchmaker, myself included',
    body: z.object({ ownerId: id }),
    handle: (ctx, { user, params, body }) => handOver(ctx, user, params.id, body.ownerId),
  },
  {
    ...ofRequest,
    method: 'POST',
    url: '/staff/match-requests/:id/close',
    summary: 'Close a request, which cancels its coming introductions; the member sees the reason',
    body: closingSchema,
    handle: (ctx, { user, params, body }) => closeForMember(ctx, user, params.id, body.reason),
  },
  {
    method: 'GET',
    url: '/staff/match-requests/:id/shortlist',
    summary: 'Those asked about, those saved, then the best `limit` others who pass the filters',
    params: idParams,
    query: withOrderedRanges(
      z
        .object({ ...criteriaFields, withRequest: flag })
        .partial()
        .extend({ limit: pageQuery.shape.limit }),
    ),
    response: shortlist,
    handle: (ctx, { user, params, query }) => showShortlist(ctx, user, params.id, query),
  },
  {
    ...savedCandidate,
    method: 'PUT',
    summary: 'Save a candidate to a request',
    handle: (ctx, { params }) => saveCandidate(ctx, params.id, params.memberId),
  },
  {
    ...savedCandidate,
    method: 'DELETE',
    summary: 'Remove a saved candidate',
    handle: (ctx, { params }) => unsaveCandidate(ctx, params.id, params.memberId),
  },
  {
    method: 'GET',
    url: '/staff/match-requests/:id/slots',
    summary: 'The next slots that suit both members; with `date`, every free slot that day',
    params: idParams,
    query: z.object({
      partnerId: id,
      centreId,
      date: plainDate.optional(),
      minutes: meetingMinutes.default(MEETING_MINUTES.usual),
    }),
    response: slots,
    handle: (ctx, { params, query }) => slotsForProposal(ctx, params.id, query),
  },
  {
    method: 'GET',
    url: '/staff/members/:id/match-file',
    summary: 'Any member’s matchmaking file, with their latest request if they have one',
    params: idParams,
    response: memberFile,
    handle: (ctx, { user, params }) => showFile(ctx, user, params.id),
  },
  {
    method: 'POST',
    url: '/staff/members/:id/match-notes',
    summary: 'Add a dated note that only staff can read',
    params: idParams,
    body: fileNoteSchema,
    response: fileNote,
    status: 201,
    handle: (ctx, { user, params, body }) => addNote(ctx, user, params.id, body.text),
  },
  {
    method: 'PUT',
    url: '/staff/members/:id/criteria',
    summary: 'Record a member’s criteria; audited, and the member is told',
    params: idParams,
    body: criteriaSchema,
    response: ownCriteria,
    handle: (ctx, { user, params, body }) => recordCriteria(ctx, user, params.id, body),
  },
].map((route) => ({ ...route, access: 'staff' }));
