import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '../../app/config.js';
import { buildServer } from '../../app/index.js';
import { openTestDatabase } from './database.js';

export const scratchFolder = () => mkdtemp(path.join(tmpdir(), 'verified-singles-'));

/** The real server on a throwaway database and a free port. `prepare(app)` runs before it listens. */
export async function startTestServer({ clock, env, prepare, logStream }) {
  const dataDir = await scratchFolder();
  const config = readConfig({ DATA_DIR: dataDir, LOG_LEVEL: 'error', ...env });
  const database = await openTestDatabase();
  const app = await buildServer({ config, database, clock, logStream });
  await prepare?.(app);
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    app,
    address,
    async stop() {
      app.websocketServer.clients.forEach((socket) => socket.terminate());
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await database.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
