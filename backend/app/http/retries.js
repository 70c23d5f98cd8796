import { onceFor } from '../services/receipts.js';

/**
 * Makes a signed-in route that creates something from a JSON body safe to retry: a request that
 * repeats an earlier one's `Idempotency-Key`, address and body gets its answer, and creates nothing.
 */
export function safeToRetry(route) {
  if (route.status !== 201 || !route.body || route.access === 'anyone') return route;
  return {
    ...route,
    async handle(outer, request, reply) {
      const { headers, user, url, body } = request;
      const key = headers['idempotency-key'];
      if (!key) return route.handle(outer, request, reply);
      const answer = await onceFor(outer, [user.id, key, url, body], async (ctx) =>
        reply.serialize(await route.handle(ctx, request, reply)),
      );
      reply.type('application/json');
      return answer;
    },
  };
}
