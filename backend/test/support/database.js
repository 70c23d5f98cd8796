import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { fingerprint, root } from '../../../scripts/tasks.js';
import { openInMemory } from '../../app/database/embedded.js';
import { openPostgres } from '../../app/database/postgres.js';

/** The address of a new, empty database on that server. */
export async function createPostgresDatabase(serverUrl = process.env.TEST_POSTGRES_URL) {
  if (!serverUrl)
    throw new Error('This test needs PostgreSQL: run it with scripts/runTests.js --postgres.');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(`/${name}`, serverUrl).href;
}

// Loading a migrated copy is several times quicker than initialising PGlite.
async function openFromTemplate() {
  const version = fingerprint(['backend/migrations', 'package-lock.json']);
  const template = path.join(root, 'node_modules/.cache/verified-singles', `${version}.tar`);
  if (existsSync(template))
    return openInMemory({ loadDataDir: new Blob([await readFile(template)]) });
  const database = await openInMemory();
  const draft = `${template}.${randomUUID()}`;
  await mkdir(path.dirname(template), { recursive: true });
  await writeFile(
    draft,
    Buffer.from(await (await database.db.$client.dumpDataDir('none')).arrayBuffer()),
  );
  await rename(draft, template);
  return database;
}

export async function openTestDatabase() {
  return process.env.TEST_POSTGRES_URL
    ? openPostgres(await createPostgresDatabase())
    : openFromTemplate();
}

export async function emptyTables({ db }) {
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  await db.execute(
    sql`truncate ${sql.join(
      rows.map(({ tablename }) => sql.identifier(tablename)),
      sql`, `,
    )}`,
  );
}
