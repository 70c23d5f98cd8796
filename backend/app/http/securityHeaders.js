import helmet from '@fastify/helmet';

export function addSecurityHeaders(app) {
  return app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // A picked photo is a blob: or data: address until it has been uploaded.
        'img-src': ["'self'", 'blob:', 'data:'],
        'connect-src': ["'self'", 'blob:', 'data:'],
        'font-src': ["'self'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': null,
      },
    },
  });
}
