import { verifySchema } from '#rules/booking.js';
import { id, text } from '#rules/fields.js';
import { correctionSchema, reasonSchema } from '#rules/moderation.js';
import { rejectMember, revokeBadge, verifyMember } from '../services/centres/verification.js';
import {
  correctDetails,
  reinstateMember,
  removePhoto,
  suspendMember,
} from '../services/moderation/measures.js';
import { listAudit, readRecord } from '../services/moderation/records.js';
import { searchMembers } from '../services/moderation/search.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { auditEntry, record, recordRow } from './schemas/records.js';

const decision = (action, summary, decide, body = reasonSchema) => ({
  method: 'POST',
  url: `/staff/members/:id/${action}`,
  access: 'staff',
  summary,
  params: idParams,
  body,
  response: record,
  handle: (ctx, request) => decide(ctx, request.user, request.params.id, request.body),
});

export default [
  {
    method: 'GET',
    url: '/staff/members',
    access: 'staff',
    summary: 'Find members by nickname, member number, phone or e-mail; without q, the newest',
    query: pageQuery.extend({ q: text({ max: 254 }).default('') }),
    response: pageOf(recordRow),
    handle: (ctx, { user, query }) => searchMembers(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/staff/members/:id',
    access: 'staff',
    summary: "A member's record",
    params: idParams,
    response: record,
    handle: (ctx, { user, params }) => readRecord(ctx, user, params.id),
  },
  decision('verify', 'Verify a pending member', verifyMember, verifySchema),
  decision('reject', 'Reject a pending member, who sees the reason', rejectMember),
  decision('revoke', 'Revoke a badge; the member sees the reason', revokeBadge),
  decision('correct', 'Correct nickname, gender and birth date', correctDetails, correctionSchema),
  decision('suspend', 'Suspend a member', suspendMember),
  decision('reinstate', 'Reinstate a suspended member', reinstateMember),
  decision(
    'remove-photo',
    'Take a photo off a profile',
    removePhoto,
    reasonSchema.extend({ photoId: id }),
  ),
  {
    method: 'GET',
    url: '/staff/audit',
    access: 'staff',
    summary: 'What employees read and changed, newest first',
    query: pageQuery.extend({ memberId: id.optional() }),
    response: pageOf(auditEntry),
    handle: (ctx, { query }) => listAudit(ctx, query),
  },
];
