import { sql } from 'drizzle-orm';
import { goWithinApp } from '../support/address.js';
import { PHONE } from '../support/fixtures.js';
import { controlsOf } from './controls.js';

const QUIET_MS = 300;
const TALLEST = 3000;

/** As a phone would at 200%. The web build drops a Text's limit on scaling, so it is read from React. */
function doubleText() {
  function scaleOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 2;
  }
  const texts = [...document.querySelectorAll(':is([dir=auto], input):not([data-doubled])')].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: scaleOf(element) };
    },
  );
  for (const { element, fontSize, lineHeight, scale } of texts) {
    element.dataset.doubled = '';
    element.style.fontSize = `calc(${scale} * ${fontSize})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${scale} * ${lineHeight})`;
  }
}

const TROUBLES = {
  error: (route) => route.fulfill({ status: 500, json: {} }),
  async empty(route) {
    const response = await route.fetch();
    const json = await response.json().catch(() => null);
    await route.fulfill({
      response,
      ...(json?.items && { json: { items: [], nextCursor: null } }),
    });
  },
};

/** How much of the topmost sheet, or else of the screen, is scrolled out of sight. */
function hiddenHeight() {
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const hidden = [...top.querySelectorAll('div')]
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hidden);
}

/** A device that has shown the account's notifications already, so that no toast covers a screen. */
async function storageOf(standIn, account) {
  const { rows } = await standIn.ctx.db.execute(
    sql`select id from notifications where user_id = ${account.id}`,
  );
  return Object.entries({
    'session.v1': await standIn.newSession(account),
    [`pushed:${account.id}`]: rows.map(({ id }) => id),
  }).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}

/** One browser page, signed in for a tour and put in the tour's trouble, if it has one. */
export async function openDevice({ browser, standIn, locale }, { account, trouble, largeText }) {
  const localStorage = account ? await storageOf(standIn, account) : [];
  const context = await browser.newContext({
    locale,
    viewport: PHONE,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: standIn.address, localStorage }] },
  });
  const page = await context.newPage();
  page.setDefaultTimeout(20_000);
  const pending = new Set();
  page.on('request', (request) => pending.add(request));
  page.on('requestfinished', (request) => pending.delete(request));
  page.on('requestfailed', (request) => pending.delete(request));

  async function settle() {
    do await page.waitForTimeout(QUIET_MS);
    while (pending.size > 0);
  }

  async function resize(size) {
    await page.setViewportSize(size);
    await settle();
    if (!largeText) return;
    await page.evaluate(doubleText);
    await settle();
  }

  async function restart() {
    await context.setOffline(false);
    await page.setViewportSize(PHONE);
    await page.goto('about:blank');
    pending.clear();
    await page.goto(`${standIn.address}/app/`);
    await page.getByRole('button').first().waitFor();
    await settle();
    await context.setOffline(trouble === 'offline');
  }

  if (trouble in TROUBLES)
    await page.route(
      ({ pathname }) => !/^\/(app|auth|photos|me$)/.test(pathname),
      TROUBLES[trouble],
    );
  await restart();

  return {
    page,
    controls: { ...controlsOf(page, locale), settle },
    resize,
    restart,
    close: () => page.unrouteAll({ behavior: 'ignoreErrors' }).then(() => context.close()),
    async visit(path) {
      await goWithinApp(page, path);
      await settle();
    },
    /** Makes the window tall enough to show what lies below the fold. False if nothing does. */
    async unfold() {
      const hidden = await page.evaluate(hiddenHeight);
      const { width, height } = page.viewportSize();
      if (hidden > 1) await resize({ width, height: Math.min(height + hidden, TALLEST) });
      return hidden > 1;
    },
  };
}
