import { bigint, pgTable, text } from 'drizzle-orm/pg-core';

export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  slot: bigint({ mode: 'number' }).notNull(),
});
