import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { JSON_BODY_BYTES, PHOTO_BYTES } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { buildContext } from './context.js';
import frames from './frames/index.js';
import { handleErrors, refuseAddress } from './http/errorHandler.js';
import { publishOpenApi } from './http/openApi.js';
import { safeToRetry } from './http/retries.js';
import { mountRoutes } from './http/router.js';
import { addSecurityHeaders } from './http/securityHeaders.js';
import { serveWebApp } from './http/webApp.js';
import { loggerOptions } from './logging.js';
import { serveSocket } from './realtime/socket.js';
import routes from './routes/index.js';

export async function buildServer({ config, database, clock, logStream }) {
  const app = Fastify({
    logger: { ...loggerOptions(config), stream: logStream },
    bodyLimit: JSON_BODY_BYTES,
    // To arrive in full: enough for the largest photo on a slow line.
    requestTimeout: 3 * MINUTE,
    frameworkErrors: refuseAddress,
    trustProxy: config.trustProxy,
  });
  const ctx = await buildContext({ config, database, clock, log: app.log });
  app.decorate('ctx', ctx);

  handleErrors(app);
  await addSecurityHeaders(app);
  await app.register(multipart, {
    limits: { fileSize: PHOTO_BYTES, files: 1, fields: 4, fieldSize: 1024 },
  });
  await publishOpenApi(app);
  await serveSocket(app, ctx, frames);
  await serveWebApp(app);
  await mountRoutes(app, ctx, routes.map(safeToRetry));
  return app;
}
