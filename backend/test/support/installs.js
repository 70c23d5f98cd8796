import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after } from 'node:test';
import { filesUnder } from '../../../scripts/tasks.js';
import { readConfig } from '../../app/config.js';
import { openDatabase } from '../../app/database/index.js';
import { listTables, readRows, readSequences } from '../../app/database/tableCopy.js';
import { createPostgresDatabase } from './database.js';
import { scratchFolder } from './server.js';

const folders = [];
after(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** The settings of an empty install, on PostgreSQL if the tests have one. */
export async function emptyInstall({ embedded = !process.env.TEST_POSTGRES_URL } = {}) {
  folders.push(await scratchFolder());
  return {
    DATA_DIR: folders.at(-1),
    ...(!embedded && { DATABASE_URL: await createPostgresDatabase() }),
  };
}

export async function withDatabase(env, work) {
  const database = await openDatabase(readConfig(env));
  return work(database.db).finally(database.close);
}

/** Every row, sequence, photo and key. */
export async function contentsOf(env) {
  const contents = {};
  await withDatabase(env, (outer) =>
    outer.transaction(async (db) => {
      await db.execute("set local timezone = 'UTC'");
      for (const table of await listTables(db)) {
        let lines = '';
        for await (const batch of readRows(db, table)) lines += batch;
        contents[table.name] = lines.split('\n').sort();
      }
      contents.sequences = await readSequences(db);
    }),
  );
  for (const file of filesUnder(env.DATA_DIR).filter((name) => /\.(jpg|key)$/.test(name))) {
    contents[path.relative(env.DATA_DIR, file)] = readFileSync(file, 'base64');
  }
  return contents;
}

export async function post({ address }, route, body) {
  const response = await fetch(address + route, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}
