import { conflict } from '../../errors.js';
import { updateProfile } from '../../models/profiles.js';
import { releasePhotos } from '../photos.js';
import { profileChanged, withDerivedFields } from '../profiles.js';
import { setStatus } from '../standing.js';
import { changeRecord } from './records.js';
import { attachSilhouette } from './silhouette.js';

const changeStatus =
  (status, action) =>
  (outer, staff, memberId, { reason }) =>
    changeRecord(outer, staff, memberId, action, async (ctx, { user }) => {
      if (user.status === status) return null;
      await setStatus(ctx, memberId, status);
      return { reason };
    });

export const suspendMember = changeStatus('suspended', 'accountSuspended');
export const reinstateMember = changeStatus('active', 'accountReinstated');

export function removePhoto(outer, staff, memberId, { photoId, reason }) {
  return changeRecord(outer, staff, memberId, 'photoRemoved', async (ctx, { profile }) => {
    const photo = profile.photos?.find(({ id }) => id === photoId);
    if (!photo) throw conflict('photoNotOnProfile', 'That photo is no longer on the profile.');
    const kept = profile.photos.filter((other) => other !== photo);
    const photos = kept.length > 0 ? kept : await attachSilhouette(ctx, memberId);
    await updateProfile(ctx, memberId, { photos });
    await releasePhotos(ctx, [photo], 'profile');
    await profileChanged(ctx, memberId);
    return { reason };
  });
}

// The log outlives the account, so it names the fields and not their values.
export function correctDetails(outer, staff, memberId, { reason, ...fields }) {
  return changeRecord(outer, staff, memberId, 'detailsCorrected', async (ctx, { profile }) => {
    if (!profile.userId) throw conflict('noProfileYet', 'The member has not saved a profile.');
    const changed = Object.keys(fields).filter((name) => fields[name] !== profile[name]);
    if (changed.length === 0) return null;
    await updateProfile(ctx, memberId, withDerivedFields(fields));
    await profileChanged(ctx, memberId);
    return { reason, fields: changed };
  });
}
