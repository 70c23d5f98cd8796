import { later, SECOND } from '#rules/time.js';
import { tooMany } from '../errors.js';
import { keyedHash } from '../keys.js';
import { countUse, uncountUse } from '../models/allowances.js';

/**
 * Spends one of a limited number of uses, counted across all processes, or refuses with 429.
 * An allowance is { code, limit, window, what }. Returns a function that gives the use back.
 */
export async function spend(ctx, allowance, subject) {
  const key = keyedHash(ctx.keys.login, `${allowance.code}:${subject}`);
  const limit = Math.ceil(allowance.limit * ctx.config.rateLimitScale);
  const { used, resetsAt } = await countUse(ctx, key, later(ctx.clock.now(), allowance.window));
  if (used > limit) {
    const retryAfterSeconds = Math.ceil((resetsAt - ctx.clock.now()) / SECOND);
    throw tooMany(allowance.code, `At most ${limit} ${allowance.what}.`, {
      limit,
      retryAfterSeconds,
    });
  }
  return () => uncountUse(ctx, key);
}
