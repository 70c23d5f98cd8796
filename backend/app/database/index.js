import path from 'node:path';

/**
 * Opens and migrates the configured database. Either kind gives
 * `{ db, listen(channel, { onMessage, onGap }), close(), embedded }`, where `db` is a Drizzle handle.
 */
export async function openDatabase(config, version) {
  if (config.databaseUrl) {
    const { openPostgres } = await import('./postgres.js');
    return openPostgres(config.databaseUrl, version);
  }
  const { openEmbedded } = await import('./embedded.js');
  return openEmbedded(path.join(config.dataDir, 'database'), version);
}
