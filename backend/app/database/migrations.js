import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { SetupError } from '../errors.js';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
const migrations = readMigrationFiles({ migrationsFolder });

/** A database's version is the number of migrations that it has had. */
export const LATEST_VERSION = migrations.length;

export async function versionOf(db) {
  const {
    rows: [journal],
  } = await db.execute(sql`select to_regclass('drizzle.__drizzle_migrations')::text as name`);
  return journal.name ? db.$count(sql`drizzle.__drizzle_migrations`) : 0;
}

/** Goes forward only. A restore stops at its backup's version, loads it, and then goes on. */
export async function migrate(db, version = LATEST_VERSION) {
  if ((await versionOf(db)) > LATEST_VERSION) {
    throw new SetupError(
      'The database was upgraded by a newer release. Run that release, or restore an earlier backup.',
    );
  }
  await db.dialect.migrate(migrations.slice(0, version), db.session, { migrationsFolder });
}
