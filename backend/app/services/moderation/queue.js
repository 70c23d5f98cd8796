import { REPORT_LIFE } from '#rules/moderation.js';
import { earlier } from '#rules/time.js';
import { conflict, found } from '../../errors.js';
import { audit, auditReading } from '../../models/audit.js';
import { findRecordRow } from '../../models/memberRecords.js';
import {
  countReportsAbout,
  deleteReportsUpTo,
  findReport,
  updateReport,
} from '../../models/reports.js';
import { findUser, lockUser } from '../../models/users.js';
import { publishChange } from '../../realtime/publish.js';
import { notify } from '../notifications.js';
import { photoUrl } from '../photoAddresses.js';
import { releasePhotos } from '../photos.js';
import { evidenceHolder, photosIn } from '../reports.js';
import { inTransaction } from '../transaction.js';
import { reinstateMember, removePhoto, suspendMember } from './measures.js';
import { presentRecordRow } from './records.js';

const MEASURES = { removePhoto, suspend: suspendMember, reinstate: reinstateMember };
const ERASE_BATCH = 200;

async function describeReport(ctx, report) {
  const { nickname, bio, photos, messages } = report.evidence;
  const target = await findRecordRow(ctx, report.targetId);
  return {
    ...report,
    nickname,
    target: presentRecordRow(ctx, target),
    reporter: presentRecordRow(ctx, await findRecordRow(ctx, report.reporterId)),
    reportCount: await countReportsAbout(ctx, report.targetId),
    evidence: {
      bio,
      photos: photos.map((photo) => ({
        id: photo.id,
        url: photoUrl(ctx, photo),
        onProfile: (target.photos ?? []).some(({ id }) => id === photo.id),
      })),
      messages: messages.map(({ text, photo, ...message }) => ({
        ...message,
        text: text ?? null,
        photoUrl: photo ? photoUrl(ctx, photo) : null,
      })),
    },
  };
}

export async function readReport(ctx, staff, id) {
  const report = found(await findReport(ctx, id));
  await auditReading(ctx, staff, 'reportRead', { memberId: report.targetId, reportId: id });
  return describeReport(ctx, report);
}

/** Any decision closes the report. A closed one can still reinstate, after an appeal. */
export function decideReport(outer, staff, id, { action, reason, photoId }) {
  return inTransaction(outer, async (ctx) => {
    const { targetId, reporterId } = found(await findReport(ctx, id));
    await lockUser(ctx, targetId);
    const report = found(await findReport(ctx, id));
    if (report.state === 'closed' && action !== 'reinstate')
      throw conflict('reportClosed', 'That report has already been decided.');

    await MEASURES[action]?.(ctx, staff, targetId, { reason, photoId });
    const { staffName, login } = await findUser(ctx, staff.id);
    const at = ctx.clock.now().toISOString();
    const decision = { action, reason, staffName: staffName ?? login, at };
    const closed = { state: 'closed', decisions: [...report.decisions, decision] };
    await updateReport(ctx, id, closed);
    await audit(ctx, staff, 'reportDecided', { memberId: targetId, reportId: id, reason });
    // It names neither the member nor the outcome, which would tell a block from a suspension.
    if (report.state === 'open' && (await findUser(ctx, reporterId)).status !== 'deleted')
      await notify(ctx, { userId: reporterId, kind: 'reportReviewed' });
    await publishChange(ctx, ['staff'], ['Reports']);
    return describeReport(ctx, { ...report, ...closed });
  });
}

export async function eraseOldReports(outer) {
  async function eraseBatch(ctx) {
    const old = await deleteReportsUpTo(ctx, earlier(ctx.clock.now(), REPORT_LIFE), ERASE_BATCH);
    for (const { id, evidence } of old)
      await releasePhotos(ctx, photosIn(evidence), evidenceHolder(id));
    return old.length;
  }
  while ((await inTransaction(outer, eraseBatch)) === ERASE_BATCH);
}
