// Runs before anything is installed, so it uses only Node.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

export function run(command, { cwd = '.', env } = {}) {
  const options = {
    cwd: path.join(root, cwd),
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  };
  const { status } = spawnSync(command, options);
  if (status !== 0) process.exit(status ?? 1);
}

export function filesUnder(source) {
  const start = path.resolve(root, source);
  if (!statSync(start).isDirectory()) return [start];
  return readdirSync(start, { recursive: true })
    .map((file) => path.join(start, file))
    .filter((file) => statSync(file).isFile())
    .sort();
}

export function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder))
    hash.update(path.relative(root, file)).update(readFileSync(file));
  return hash.digest('hex');
}

/** Does the work unless `stamp` shows that it was done for these very sources. */
export async function whenChanged({ sources, stamp }, work) {
  const stampFile = path.join(root, stamp);
  const current = fingerprint(sources);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === current) return;
  await work();
  writeFileSync(stampFile, current);
}
