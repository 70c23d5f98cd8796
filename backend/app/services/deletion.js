import { deleteNotificationsOf } from '../models/notifications.js';
import { keepOnlyEvidence } from '../models/photos.js';
import { deleteProfile } from '../models/profiles.js';
import { deleteRelationsOf } from '../models/relations.js';
import { barLogin, updateUser } from '../models/users.js';
import { hashLogin } from './accounts.js';
import { announce } from './announce.js';
import { withPassword } from './passwords.js';
import { purgePhotos } from './photos.js';
import { endSessions } from './sessions.js';

export async function deleteAccount(outer, userId, password) {
  await withPassword(outer, userId, password, async (ctx, { login, status }) => {
    if (status === 'suspended') await barLogin(ctx, hashLogin(ctx, login));
    await announce(ctx, 'deleting', { userId });
    await deleteRelationsOf(ctx, userId);
    await deleteNotificationsOf(ctx, userId);
    await deleteProfile(ctx, userId);
    await keepOnlyEvidence(ctx, userId);
    await updateUser(ctx, userId, { status: 'deleted', login: null, passwordHash: null });
    await endSessions(ctx, userId);
  });
  await purgePhotos(outer);
}
