// A response holds only what its schema names, so these decide what each viewer learns.
import { z } from 'zod';
import { MUST_HAVES } from '#rules/criteria.js';
import { settingsSchema } from '#rules/profile.js';
import {
  CENTRE_IDS,
  CITIES,
  EDUCATIONS,
  GENDERS,
  ROLES,
  STATUSES,
  VERIFICATIONS,
  ZODIACS,
} from '#rules/vocabulary.js';

const shownToAll = {
  nickname: z.string(),
  gender: z.enum(GENDERS),
  age: z.int(),
  heightCm: z.int(),
  education: z.enum(EDUCATIONS),
  city: z.enum(CITIES),
  zodiac: z.enum(ZODIACS),
  bio: z.string(),
  photos: z.array(z.string()),
  popularity: z.int(),
};

export const publicMember = z.object({
  id: z.string(),
  ...shownToAll,
  verified: z.boolean(),
  badge: z.object({ centreId: z.enum(CENTRE_IDS).nullable(), date: z.string() }).nullable(),
});

export const ownCriteria = z.object({
  ageMin: z.int(),
  ageMax: z.int(),
  heightMin: z.int(),
  heightMax: z.int(),
  educations: z.array(z.enum(EDUCATIONS)),
  cities: z.array(z.enum(CITIES)),
  zodiacs: z.array(z.enum(ZODIACS)),
  mustHaves: z.array(z.enum(MUST_HAVES)),
});

export const ownProfile = z.object({
  userId: z.string(),
  ...shownToAll,
  birthDate: z.string(),
  verification: z.enum(VERIFICATIONS),
  verificationReason: z.string().nullable(),
  verifiedAt: z.date().nullable(),
  verifiedCentreId: z.enum(CENTRE_IDS).nullable(),
  ...settingsSchema.shape,
});

export const self = z.object({
  user: z.object({
    id: z.string(),
    authUid: z.string(),
    login: z.string(),
    role: z.enum(ROLES),
    status: z.enum(STATUSES),
    memberNo: z.string().nullable(),
    staffName: z.string().nullable(),
    vendorName: z.string().nullable(),
    createdAt: z.date(),
  }),
  profile: ownProfile.nullable(),
  criteria: ownCriteria.nullable(),
});
