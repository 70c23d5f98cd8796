import closeWithGrace from 'close-with-grace';
import { SECOND } from '#rules/time.js';
import { systemClock } from '../app/clock.js';
import { openDatabase } from '../app/database/index.js';
import { SetupError } from '../app/errors.js';
import { buildServer } from '../app/index.js';
import { startJobs } from '../app/scheduler.js';
import { renewSamplePositions, sampleJobs } from '../sample/nearby.js';
import { describeSampleSignIns, hasSampleData } from '../sample/signIns.js';

function listen(app, { host, port }) {
  return app.listen({ host, port }).catch(({ code }) => {
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`,
    );
  });
}

export async function serve(config) {
  console.log('Opening the database…');
  const database = await openDatabase(config);
  const app = await buildServer({ config, database, clock: systemClock });
  if (config.sampleData) {
    const { loadSampleData } = await import('../sample/index.js');
    await loadSampleData(app.ctx, console.log);
  }
  const isSample = await hasSampleData(app.ctx);
  // Before the jobs start, since one of them erases the positions that aged while nothing ran.
  if (isSample) await renewSamplePositions(app.ctx);
  const signIns = isSample ? describeSampleSignIns(app.ctx) : '';

  const address = await listen(app, config);
  const stopJobs = startJobs(app.ctx, isSample ? sampleJobs : []);
  closeWithGrace({ delay: 20 * SECOND, logger: app.log }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'stopping');
    // A connection that was busy when closing began would otherwise be kept alive.
    setInterval(() => app.server.closeIdleConnections(), SECOND / 10);
    await Promise.all([app.close(), stopJobs()]);
    await database.close();
  });
  console.log(`${signIns}\nVerified Singles is at ${address}/app/`);
}
