// What a member may learn of their requests and introductions. Staff's view is in matchmaking.js.
import { z } from 'zod';
import { ANSWERS, INTRODUCTION_STATES } from '#rules/introduction.js';
import { STEPS } from '#rules/introductionView.js';
import { CELLS, CLOSING_REASONS, REQUEST_STAGES, REQUEST_STATES } from '#rules/matchRequest.js';
import { CENTRE_IDS } from '#rules/vocabulary.js';
import { publicMember } from './members.js';

export const requestFields = {
  id: z.string(),
  userId: z.string(),
  state: z.enum(REQUEST_STATES),
  centreId: z.enum(CENTRE_IDS),
  notes: z.string(),
  availability: z.array(z.enum(CELLS)).describe('Empty means any time'),
  createdAt: z.date(),
  claimedAt: z.date().nullable(),
  closedAt: z.date().nullable(),
  closedReason: z.enum(CLOSING_REASONS).nullable(),
};

export const meetingFields = {
  id: z.string(),
  state: z.enum(INTRODUCTION_STATES),
  version: z.int(),
  centreId: z.enum(CENTRE_IDS),
  room: z.string(),
  at: z.date(),
  minutes: z.int(),
  note: z.string(),
};

export const givenFeedback = z.object({
  tookPlace: z.boolean(),
  meetAgain: z.boolean().nullable(),
  comments: z.string(),
  safetyConcern: z.boolean(),
});

export const ownRequest = z.object({
  ...requestFields,
  stage: z.enum(REQUEST_STAGES),
  matchmakerName: z.string().nullable(),
  asked: z.array(publicMember),
});

export const ownIntroduction = z.object({
  ...meetingFields,
  step: z.enum(STEPS).describe('What happens next for this member'),
  partner: publicMember.optional().describe('Absent once ended without a meeting, or if hidden'),
  matchmakerName: z.string().nullable(),
  centre: z.object({ address: z.string(), phone: z.string() }),
  respondBy: z.date().nullable(),
  myAnswer: z.enum(ANSWERS).nullable(),
  moveAsked: z.boolean(),
  endedByMe: z.boolean(),
  feedback: givenFeedback.nullable().describe('My own'),
  calendarUrl: z.string().nullable(),
});
