import { i18n } from './language';

/** What to tell someone about a failed call or a refused frame. */
export function describeFailure(failure) {
  const [fieldCode] = Object.values(failure?.fields ?? {});
  if (fieldCode) return describeFieldError(fieldCode);
  const minutes = Math.ceil((failure?.details?.retryAfterSeconds ?? 0) / 60);
  return i18n.t([`errors.${failure?.code}`, 'errors.serverError'], {
    replace: { minutes, ...failure?.details },
  });
}

/** `message` is a validation code, perhaps with a limit: `tooLong:500`. */
export function describeFieldError(message) {
  const [code, limit] = message.split(':');
  return i18n.t([`fields.${code}`, `errors.${code}`, 'fields.invalid'], { limit });
}

/** Choices for chips and pickers, labelled by `<vocabulary>.<code>`. */
export const choicesOf = (vocabulary, codes) =>
  codes.map((value) => ({ value, label: i18n.t(`${vocabulary}.${value}`) }));
