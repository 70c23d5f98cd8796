// The real server on an in-memory database, with faults and a movable clock. Only tests import it.
import { seedCentres } from '../../app/models/centres.js';
import { runDueJobs } from '../../app/scheduler.js';
import { startSession } from '../../app/services/sessions.js';
import { drawPortrait } from '../../sample/portraits.js';
import { TEST_START, testClock } from '../support/clock.js';
import { emptyTables } from '../support/database.js';
import { addAccount, addEmployee, addMember } from '../support/people.js';
import { startTestServer } from '../support/server.js';
import { injectFaults } from './faults.js';

/** Every control is a method of the result, and also `POST /stand-in/<name>` with `{ args }`. */
export async function startStandIn() {
  const clock = testClock({ ticking: true });
  let controls;
  let faces = 0;

  function prepare(app) {
    const { ctx } = app;
    controls = {
      ...injectFaults(app),
      account: (values) => addAccount(ctx, values),
      employee: (role, values) => addEmployee(ctx, role, values),
      async member(fields = {}) {
        const photo = await drawPortrait({
          seed: ++faces,
          gender: fields.gender ?? 'female',
          pose: 0,
        });
        return addMember(ctx, { ...fields, photo });
      },
      newSession: (account) => startSession(ctx, account),
      now: () => clock.now(),
      setClock: clock.set,
      advanceClock: clock.advance,
      runDueJobs: () => runDueJobs(ctx),
      async reset() {
        controls.clearFaults();
        controls.dropSockets();
        clock.set(TEST_START);
        await emptyTables(ctx);
        await seedCentres(ctx);
      },
    };
    app.post('/stand-in/:control', { schema: { hide: true } }, async ({ params, body }) => ({
      result: await controls[params.control](...body.args),
    }));
  }

  const { app, address, stop } = await startTestServer({
    clock,
    env: { RATE_LIMIT_SCALE: '10' },
    prepare,
  });
  return { ...controls, ctx: app.ctx, address, stop };
}
