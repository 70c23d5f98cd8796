import { ageAt } from '#rules/age.js';
import { searchForm } from '#rules/text.js';
import { zodiacOf } from '#rules/zodiac.js';
import { conflict, Refusal, signInNeeded } from '../errors.js';
import {
  findCriteria,
  findProfile,
  refreshListing,
  updateProfile,
  upsertCriteria,
  upsertProfile,
} from '../models/profiles.js';
import { findUser, lockUser } from '../models/users.js';
import { recheckSockets } from '../realtime/publish.js';
import { announce } from './announce.js';
import { photoUrl } from './photoAddresses.js';
import { attachPhotos, releasePhotos } from './photos.js';
import { inTransaction } from './transaction.js';

/** The self view. */
export async function describeSelf(ctx, userId) {
  const user = await findUser(ctx, userId);
  const profile = await findProfile(ctx, userId);
  return {
    user: { ...user, authUid: user.id },
    profile: profile
      ? {
          ...profile,
          age: ageAt(profile.birthDate, ctx.clock.now()),
          photos: profile.photos.map((photo) => photoUrl(ctx, photo)),
        }
      : null,
    criteria: (await findCriteria(ctx, userId)) ?? null,
  };
}

/** Every change to a profile, its criteria or its standing ends here, inside its transaction. */
export async function profileChanged(ctx, userId) {
  await refreshListing(ctx, userId);
  await announce(ctx, 'profileChanged', { userId });
  await recheckSockets(ctx, userId);
}

export const withDerivedFields = (fields) => ({
  ...fields,
  ...(fields.nickname && { searchName: searchForm(fields.nickname) }),
  ...(fields.birthDate && { zodiac: zodiacOf(fields.birthDate) }),
});

function refuseLockedChanges(current, fields) {
  if (current?.verification !== 'verified') return;
  const changed = ['gender', 'birthDate'].filter((name) => fields[name] !== current[name]);
  if (changed.length === 0) return;
  throw new Refusal(
    409,
    'lockedByVerification',
    'Once verified, only staff can correct gender and birth date.',
    {
      fields: Object.fromEntries(changed.map((name) => [name, 'lockedByVerification'])),
    },
  );
}

function changeSelf(outer, userId, change) {
  return inTransaction(outer, async (ctx) => {
    if ((await lockUser(ctx, userId)).status === 'deleted') throw signInNeeded();
    await change(ctx);
    return describeSelf(ctx, userId);
  });
}

export function saveProfile(outer, userId, fields) {
  return changeSelf(outer, userId, async (ctx) => {
    const current = await findProfile(ctx, userId);
    refuseLockedChanges(current, fields);
    await releasePhotos(ctx, current?.photos ?? [], 'profile');
    const photos = await attachPhotos(ctx, {
      ownerId: userId,
      urls: fields.photos,
      holder: 'profile',
      field: 'photos',
    });
    await upsertProfile(ctx, userId, withDerivedFields({ ...fields, photos }));
    await profileChanged(ctx, userId);
  });
}

export function saveCriteria(outer, userId, criteria) {
  return changeSelf(outer, userId, async (ctx) => {
    await upsertCriteria(ctx, userId, criteria);
    await profileChanged(ctx, userId);
    await announce(ctx, 'criteriaChanged', { userId });
  });
}

export function saveSettings(outer, userId, settings) {
  return changeSelf(outer, userId, async (ctx) => {
    if (Object.keys(settings).length === 0) return;
    if (!(await updateProfile(ctx, userId, settings)))
      throw conflict('profileUnfinished', 'Save a profile first.');
    await profileChanged(ctx, userId);
    await announce(ctx, 'settingsChanged', { userId });
  });
}
