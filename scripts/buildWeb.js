import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { filesUnder, run, whenChanged } from './tasks.js';

const app = [
  'src',
  'assets',
  'public',
  'App.js',
  'index.js',
  'app.config.js',
  'metro.config.js',
].map((part) => `mobile/${part}`);

// Expo loads what lazy chunks share with the page. The app fetches it after sign-in instead.
function postponeSharedCode() {
  const [page] = filesUnder('web/index.html');
  const script = /<script src="([^"]*__common-[^"]*)" defer><\/script>/;
  const html = readFileSync(page, 'utf8');
  writeFileSync(page, html.replace(script, '<meta name="shared-code" content="$1">'));
}

await whenChanged({ sources: [...app, 'rules', 'package-lock.json'], stamp: 'web/.built' }, () => {
  console.log('Building the web app (about a minute)…');
  run('npx expo export --platform web --output-dir ../web', {
    cwd: 'mobile',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  postponeSharedCode();
  for (const file of filesUnder('web').filter((name) => /\.(js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
});
