import { createReadStream, existsSync } from 'node:fs';
import { access, chmod, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { extract } from 'tar';
import { openDatabase } from '../app/database/index.js';
import { LATEST_VERSION, migrate, versionOf } from '../app/database/migrations.js';
import { hasRows, listTables, writeRows, writeSequences } from '../app/database/tableCopy.js';
import { SetupError } from '../app/errors.js';
import { SECRET_FILE } from '../app/keys.js';
import {
  checksumOf,
  FORMAT,
  inScratchFolder,
  MANIFEST,
  manifestSchema,
  tableFile,
} from './archive.js';

const notEmpty = (what) =>
  new SetupError(
    `${what} already holds data. Restore into an empty DATA_DIR and an empty database.`,
  );

async function unpackAndCheck(file, folder) {
  let photoFiles = 0;
  function filter(name, { type }) {
    if (type === 'File' && name.startsWith('photos/')) photoFiles += 1;
    return type === 'File';
  }
  // Synchronous, so that nothing is still being written once it has failed.
  extract({ file, sync: true, cwd: folder, strict: true, preserveOwner: false, filter });
  const manifest = manifestSchema.parse(
    JSON.parse(await readFile(path.join(folder, MANIFEST), 'utf8')),
  );
  if (photoFiles !== manifest.photoFiles) throw new Error('photos are missing');
  for (const [name, checksum] of Object.entries(manifest.checksums)) {
    if ((await checksumOf(path.join(folder, name))) !== checksum)
      throw new Error(`${name} has changed`);
  }
  return manifest;
}

async function loadTables(db, folder, manifest) {
  const tables = await listTables(db);
  if ((await versionOf(db)) !== manifest.databaseVersion) throw notEmpty('The database');
  for (const table of tables) if (await hasRows(db, table)) throw notEmpty('The database');
  for (const [index, table] of tables.entries()) {
    console.log(`  table ${index + 1} of ${tables.length}: ${table.name}`);
    await writeRows(db, table, linesOf(path.join(folder, tableFile(table.name))));
  }
  await writeSequences(db, manifest.sequences);
}

// Not readline, which also breaks lines at U+2028, and members may have typed one.
async function* linesOf(file) {
  // The loop throws whatever fails, so the callback has nothing to do.
  const text = pipeline(createReadStream(file), createGunzip().setEncoding('utf8'), () => {});
  let rest = '';
  for await (const chunk of text) {
    const lines = (rest + chunk).split('\n');
    rest = lines.pop();
    yield* lines;
  }
}

export async function restore(config, file) {
  const { dataDir } = config;
  const kept = [SECRET_FILE, 'photos'];
  if (kept.some((name) => existsSync(path.join(dataDir, name)))) throw notEmpty(dataDir);
  await access(file);

  await inScratchFolder(dataDir, async (folder) => {
    console.log('Checking the archive…');
    const manifest = await unpackAndCheck(file, folder).catch((error) => {
      if (error.code === 'ENOSPC') throw error;
      throw new SetupError(
        `${file} is damaged, or is not a backup. Nothing was restored; use another copy.`,
      );
    });
    if (manifest.format > FORMAT || manifest.databaseVersion > LATEST_VERSION) {
      throw new SetupError(`${file} comes from a newer release. Restore it with that release.`);
    }

    const database = await openDatabase(config, manifest.databaseVersion);
    try {
      await database.db.transaction((db) => loadTables(db, folder, manifest));
      await chmod(path.join(folder, SECRET_FILE), 0o600);
      for (const name of kept.filter((part) => existsSync(path.join(folder, part)))) {
        await rename(path.join(folder, name), path.join(dataDir, name));
      }
      await migrate(database.db);
      await database.db.execute(sql`analyze`);
    } finally {
      await database.close();
    }
  });
  console.log(`Restored ${file}.`);
}
