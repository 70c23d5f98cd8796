import { z } from 'zod';
import { id } from '#rules/fields.js';
import { REPORT_ACTIONS, REPORT_STATES, reportDecisionSchema } from '#rules/moderation.js';
import { pageReports } from '../models/reports.js';
import { decideReport, readReport } from '../services/moderation/queue.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { recordRow } from './schemas/records.js';

const reportRow = z.object({
  id: z.string(),
  source: z.string(),
  reason: z.string(),
  state: z.enum(REPORT_STATES),
  at: z.date(),
  nickname: z.string().nullable(),
});

const message = z.object({
  fromReported: z.boolean(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  sentAt: z.string(),
});

const report = reportRow.extend({
  details: z.string(),
  target: recordRow,
  reporter: recordRow,
  reportCount: z.int(),
  evidence: z.object({
    bio: z.string(),
    photos: z.array(z.object({ id: z.string(), url: z.string(), onProfile: z.boolean() })),
    messages: z.array(message),
  }),
  decisions: z.array(
    z.object({
      action: z.enum(REPORT_ACTIONS),
      reason: z.string(),
      staffName: z.string(),
      at: z.string(),
    }),
  ),
});

export default [
  {
    method: 'GET',
    url: '/staff/reports',
    access: 'staff',
    summary: 'Open reports, oldest first, or closed ones, newest first',
    query: pageQuery.extend({
      state: z.enum(REPORT_STATES).default('open'),
      memberId: id.optional(),
    }),
    response: pageOf(reportRow),
    handle: (ctx, { query }) => pageReports(ctx, query),
  },
  {
    method: 'GET',
    url: '/staff/reports/:id',
    access: 'staff',
    summary: 'A report with its evidence',
    params: idParams,
    response: report,
    handle: (ctx, { user, params }) => readReport(ctx, user, params.id),
  },
  {
    method: 'POST',
    url: '/staff/reports/:id/decision',
    access: 'staff',
    summary: 'Dismiss a report, remove a photo, suspend or reinstate',
    params: idParams,
    body: reportDecisionSchema,
    response: report,
    handle: (ctx, { user, params, body }) => decideReport(ctx, user, params.id, body),
  },
];
