import { and, eq } from 'drizzle-orm';
import { prepared, preparedRow } from './prepared.js';
import { among } from './sql.js';
import { profiles } from './tables/profiles.js';
import { visibleTo } from './visibility.js';

/** What `presentMember` needs, from the profiles table or an alias of it. */
export const memberColumns = (profile = profiles) => ({
  id: profile.userId,
  nickname: profile.nickname,
  gender: profile.gender,
  birthDate: profile.birthDate,
  zodiac: profile.zodiac,
  heightCm: profile.heightCm,
  education: profile.education,
  city: profile.city,
  bio: profile.bio,
  photos: profile.photos,
  verification: profile.verification,
  verifiedAt: profile.verifiedAt,
  verifiedCentreId: profile.verifiedCentreId,
  popularity: profile.popularity,
});

const selectVisible = ({ db }, viewerId, which) =>
  db
    .select(memberColumns())
    .from(profiles)
    .where(and(which, visibleTo(viewerId)));

export const findVisibleMember = preparedRow((ctx, viewerId, id) =>
  selectVisible(ctx, viewerId, eq(profiles.userId, id)),
);

export const findVisibleMembers = prepared((ctx, viewerId, ids) =>
  selectVisible(ctx, viewerId, among(profiles.userId, ids)),
);
