import { reportSchema } from '#rules/report.js';
import { fileReport } from '../services/reports.js';
import { idParams } from './schemas/common.js';
import { filedReport } from './schemas/reports.js';

export default [
  {
    method: 'POST',
    url: '/members/:id/reports',
    access: 'member',
    summary: "Report a member's profile",
    params: idParams,
    body: reportSchema,
    response: filedReport,
    status: 201,
    handle: (ctx, { user, params, body }) =>
      fileReport(ctx, { ...body, reporterId: user.id, targetId: params.id, source: 'profile' }),
  },
];
