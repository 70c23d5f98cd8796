import { driverError } from './database/failures.js';

// Queries, bodies and database messages can hold tokens, signatures and members' words.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  err(thrown) {
    const error = driverError(thrown);
    const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line)) ?? [];
    return {
      type: error.constructor.name,
      code: error.code,
      message: error.severity ? error.message.replace(/: ".*"$/s, '') : error.message,
      query: thrown.query,
      issues: error.cause?.issues?.map(({ path, code }) => `${path.join('.')}: ${code}`),
      stack: frames.join('\n'),
    };
  },
};

export const loggerOptions = (config) => ({ level: config.logLevel, serializers });
