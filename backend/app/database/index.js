import path from 'node:path';

/**
 * Opens and migrates the configured database. Either kind gives
 * `{ db, chatDb, listen(channel, { onMessage, onGap }), close(), embedded }`. Both are Drizzle handles;
 * `chatDb` has a connection to itself, so that messages never queue behind requests.
 */
export async function openDatabase(config, version) {
  if (config.databaseUrl) {
    const { openPostgres } = await import('./postgres.js');
    return openPostgres(config.databaseUrl, version);
  }
  const { openEmbedded } = await import('./embedded.js');
  return openEmbedded(path.join(config.dataDir, 'database'), version);
}
