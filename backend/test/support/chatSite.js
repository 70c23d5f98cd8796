import { rm } from 'node:fs/promises';
import { systemClock } from '../../app/clock.js';
import { readConfig } from '../../app/config.js';
import { buildContext } from '../../app/context.js';
import { openDatabase } from '../../app/database/index.js';
import { openConversation } from '../../app/services/chat/conversations.js';
import { createPostgresDatabase } from './database.js';
import { addMember, plainPhoto } from './people.js';
import { scratchFolder } from './server.js';

/**
 * A PostgreSQL database and data folder for server processes started with `env`, holding `pairs` of
 * { id, members } who have an accepted conversation.
 */
export async function prepareChatSite(pairCount, postgresUrl) {
  const env = {
    DATA_DIR: await scratchFolder(),
    DATABASE_URL: await createPostgresDatabase(postgresUrl),
    RATE_LIMIT_SCALE: '1000',
  };
  const config = readConfig(env);
  const database = await openDatabase(config);
  const ctx = await buildContext({ config, database, clock: systemClock, log: console });
  const photo = await plainPhoto();

  const pairs = [];
  while (pairs.length < pairCount) {
    const members = await Promise.all(
      ['male', 'female'].map((gender) => addMember(ctx, { gender, photo })),
    );
    pairs.push({ ...(await openConversation(ctx, members[0].id, members[1].id)), members });
  }

  async function remove() {
    await database.close();
    await rm(env.DATA_DIR, { recursive: true, force: true });
  }
  return { env, ctx, pairs, remove };
}
