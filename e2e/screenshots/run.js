// npm run screenshots -- [pattern…]: each pattern is matched against "zh-TW/member/home" and the like.
import { chromium } from '@playwright/test';
import { startStandIn } from '../../backend/test/standIn/index.js';
import config from '../../playwright.config.js';
import { DESKTOP, PHONE } from '../support/fixtures.js';
import { screensMissing } from './declared.js';
import { findOverflow, findRawText, findViolations } from './inspect.js';
import { setStage } from './stage.js';
import { writeStrip } from './strip.js';
import tours from './tours/index.js';
import { walkAll } from './walk.js';

const LOCALES = ['zh-TW', 'en'];
const SMALL_PHONE = { width: 360, height: 640 };
const STRIP = [
  'member/home',
  'dating/discover',
  'dating/chats',
  'dating/chats-with-peer',
  'dating/introductions-introduction',
].map((name) => `zh-TW/${name}`);

const fileOf = (name, folder) => `screenshots/${folder}/${name}.png`;
const patterns = process.argv.slice(2).map((pattern) => new RegExp(pattern));
const isChosen = (name) => patterns.length === 0 || patterns.some((pattern) => pattern.test(name));

function report(prefix, problems) {
  for (const problem of problems) {
    console.error(prefix + problem);
    process.exitCode = 1;
  }
}

async function shoot(device, name, { wide }) {
  const { page } = device;
  const problems = [];
  for (const size of [SMALL_PHONE, PHONE, ...(wide ? [DESKTOP] : [])]) {
    await device.resize(size);
    await page.screenshot({ path: fileOf(name, size.width) });
    problems.push(...(await findOverflow(page)));
    if (size !== SMALL_PHONE && (await device.unfold()))
      await page.screenshot({ path: fileOf(name, `${size.width}-full`) });
    if (size === SMALL_PHONE) problems.push(...(await findViolations(page)));
  }
  if (wide) problems.push(...(await findViolations(page)));
  problems.push(...(await findRawText(page)));
  await (wide ? device.resize(PHONE) : page.setViewportSize(PHONE));
  return problems;
}

// Date and time inputs follow the browser's own language, not the page's.
const launchIn = (locale) =>
  chromium.launch({
    ...config.use.launchOptions,
    env: { ...process.env, LANGUAGE: locale.replace('-', '_') },
  });

/** Each language has a server of its own, so that what one's steps save is new to the other. */
async function shootLocale(locale) {
  const nameOf = (tour, shot) => `${locale}/${tour.title}/${shot.name}`;
  const chosen = tours.map((tour) => ({
    ...tour,
    shots: tour.shots.filter((shot) => isChosen(nameOf(tour, shot))),
  }));
  const count = chosen.flatMap(({ shots }) => shots).length;
  if (count === 0) return;

  console.log(`Taking ${count} shots in ${locale}…`);
  const [standIn, browser] = await Promise.all([startStandIn(), launchIn(locale)]);
  try {
    const site = { browser, locale, stage: await setStage(standIn) };
    const look = (device, shot, tour) => shoot(device, nameOf(tour, shot), tour);
    report(`${locale}/`, await walkAll(site, chosen, look));
  } finally {
    await browser.close();
    await standIn.stop();
  }
}

report('no shot of ', screensMissing(tours));

for (const locale of LOCALES) await shootLocale(locale);
if (STRIP.every(isChosen)) {
  const files = STRIP.map((name) => fileOf(name, PHONE.width));
  await writeStrip(files, PHONE, 'docs/screens.png');
}
