import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { session } from '../../../services/backend';

const keyOf = (userId) => `wizard.v1:${userId}`;

const typed = z.string().catch('');
const draftSchema = z.object({
  step: z.int().min(0).max(2).catch(0),
  profile: z
    .object({
      nickname: typed,
      gender: typed,
      birthDate: typed,
      heightCm: typed,
      education: typed,
      city: typed,
      bio: typed,
      photos: z.array(z.string()).catch([]),
    })
    .prefault({}),
  criteria: z.looseObject({}).default({}),
});

/** Addresses expire within two days. Offline, the old one still names the photo. */
export const renewAddress = (url) =>
  session.request({ url: `/me/photos/${url.split('/')[2]}` }).then(
    (photo) => photo.url,
    () => url,
  );

export async function loadDraft(userId) {
  const { step, profile, criteria } = draftSchema.parse(
    JSON.parse((await AsyncStorage.getItem(keyOf(userId))) ?? '{}'),
  );
  return { step, profile, criteria: { ...OPEN_CRITERIA, ...criteria } };
}

export const saveDraft = (userId, draft) =>
  AsyncStorage.setItem(keyOf(userId), JSON.stringify(draft));

export const discardDraft = (userId) => AsyncStorage.removeItem(keyOf(userId));
