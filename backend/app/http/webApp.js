import path from 'node:path';
import { fileURLToPath } from 'node:url';
import files from '@fastify/static';

const root = fileURLToPath(new URL('../../../web', import.meta.url));
const hidden = { schema: { hide: true } };

export async function serveWebApp(app) {
  await app.register(files, { root, serve: false, preCompressed: true, suppressWarning: true });

  app.get('/', hidden, (request, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (request, reply) => reply.redirect('/app/'));
  app.get('/app/*', hidden, (request, reply) => {
    const file = request.params['*'];
    // Any address without an extension is a screen, which the app finds for itself.
    if (!path.extname(file)) return reply.sendFile('index.html');
    const isNamedByContent = /^(_expo|assets)\//.test(file);
    return reply.sendFile(file, isNamedByContent ? { maxAge: '1y', immutable: true } : {});
  });
}
