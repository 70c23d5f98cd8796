import { JSON_BODY_BYTES, PAGE_ROWS } from '#rules/limits.js';
import { isBadValue, isDatabaseDown } from '../database/failures.js';
import { badInput, invalid, notFound, Refusal, tooLarge } from '../errors.js';

function fromValidation({ validation, validationContext }) {
  // Ids are opaque to clients, so a malformed one is just one that does not exist.
  if (validationContext === 'params') return notFound();
  const fields = {};
  for (const { instancePath, message } of validation) {
    fields[instancePath.slice(1).replaceAll('/', '.') || validationContext] ??= message;
  }
  if (fields.limit === `tooLarge:${PAGE_ROWS}`) {
    return tooLarge('pageTooLarge', `A page holds at most ${PAGE_ROWS} rows.`, {
      limit: PAGE_ROWS,
    });
  }
  return invalid(fields);
}

export function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return fromValidation(error);
  if (error.statusCode === 413) {
    return tooLarge(
      'bodyTooLarge',
      `A request holds at most ${JSON_BODY_BYTES / 1024} KB, or one photo.`,
    );
  }
  if (error.statusCode === 404) return notFound();
  if (error.statusCode < 500) return badInput('invalidInput', error.message);
  if (isBadValue(error)) return badInput('invalidInput', 'A value in the request is not usable.');
  if (isDatabaseDown(error))
    return new Refusal(503, 'unavailable', 'The database is unreachable. Try again shortly.');
  return new Refusal(500, 'serverError', 'Something went wrong on our side.');
}

/** For an address that the router cannot even read, which its own answer would quote. */
export function refuseAddress(error, request, reply) {
  const { status, code, message } = notFound();
  return reply.code(status).send({ code, message });
}

export function handleErrors(app) {
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  app.setErrorHandler((error, request, reply) => {
    const { status, code, message, fields, details } = asRefusal(error);
    if (status >= 500) request.log.error({ err: error }, 'request failed');
    if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
    return reply.code(status).type('application/json').send({ code, message, fields, details });
  });
}
