import { and, notInArray, sql } from 'drizzle-orm';
import { rankCandidates } from '../ranking/rank.js';
import { candidates } from '../tables/suggestions.js';

const isOpen = sql`exists (select 1 from profiles invitee
  where invitee.user_id = ${candidates.userId} and invitee.open_to_introductions)`;

const hasRequest = sql`exists (select 1 from match_requests request
  where request.user_id = ${candidates.userId} and request.state <> 'closed')`;

/** Suggested's ranking, among the verified who take invitations. */
export const rankInvitable = (ctx, member, { limit, filters, withRequest, except }) =>
  rankCandidates(ctx, member, {
    limit,
    filters,
    verifiedOnly: true,
    inOneQuery: true,
    where: and(notInArray(candidates.userId, except), withRequest ? hasRequest : undefined, isOpen),
  });
