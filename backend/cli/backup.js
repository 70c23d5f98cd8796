import { constants, createWriteStream, existsSync } from 'node:fs';
import { copyFile, mkdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { create as createTar } from 'tar';
import { openDatabase } from '../app/database/index.js';
import { versionOf } from '../app/database/migrations.js';
import { listTables, readRows, readSequences } from '../app/database/tableCopy.js';
import { SetupError } from '../app/errors.js';
import { SECRET_FILE } from '../app/keys.js';
import { pausePurging } from '../app/models/photos.js';
import { photos } from '../app/models/tables/photos.js';
import { PHOTO_SIZES, photoPath } from '../app/services/photos.js';
import {
  checksumOf,
  FORMAT,
  inScratchFolder,
  MANIFEST,
  tableFile,
  TABLES_FOLDER,
} from './archive.js';

const AS_IT_IS = 0;
const PROGRESS_EVERY = 20_000;
const PIECE = 256 * 1024;

// Each piece goes straight to the disk: flushing gigabytes at once would stall the server's commits.
const steadyWriter = (file) =>
  createWriteStream(file, {
    flags: constants.O_WRONLY | constants.O_CREAT | constants.O_TRUNC | constants.O_SYNC,
    mode: 0o600,
    highWaterMark: PIECE,
    flush: true,
  });

async function copyTables(db, folder) {
  await mkdir(path.join(folder, TABLES_FOLDER));
  const tables = await listTables(db);
  for (const [index, table] of tables.entries()) {
    console.log(`  table ${index + 1} of ${tables.length}: ${table.name}`);
    // Compressed at once: the server's commits wait on the same disk.
    await pipeline(
      readRows(db, table),
      createGzip({ level: 1, chunkSize: PIECE }),
      steadyWriter(path.join(folder, tableFile(table.name))),
    );
  }
  return tables.map(({ name }) => tableFile(name));
}

// An upload that was cut short has a row and no file; a photo in use must have both.
async function listPhotoFiles(db, dataDir) {
  const rows = await db.select({ id: photos.id, purgeAt: photos.purgeAt }).from(photos);
  return rows.flatMap(({ id, purgeAt }) =>
    PHOTO_SIZES.map((size) => photoPath(id, size)).filter((file) => {
      const exists = existsSync(path.join(dataDir, file));
      if (!exists && !purgeAt)
        console.warn(`  ${file} is missing from DATA_DIR, so the backup lacks it too`);
      return exists;
    }),
  );
}

async function pack(folder, entries, file) {
  let packed = 0;
  const onWriteEntry = () =>
    ++packed % PROGRESS_EVERY === 0 && console.log(`  ${packed} of ${entries.length} files`);
  const draft = `${file}.partial`;
  try {
    // Its files are compressed already, so gzip only adds its checksum.
    const archive = createTar(
      { cwd: folder, gzip: { level: 0 }, portable: true, strict: true, onWriteEntry },
      entries,
    );
    await pipeline(archive, steadyWriter(draft));
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

async function writeBackup(db, dataDir, folder, file) {
  await pausePurging({ db });
  await copyFile(path.join(dataDir, SECRET_FILE), path.join(folder, SECRET_FILE));
  const files = [SECRET_FILE, ...(await copyTables(db, folder))];
  const photoFiles = await listPhotoFiles(db, dataDir);
  const manifest = {
    format: FORMAT,
    databaseVersion: await versionOf(db),
    sequences: await readSequences(db),
    photoFiles: photoFiles.length,
    checksums: {},
  };
  for (const name of files) manifest.checksums[name] = await checksumOf(path.join(folder, name));
  await writeFile(path.join(folder, MANIFEST), JSON.stringify(manifest, null, 2));

  console.log(`  packing the tables and ${photoFiles.length} photo files`);
  await symlink(path.join(dataDir, 'photos'), path.join(folder, 'photos'), 'junction');
  await pack(folder, [MANIFEST, ...files, ...photoFiles], file);
}

export async function backup(config, file) {
  const { dataDir } = config;
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`);
  if (!existsSync(path.join(dataDir, SECRET_FILE)))
    throw new SetupError(`There is nothing to back up in ${dataDir}. Check DATA_DIR.`);
  // Not migrated: a backup is most wanted just before an upgrade.
  const database = await openDatabase(config, AS_IT_IS);
  try {
    await inScratchFolder(dataDir, (folder) =>
      database.db.transaction((db) => writeBackup(db, dataDir, folder, file), {
        isolationLevel: 'repeatable read',
      }),
    );
  } finally {
    await database.close();
  }
  console.log(`Wrote ${file}. It holds members' private data and the secret key: keep it safe.`);
}
