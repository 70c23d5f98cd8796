import { z } from 'zod';
import { id, text } from './fields.js';
import { profileSchema } from './profile.js';
import { DAY, MINUTE } from './time.js';

export const REASON_LENGTH = { min: 1, max: 500 };
export const REPORT_STATES = ['open', 'closed'];
export const REPORT_ACTIONS = ['dismiss', 'removePhoto', 'suspend', 'reinstate'];
export const REPORT_LIFE = 365 * DAY;
export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_LIFE = 30 * MINUTE;

export const reasonSchema = z.object({ reason: text(REASON_LENGTH) });

export const reportDecisionSchema = reasonSchema
  .extend({ action: z.enum(REPORT_ACTIONS), photoId: id.optional() })
  .refine(({ action, photoId }) => action !== 'removePhoto' || photoId, {
    path: ['photoId'],
    error: 'required',
  });

export const correctionSchema = (now) =>
  profileSchema(now)
    .pick({ nickname: true, gender: true, birthDate: true })
    .extend(reasonSchema.shape);

/** The stored spelling of a member number, typed or scanned with or without its letters, or null. */
export function readMemberNo(typed) {
  const compact = typed.normalize('NFKC').replace(/[\s-]/g, '');
  const digits = compact.match(/^(?:vs)?(\d{8,})$/i)?.[1];
  return digits ? `VS${digits}` : null;
}

/** Enough to tell two members apart, and not enough to reach either. */
export function maskLogin(login) {
  const [name, domain] = login.split('@');
  if (domain) return `${name.slice(0, Math.min(2, name.length - 1))}•••@${domain}`;
  const phone = login.replace(/^\+886/, '0');
  return `${phone.slice(0, 3)}••••${phone.slice(-3)}`;
}
