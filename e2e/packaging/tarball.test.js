import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { emptyInstall, post } from '../../backend/test/support/installs.js';
import { startServerProcess } from '../../backend/test/support/process.js';
import { root } from '../../scripts/tasks.js';

test("the tarball installs elsewhere, without the phone app's dependencies, and serves", async (t) => {
  const { DATA_DIR: folder } = await emptyInstall({ embedded: true });
  execFileSync('npm', ['pack', '--silent', '--pack-destination', folder], { cwd: root });
  const [tarball] = readdirSync(folder);
  writeFileSync(path.join(folder, 'package.json'), '{}');
  execFileSync('npm', ['install', '--silent', '--no-audit', '--prefer-offline', `./${tarball}`], {
    cwd: folder,
  });
  for (const name of ['expo', 'react-native', 'metro', 'jest']) {
    assert.equal(existsSync(path.join(folder, 'node_modules', name)), false, name);
  }

  const server = await startServerProcess(
    { DATA_DIR: folder },
    path.join(folder, 'node_modules/.bin/verified-singles'),
  );
  t.after(() => server.kill());
  const account = { login: '0912345678', password: 'correct horse', acceptTerms: true };
  assert.equal((await post(server, '/auth/register', account)).status, 201);

  async function download(address) {
    const response = await fetch(server.address + address);
    assert.equal(response.status, 200, address);
    return response.text();
  }
  const scripts = (await download('/')).match(/\/app\/[^"]+\.js/g);
  const fonts = (await Promise.all(scripts.map(download)))
    .join()
    .match(/\/app\/assets\/[^"]+\.ttf/g);
  assert.equal((await Promise.all(fonts.map(download))).length, 2);
});
