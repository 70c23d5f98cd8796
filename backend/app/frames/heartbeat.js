import { z } from 'zod';

// Browsers and React Native cannot see protocol pings, so the app asks for itself.
export default [
  {
    type: 'ping',
    access: 'account',
    schema: z.object({}),
    handle: (ctx, connection) => connection.send({ type: 'pong' }),
  },
];
