// What matchmakers see.
import { z } from 'zod';
import { CRITERIA } from '#rules/criteria.js';
import { ANSWERS, END_REASONS } from '#rules/introduction.js';
import { QUEUE_COUNT_CAP, QUEUE_TASKS } from '#rules/matchRequest.js';
import { CENTRE_IDS, STATUSES } from '#rules/vocabulary.js';
import { pageOf } from './common.js';
import { givenFeedback, meetingFields, requestFields } from './introductions.js';
import { ownCriteria, publicMember } from './members.js';

const centreId = z.enum(CENTRE_IDS);
const maybeDate = z.date().nullable();
const each = (names, schema) => z.object(Object.fromEntries(names.map((name) => [name, schema])));

export const matchmaker = z.object({ id: z.string(), name: z.string().nullable() });
const client = publicMember.extend({ memberNo: z.string(), status: z.enum(STATUSES) });

export const staffRequest = z.object({ ...requestFields, owner: matchmaker.nullable() });

const side = z.object({
  userId: z.string(),
  member: client.nullable().describe('Null once deleted'),
  answer: z.enum(ANSWERS).nullable(),
  reason: z.string().describe('Why they declined, cancelled or want another time'),
  wantsMove: z.boolean(),
  arrivedAt: maybeDate,
  noShow: z.boolean(),
  feedback: givenFeedback.nullable(),
});

export const staffIntroduction = z.object({
  ...meetingFields,
  requestId: z.string(),
  memberId: z.string(),
  partnerId: z.string(),
  owner: matchmaker.nullable(),
  sides: z.array(side).describe('The requester, then the partner'),
  endsAt: z.date(),
  roomFreeAt: z.date(),
  createdAt: z.date(),
  lapsesAt: z.date(),
  moveAskedAt: maybeDate,
  displacedAt: maybeDate.describe('Since when the centre’s hours or rooms no longer allow it'),
  endReason: z.enum(END_REASONS).nullable(),
  endedBy: z.string().nullable().describe('The member who ended it, if one did'),
  mutualAt: maybeDate,
});

const EVENT_KINDS = [
  ...ANSWERS,
  ...['propose', 'move', 'edit', 'askToMove', 'keepTime', 'displaced', 'withdraw', 'lapse'],
  ...['hold', 'noShow', 'feedback', 'reveal', 'staffCancelled', 'requestClosed'],
  ...['blocked', 'suspended', 'badgeRevoked', 'deleted'],
];

export const introductionWithHistory = staffIntroduction.extend({
  history: z.array(
    z.object({
      kind: z.enum(EVENT_KINDS).describe('`edit` is a new room or note'),
      at: z.date(),
      actorId: z.string().nullable().describe('A side’s userId, or an employee’s'),
      staffName: z.string().nullable(),
      reason: z.string(),
      version: z.int(),
      meetingAt: z.date(),
      centreId,
      room: z.string(),
    }),
  ),
});

export const queue = pageOf(
  z.object({
    id: z.string(),
    task: z.enum(QUEUE_TASKS),
    since: z.date(),
    request: staffRequest,
    member: client.nullable(),
    introduction: staffIntroduction.nullable().describe('Null for new and needsPartner'),
  }),
).extend({ counts: each(QUEUE_TASKS, z.int()).describe(`Each stops at ${QUEUE_COUNT_CAP}`) });

export const fileNote = z.object({
  id: z.string(),
  text: z.string(),
  at: z.date(),
  authorName: z.string().nullable(),
});

export const memberFile = z.object({
  member: client.extend({ login: z.string(), openToIntroductions: z.boolean() }),
  criteria: ownCriteria,
  request: staffRequest.nullable(),
  notes: z.array(fileNote),
  introductions: z.array(staffIntroduction).describe('On either side, latest first'),
  noShows: z.int(),
});

export const shortlist = pageOf(
  z.object({
    member: client,
    criteria: ownCriteria,
    score: z.int(),
    meetsMember: each(CRITERIA, z.boolean()).describe('The requester’s criteria that they meet'),
    metByMember: each(CRITERIA, z.boolean()).describe('Their criteria that the requester meets'),
    meetsMustHaves: z.boolean().describe('Both ways; false only for someone asked about or saved'),
    asked: z.boolean(),
    saved: z.boolean(),
    request: staffRequest.pick({ id: true, centreId: true, availability: true }).nullable(),
    liveInvitations: z.int(),
  }),
);

export const slots = z.object({
  centreId,
  minutes: z.int(),
  items: z.array(
    z.object({
      at: z.date(),
      endsAt: z.date(),
      rooms: z.array(z.string()).describe('Free then; never empty'),
      suitsMember: z.boolean(),
      suitsPartner: z.boolean(),
    }),
  ),
});

export const dayBoard = z.object({
  centreId,
  date: z.string(),
  opening: z.object({ opens: z.date(), closes: z.date() }).nullable(),
  rooms: z.array(z.string()),
  items: z.array(staffIntroduction).describe('Proposed, accepted, held and no-shows, by time'),
  calledOff: z.array(staffIntroduction).describe('Cancelled after both had accepted, by time'),
});

const funnel = each(['proposed', 'accepted', 'held', 'mutual'], z.int()).extend({
  daysToFirstMeeting: z.number().nullable().describe('The median, from the request'),
});

export const outcomes = z.object({
  from: z.string(),
  to: z.string(),
  total: funnel,
  byCentre: z.array(funnel.extend({ centreId })),
  byMatchmaker: z.array(funnel.extend({ matchmakerId: z.string(), name: z.string().nullable() })),
});
