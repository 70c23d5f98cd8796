import { loadKeys } from './keys.js';
import listeners from './listeners/index.js';
import { seedCentres } from './models/centres.js';
import { createHub } from './realtime/hub.js';

/** All that a service may touch. Every service and query takes it first, as `ctx`. */
export async function buildContext({ config, database, clock, log }) {
  const keys = await loadKeys(config.dataDir);
  const ctx = { config, database, db: database.db, clock, log, keys, hub: createHub(), listeners };
  await seedCentres(ctx);
  return ctx;
}
