import { z } from 'zod';
import { GENDERS, STATUSES, VERIFICATIONS } from '#rules/vocabulary.js';
import { deskBooking } from './centres.js';
import { ownProfile } from './members.js';

const account = {
  id: z.string(),
  memberNo: z.string(),
  status: z.enum(STATUSES),
  verification: z.enum(VERIFICATIONS).nullable(),
};

/** A member in a staff list. What is null is not there yet, or has been deleted. */
export const recordRow = z.object({
  ...account,
  maskedLogin: z.string().nullable(),
  nickname: z.string().nullable(),
  gender: z.enum(GENDERS).nullable(),
  birthDate: z.string().nullable(),
  photos: z.array(z.string()),
});

export const auditEntry = z.object({
  id: z.string(),
  action: z.string(),
  details: z.record(z.string(), z.unknown()),
  at: z.date(),
  staffName: z.string(),
  memberId: z.string().nullable(),
  memberNo: z.string().nullable(),
  nickname: z.string().nullable(),
});

export const record = z.object({
  ...account,
  login: z.string().nullable(),
  createdAt: z.date(),
  lastActiveAt: z.date(),
  profile: ownProfile.nullable(),
  bookings: z.array(deskBooking),
  history: z.array(auditEntry),
  reportCount: z.int(),
});
