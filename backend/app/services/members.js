import { ageAt } from '#rules/age.js';
import { taiwanDate } from '#rules/time.js';
import { found } from '../errors.js';
import { findVisibleMember, findVisibleMembers } from '../models/members.js';
import { photoUrl } from './photoAddresses.js';

/** The public view of a row of `memberColumns`. */
export function presentMember(ctx, row) {
  const { id, nickname, gender, heightCm, education, city, zodiac, bio, popularity } = row;
  const verified = row.verification === 'verified';
  return {
    ...{ id, nickname, gender, heightCm, education, city, zodiac, bio, popularity, verified },
    age: ageAt(row.birthDate, ctx.clock.now()),
    photos: row.photos.map((photo) => photoUrl(ctx, photo)),
    badge: verified ? { centreId: row.verifiedCentreId, date: taiwanDate(row.verifiedAt) } : null,
  };
}

/** The same 404 whether the member is blocked, suspended, deleted or never existed. */
export async function requireVisibleMember(ctx, viewerId, id) {
  return presentMember(ctx, found(await findVisibleMember(ctx, viewerId, id)));
}

/** Those the viewer may see, by id. */
export async function visibleMembersById(ctx, viewerId, ids) {
  const rows = await findVisibleMembers(ctx, viewerId, ids);
  return new Map(rows.map((row) => [row.id, presentMember(ctx, row)]));
}
