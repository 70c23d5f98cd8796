import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { insertUser } from '../../app/models/users.js';
import { hashSecret } from '../../app/services/passwords.js';
import { storePhoto } from '../../app/services/photos.js';
import { saveCriteria, saveProfile, saveSettings } from '../../app/services/profiles.js';
import { startSession } from '../../app/services/sessions.js';
import { setVerification } from '../../app/services/standing.js';

export const PASSWORD = 'correct horse';
const passwordHash = hashSecret(PASSWORD);

export const PROFILE = {
  nickname: '小晴',
  gender: 'female',
  birthDate: '1997-06-15',
  heightCm: 163,
  education: 'bachelor',
  city: 'taipei',
  bio: '喜歡爬山和手沖咖啡。',
};

export const plainPhoto = ({ width = 48, height = 64, background = '#b9a7f5' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Signed in, with no profile: { id, login, password, memberNo, role, accessToken, refreshToken }. */
export async function addAccount(ctx, values = {}) {
  const login = `${randomUUID()}@example.com`;
  const user = await insertUser(ctx, {
    login,
    role: 'member',
    passwordHash: await passwordHash,
    ...values,
  });
  const { accessToken, refreshToken } = await startSession(ctx, user);
  return {
    id: user.id,
    login: user.login,
    password: PASSWORD,
    memberNo: user.memberNo,
    role: user.role,
    accessToken,
    refreshToken,
  };
}

export const addEmployee = (ctx, role = 'staff', values) =>
  addAccount(ctx, { role, memberNo: null, staffName: '王美玲', ...values });

/** Past the wizard and signed in. Takes any profile field, `verified`, `criteria`, `settings` and `login`. */
export async function addMember(
  ctx,
  { verified, criteria, settings, login, photo, ...fields } = {},
) {
  const account = await addAccount(ctx, login && { login });
  const profile = { ...PROFILE, ...fields };
  const { url } = await storePhoto(ctx, account.id, photo ?? (await plainPhoto()));
  await saveProfile(ctx, account.id, { ...profile, photos: [url] });
  await saveCriteria(ctx, account.id, { ...OPEN_CRITERIA, ...criteria });
  if (settings) await saveSettings(ctx, account.id, settings);
  if (verified) await setVerification(ctx, account.id, 'verified', { centreId: 'taipei' });
  return { ...account, ...profile, photos: [url] };
}
