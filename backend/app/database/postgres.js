import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { MINUTE } from '#rules/time.js';
import { SetupError } from '../errors.js';
import { migrate } from './migrations.js';

const CONNECTIONS = 10;
const RECONNECT_DELAY = 500;
// A new connection must sign in, and read the catalogue and plan its statements again.
const IDLE_CONNECTION_LIFE = 10 * MINUTE;

const PLANNING = [
  // Compiling a query, or starting workers for it, costs more than any of ours takes to run.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default is a spinning disk's, and has everyone's rows scanned to find one busy member's.
  'random_page_cost=1.1',
];

// A broken connection also fails its running query, which is where the error is handled.
const ignore = () => {};

async function connect(settings) {
  const client = new pg.Client(settings).on('error', ignore);
  await client.connect();
  return client;
}

async function migrateAlone(settings, version) {
  const client = await connect(settings).catch((error) => {
    throw new SetupError(
      `Cannot reach PostgreSQL (${error.message || error.code}). Check DATABASE_URL, and that the server is running.`,
    );
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), version);
  } finally {
    await client.end();
  }
}

/** Keeps listening through restarts. `onGap` says that messages may have been missed. */
async function listen(settings, channel, { onMessage, onGap }) {
  let client;
  let retry;
  let stopped = false;

  async function subscribe() {
    client = await connect(settings);
    if (stopped) return client.end();
    client.on('notification', ({ payload }) => onMessage(payload));
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    client.once('end', resubscribe);
  }

  function resubscribe() {
    if (!stopped) retry = setTimeout(() => subscribe().then(onGap, resubscribe), RECONNECT_DELAY);
  }

  await subscribe();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

// Drizzle's own pooled transaction never gives its connection back if BEGIN fails, so each restart
// of the database would shrink the pool for good.
function pooledHandle(pool) {
  const handleOn = (client) => drizzle(client, { casing: 'snake_case' });
  const handles = new WeakMap();
  async function transaction(work, config) {
    const client = await pool.connect();
    try {
      if (!handles.has(client)) handles.set(client, handleOn(client));
      return await handles.get(client).transaction(work, config);
    } finally {
      client.release();
    }
  }
  return Object.assign(handleOn(pool), { transaction });
}

export async function openPostgres(connectionString, version) {
  const settings = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    options: PLANNING.map((setting) => `-c ${setting}`).join(' '),
  };
  await migrateAlone(settings, version);
  const [pool, chatPool] = [CONNECTIONS, 1].map((max) =>
    new pg.Pool({ ...settings, max, idleTimeoutMillis: IDLE_CONNECTION_LIFE })
      .on('error', ignore)
      .on('connect', (client) => client.on('error', ignore)),
  );
  return {
    db: pooledHandle(pool),
    chatDb: pooledHandle(chatPool),
    embedded: false,
    listen: (channel, handlers) => listen(settings, channel, handlers),
    close: () => Promise.all([pool.end(), chatPool.end()]),
  };
}
