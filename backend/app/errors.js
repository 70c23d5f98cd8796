/** A request that we understood and will not carry out. The app translates `code`. */
export class Refusal extends Error {
  constructor(status, code, message, { fields, details } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, details });
  }
}

export const invalid = (fields) =>
  new Refusal(400, 'invalidInput', `Check these fields: ${Object.keys(fields).join(', ')}.`, {
    fields,
  });
export const badInput = (code, message) => new Refusal(400, code, message);
export const signInNeeded = () => new Refusal(401, 'signInNeeded', 'Sign in again.');
export const forbidden = (code = 'forbidden', message = 'This account may not do that.') =>
  new Refusal(403, code, message);
export const notFound = () =>
  new Refusal(404, 'notFound', 'That does not exist, or is no longer available.');
export const conflict = (code, message, details) => new Refusal(409, code, message, { details });
export const tooLarge = (code, message, details) => new Refusal(413, code, message, { details });
export const tooMany = (code, message, details) => new Refusal(429, code, message, { details });

export function refuseSelf(userId, otherId) {
  if (userId === otherId) throw conflict('yourself', 'That is your own profile.');
}

export function found(value) {
  if (!value) throw notFound();
  return value;
}

/** Something the operator must put right. The command line prints the message alone. */
export class SetupError extends Error {}
