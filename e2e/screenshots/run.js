// npm run screenshots -- [pattern…]: each pattern is matched against "zh-TW/member/chats" and the like.
import { chromium } from '@playwright/test';
import { loadSampleData } from '../../backend/sample/index.js';
import { startStandIn } from '../../backend/test/standIn/index.js';
import config from '../../playwright.config.js';
import { DESKTOP, PHONE } from '../support/fixtures.js';
import { screensMissing } from './declared.js';
import { openDevice } from './device.js';
import { findOverflow, findRawText, findViolations } from './inspect.js';
import { writeStrip } from './strip.js';
import { planTours } from './tours.js';

const LOCALES = ['zh-TW', 'en'];
const PHONES = [{ width: 360, height: 640 }, PHONE];
const DEVICES_AT_ONCE = 4;
const STRIP = ['home', 'discover', 'chats', 'chats/with/:peer', 'introductions/:introduction'].map(
  (path) => nameOf('zh-TW', 'member', path),
);

function nameOf(locale, tour, path) {
  return `${locale}/${tour}/${path.replace(/\W+/g, '-')}`;
}

const fileOf = (name, { width }) => `screenshots/${width}/${name}.png`;
const patterns = process.argv.slice(2).map((pattern) => new RegExp(pattern));
const isChosen = (name) => patterns.length === 0 || patterns.some((pattern) => pattern.test(name));

function report(name, problems) {
  for (const problem of new Set(problems)) {
    console.error(`${name}: ${problem}`);
    process.exitCode = 1;
  }
}

async function shoot(device, name, sizes) {
  const { page } = device;
  for (const size of sizes) {
    await device.resize(size);
    await page.screenshot({ path: fileOf(name, size) });
    report(`${name} at ${size.width}`, await findOverflow(page));
  }
  report(name, [...(await findRawText(page)), ...(await findViolations(page))]);
}

async function walk(site, { locale, title, tour }) {
  const paths = tour.paths.filter((path) => isChosen(nameOf(locale, title, path)));
  if (paths.length === 0) return;
  const device = await openDevice({ ...site, locale }, tour);
  for (const path of paths) {
    const name = nameOf(locale, title, path);
    const address = path.replace(/:(\w+)/, (_, id) => site.ids[id]);
    await device.visit(address);
    const { pathname } = new URL(device.page.url());
    if (pathname !== `/app/${address.split('?')[0]}`) report(name, [`opened ${pathname}`]);
    await shoot(device, name, tour.wide ? [...PHONES, DESKTOP] : PHONES);
  }
  await device.close();
  console.log(`${locale}/${title}: ${paths.length} screens`);
}

const standIn = await startStandIn();
const browser = await chromium.launch(config.use.launchOptions);
try {
  await loadSampleData(standIn.ctx, console.log);
  const { tours, ids } = await planTours(standIn);
  report('no shot', screensMissing(Object.values(tours).flatMap(({ paths }) => paths)));

  const waiting = LOCALES.flatMap((locale) =>
    Object.entries(tours).map(([title, tour]) => ({ locale, title, tour })),
  );
  await Promise.all(
    Array.from({ length: DEVICES_AT_ONCE }, async () => {
      while (waiting.length > 0) await walk({ browser, standIn, ids }, waiting.shift());
    }),
  );
  if (STRIP.every(isChosen)) {
    const files = STRIP.map((name) => fileOf(name, PHONE));
    await writeStrip(files, PHONE, 'docs/screens.png');
  }
} finally {
  await browser.close();
  await standIn.stop();
}
