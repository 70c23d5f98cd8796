import { readMemberNo } from '#rules/moderation.js';
import { searchForm } from '#rules/text.js';
import { auditReading } from '../../models/audit.js';
import { findByNumberOrLogin, pageByNickname, pageNewest } from '../../models/memberRecords.js';
import { canonicalLogin } from '../logins.js';
import { presentRecordRow } from './records.js';

async function findMembers(ctx, { q, ...page }) {
  if (!q) return pageNewest(ctx, page);
  const keys = { memberNo: readMemberNo(q), login: canonicalLogin(q) };
  const exact = keys.memberNo || keys.login ? await findByNumberOrLogin(ctx, keys) : [];
  if (exact.length > 0) return { items: exact, nextCursor: null };
  return pageByNickname(ctx, searchForm(q), page);
}

// The words are not logged: they can be a phone number, which must go when its account does.
export async function searchMembers(ctx, staff, query) {
  const { items, nextCursor } = await findMembers(ctx, query);
  const memberId = query.q && items.length === 1 ? items[0].id : undefined;
  await auditReading(ctx, staff, 'membersSearched', { memberId });
  return { items: items.map((row) => presentRecordRow(ctx, row)), nextCursor };
}
