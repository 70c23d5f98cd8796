import { Cron } from 'croner';
import { TAIWAN_OFFSET } from '#rules/time.js';
import jobs from './jobs/index.js';
import { claimSlot, releaseSlot } from './models/jobRuns.js';

/**
 * A job is { name, every, offset?, run(ctx) }, in milliseconds from Taiwan's midnight. It runs once a
 * period across all processes, and late if none was up when the period began.
 */
async function runIfDue(ctx, { name, every, offset = 0, run }) {
  const slot = Math.floor((ctx.clock.now().getTime() + TAIWAN_OFFSET - offset) / every);
  if (!(await claimSlot(ctx, name, slot))) return;
  try {
    await run(ctx);
  } catch (error) {
    await releaseSlot(ctx, name, slot);
    throw error;
  }
}

export async function runDueJobs(ctx) {
  for (const job of jobs) await runIfDue(ctx, job);
}

/** Returns a function that stops the schedule and waits for running jobs. */
export function startJobs(ctx, moreJobs = []) {
  const scheduled = [...jobs, ...moreJobs];
  const running = new Map();
  const tick = new Cron('*/20 * * * * *', () => {
    for (const job of scheduled.filter((candidate) => !running.has(candidate))) {
      const run = runIfDue(ctx, job)
        .catch((err) => ctx.log.error({ err, job: job.name }, 'job failed'))
        .finally(() => running.delete(job));
      running.set(job, run);
    }
  });
  return async () => {
    tick.stop();
    await Promise.all(running.values());
  };
}
