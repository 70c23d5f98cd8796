import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { emptyInstall } from '../../backend/test/support/installs.js';
import { filesUnder, root } from '../../scripts/tasks.js';

const SERVER = 'https://singles.example';
const env = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: SERVER,
};
const expo = (args, cwd) =>
  execFileSync(path.join(root, 'node_modules/.bin/expo'), args, { cwd, env, stdio: 'pipe' });
const scratch = async () => (await emptyInstall({ embedded: true })).DATA_DIR;

test("ESLint refuses a browser's API outside a .web.js file", async () => {
  const eslint = new ESLint({ cwd: root });
  const code = `import 'react-dom';
    export default [localStorage, typeof window, globalThis.document];`;
  const refusals = async (filePath) => (await eslint.lintText(code, { filePath }))[0].errorCount;
  for (const file of ['mobile/index.js', 'mobile/src/env.js', 'rules/time.js'])
    assert.equal(await refusals(file), 4, file);
  assert.equal(await refusals('mobile/src/env.web.js'), 0);
});

test('the iOS and Android bundles export, with the server that was set', async () => {
  const output = await scratch();
  const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
  expo(
    ['export', '-p', 'ios', '-p', 'android', '--output-dir', output, ...bytecode],
    path.join(root, 'mobile'),
  );
  for (const platform of ['ios', 'android']) {
    const [bundle] = filesUnder(path.join(output, '_expo/static/js', platform));
    assert.ok(readFileSync(bundle).includes(SERVER), platform);
    assert.ok(!readFileSync(bundle).includes('/app/assets'), `${platform} has the web's base URL`);
  }
});

test('prebuild asks only for the permissions in use, in both languages', async () => {
  // In a copy, so that a developer's own ios/ and android/ are left alone.
  const project = await scratch();
  for (const name of [
    'package.json',
    'app.config.js',
    'react-native.config.js',
    'firebaseFiles.js',
    'assets',
  ]) {
    cpSync(path.join(root, 'mobile', name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'));
  expo(['prebuild', '--no-install'], project);
  const read = (file) => readFileSync(path.join(project, file), 'utf8');
  const all = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(all(manifest, /"android\.permission\.(\w+)"\/>/g), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  assert.match(manifest, /android:scheme="verifiedsingles"/);
  assert.match(read('android/app/build.gradle'), /applicationId 'tw\.verifiedsingles\.app'/);
  assert.doesNotMatch(read('android/app/build.gradle'), /google-services|crashlytics/);
  assert.deepEqual(readdirSync(path.join(project, 'android/app/src/main/res/drawable-hdpi')), [
    'notification_icon.png',
    'splashscreen_logo.png',
  ]);
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);

  // The development client adds the local network, and removes it from release builds.
  const usages = /NS(\w+)UsageDescription/g;
  assert.deepEqual(all(read('ios/VerifiedSingles/Info.plist'), usages), [
    'LocalNetwork',
    'LocationWhenInUse',
    'PhotoLibrary',
  ]);
  for (const language of ['en', 'zh-Hant']) {
    assert.deepEqual(
      all(read(`ios/VerifiedSingles/Supporting/${language}.lproj/InfoPlist.strings`), usages),
      ['LocationWhenInUse', 'PhotoLibrary'],
    );
  }
  assert.doesNotMatch(read('ios/VerifiedSingles/VerifiedSingles.entitlements'), /aps-environment/);
});
