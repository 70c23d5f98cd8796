import { z } from 'zod';
import { text } from './fields.js';
import { isStorable } from './text.js';

export const PASSWORD_LENGTH = { min: 8, max: 128 };

// The server works out the one stored spelling; phone metadata is too heavy for the app.
const typedLogin = text({ min: 1, max: 254 });

const passwordLength = (password) => [...password].length;

const typedPassword = z
  .string()
  .min(1, 'required')
  .refine(isStorable, 'unreadable')
  .refine(
    (value) => passwordLength(value) <= PASSWORD_LENGTH.max,
    `tooLong:${PASSWORD_LENGTH.max}`,
  );

export const newPassword = typedPassword.refine(
  (value) => passwordLength(value) >= PASSWORD_LENGTH.min,
  `tooShort:${PASSWORD_LENGTH.min}`,
);

export const signInSchema = z.object({ login: typedLogin, password: typedPassword });

export const signUpSchema = z.object({
  login: typedLogin,
  password: newPassword,
  acceptTerms: z.literal(true, 'acceptTerms'),
});

export const passwordCheckSchema = z.object({ password: typedPassword });

export const passwordChangeSchema = z.object({ password: typedPassword, newPassword });

// The server reads the code's digits however they were typed.
export const passwordResetSchema = z.object({
  login: typedLogin,
  code: text({ min: 1, max: 40 }),
  password: newPassword,
});
