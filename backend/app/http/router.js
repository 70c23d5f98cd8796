import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { REQUESTS_A_MINUTE } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { tooMany } from '../errors.js';
import { authenticate } from '../services/sessions.js';
import { ACCESS, checkAccess } from './access.js';

const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.unknown()).optional(),
});

function describe(ctx, route) {
  const bound = (schema) => (typeof schema === 'function' ? schema(() => ctx.clock.now()) : schema);
  const parts = { params: route.params, querystring: bound(route.query), body: bound(route.body) };
  const success =
    route.response ?? (route.produces ? z.any().describe(route.produces) : z.undefined());
  return {
    ...Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema)),
    summary: route.summary,
    response: { [statusOf(route)]: success, default: errorBody },
    'x-access': route.access,
    ...(route.access === 'anyone' && { security: [] }),
  };
}

const statusOf = (route) => route.status ?? (route.response || route.produces ? 200 : 204);

function requestLimiter(app, ctx) {
  const limit = Math.ceil(REQUESTS_A_MINUTE * ctx.config.rateLimitScale);
  const count = app.createRateLimit({
    max: limit,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.user.id,
  });
  return async (request) => {
    const { isExceeded, ttlInSeconds } = await count(request);
    if (isExceeded) {
      throw tooMany('tooManyRequests', `At most ${limit} requests a minute.`, {
        limit,
        retryAfterSeconds: ttlInSeconds,
      });
    }
  };
}

/**
 * A route is { method, url, access, summary, params?, query?, body?, response?, status?, handle }.
 * `query` and `body` are schemas, or functions of `now` that give one. With no `response` the answer
 * is 204, unless the route `produces` a media type and sends it through `reply`.
 */
export async function mountRoutes(app, ctx, routes) {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorateRequest('user', null);
  await app.register(rateLimit, { global: false });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: 1 },
    // A page takes less time to compress than to hand to another thread.
    syncThreshold: 64 * 1024,
  });
  const limitRequests = requestLimiter(app, ctx);

  const admit = (access) => async (request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-server-time': ctx.clock.now().toISOString() });
    if (access === 'anyone') return;
    request.user = await authenticate(ctx, request.headers.authorization?.replace(/^Bearer /i, ''));
    await limitRequests(request);
    checkAccess(request.user, access);
  };

  for (const route of routes) {
    if (route.access !== 'anyone' && !ACCESS[route.access]) {
      throw new Error(`${route.method} ${route.url} must declare who may use it.`);
    }
    app.route({
      method: route.method,
      url: route.url,
      schema: describe(ctx, route),
      onRequest: admit(route.access),
      async handler(request, reply) {
        reply.code(statusOf(route));
        const result = await route.handle(ctx, request, reply);
        if (route.produces) return reply.type(route.produces).send(result);
        return reply.send(route.response ? result : undefined);
      },
    });
  }
}
