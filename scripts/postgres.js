// A throwaway PostgreSQL server on loopback, for tests and benchmarks.
import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export function postgresProgram(name) {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return path.join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
function serverUser() {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres'])));
  return { uid, gid };
}

/** `settings` go to postgresql.conf. Gives { url, port, folder, control(...pg_ctl words), stop() }. */
export async function startPostgres(settings = {}) {
  const user = serverUser();
  const folder = mkdtempSync(path.join(tmpdir(), 'verified-singles-postgres-'));
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const [data, passwordFile, log] = ['data', 'password', 'log'].map((name) =>
    path.join(folder, name),
  );
  const call = (name, args) =>
    promisify(execFile)(postgresProgram(name), ['-D', data, ...args], { ...user, cwd: folder });

  const password = randomBytes(12).toString('hex');
  writeFileSync(passwordFile, password);
  await call('initdb', [
    '-U',
    'postgres',
    '-A',
    'scram-sha-256',
    `--pwfile=${passwordFile}`,
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  ]);
  const port = await freePort();
  const conf = {
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: '',
    max_connections: 200,
    ...settings,
  };
  writeFileSync(
    path.join(data, 'postgresql.conf'),
    Object.entries(conf)
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(''),
  );

  const control = (...words) => call('pg_ctl', ['-w', '-l', log, ...words]);
  await control('start');
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    port,
    folder,
    control,
    async stop() {
      await control('stop', '-m', 'immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
