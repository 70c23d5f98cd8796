import { sql } from 'drizzle-orm';
import { z } from 'zod';

export default [
  {
    method: 'GET',
    url: '/health',
    access: 'anyone',
    summary: 'Answers after one database round trip',
    response: z.object({ status: z.literal('ok') }),
    handle: ({ db }) => db.execute(sql`select 1`).then(() => ({ status: 'ok' })),
  },
];
