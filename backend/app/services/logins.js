import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

/** The one stored spelling of a phone number (E.164) or e-mail address, or null if it is neither. */
export function canonicalLogin(typed) {
  const login = typed.normalize('NFKC').trim().toLowerCase();
  if (login.includes('@')) return z.email().safeParse(login).data ?? null;
  const phone = parsePhoneNumberFromString(login.replace(/^\(\+/, '+('), {
    defaultCountry: 'TW',
    extract: false,
  });
  return phone?.isPossible() && phone.nationalNumber.length >= 8 ? phone.number : null;
}
