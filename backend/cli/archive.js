// A backup is a gzipped tar of secret.key, photos/, and a folder with the manifest and one file a table.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';

export const FORMAT = 1;
export const TABLES_FOLDER = 'tables';
export const MANIFEST = `${TABLES_FOLDER}/manifest.json`;

export const tableFile = (name) => `${TABLES_FOLDER}/${name}.ndjson.gz`;

export const manifestSchema = z.object({
  format: z.int(),
  databaseVersion: z.int(),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  photoFiles: z.int(),
  /** SHA-256 of the key and of each table, by path. Gzip's own checksum covers the photos. */
  checksums: z.record(z.string(), z.string()),
});

export async function checksumOf(file) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

/** A private folder on the data's own disk, removed afterwards. */
export async function inScratchFolder(dataDir, work) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(path.join(dataDir, 'scratch-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
