import { auditLog } from './tables/moderation.js';

/** Records that an employee read or changed something. The console names `action` as `audit.<action>`. */
export const audit = ({ db, clock }, actor, action, { memberId, ...details } = {}) =>
  db.insert(auditLog).values({ actorId: actor.id, action, memberId, details, at: clock.now() });
