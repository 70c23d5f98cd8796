import { z } from 'zod';
import { AGE, ageAt } from './age.js';
import { plainDate, text, wholeNumber } from './fields.js';
import { nickname } from './nickname.js';
import { CITIES, EDUCATIONS, GENDERS } from './vocabulary.js';

export const HEIGHT_CM = { min: 140, max: 220 };
export const BIO_LENGTH = { max: 500 };
export const PHOTO_COUNT = { min: 1, max: 6 };

export const photoAddress = z.string().max(600);

/** `now` is a function, so that one schema stays right as days pass. */
export function profileSchema(now) {
  return z.object({
    nickname,
    gender: z.enum(GENDERS),
    birthDate: plainDate
      .refine((date) => ageAt(date, now()) >= AGE.min, `underAge:${AGE.min}`)
      .refine((date) => ageAt(date, now()) <= AGE.max, `overAge:${AGE.max}`),
    heightCm: wholeNumber(HEIGHT_CM),
    education: z.enum(EDUCATIONS),
    city: z.enum(CITIES),
    bio: text(BIO_LENGTH).default(''),
    photos: z
      .array(photoAddress)
      .min(PHOTO_COUNT.min, 'photoNeeded')
      .max(PHOTO_COUNT.max, `tooManyPhotos:${PHOTO_COUNT.max}`),
  });
}

export const SETTING_DEFAULTS = {
  showNearby: false,
  showInRanking: true,
  openToIntroductions: true,
  notifyMessages: true,
  notifySuggestions: true,
};

export const settingsSchema = z.object(
  Object.fromEntries(Object.keys(SETTING_DEFAULTS).map((name) => [name, z.boolean()])),
);
