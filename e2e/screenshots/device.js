const QUIET_MS = 300;
const GREETING_MS = 6000;

function doubleText() {
  const texts = [...document.querySelectorAll('[dir=auto]:not([data-doubled])')]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => !/ionicons/i.test(fontFamily));
  for (const { element, fontSize, lineHeight } of texts) {
    element.dataset.doubled = '';
    element.style.fontSize = `calc(2 * ${fontSize})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(2 * ${lineHeight})`;
  }
}

/** One browser page, signed in for a tour and put in the tour's trouble, if it has one. */
export async function openDevice({ browser, standIn, locale }, { account, trouble, largeText }) {
  const session = account && JSON.stringify(await standIn.newSession(account));
  const localStorage = session ? [{ name: 'session.v1', value: session }] : [];
  const context = await browser.newContext({
    locale,
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: standIn.address, localStorage }] },
  });
  const page = await context.newPage();
  const pending = new Set();
  page.on('request', (request) => pending.add(request));
  page.on('requestfinished', (request) => pending.delete(request));
  page.on('requestfailed', (request) => pending.delete(request));

  async function settle() {
    do await page.waitForTimeout(QUIET_MS);
    while (pending.size > 0);
  }

  if (trouble === 'error')
    await page.route(
      ({ pathname }) => !/^\/(app|auth|photos|me$)/.test(pathname),
      (route) => route.fulfill({ status: 500, json: {} }),
    );
  await page.goto(`${standIn.address}/app/`);
  await page.getByRole('button').first().waitFor();
  await settle();
  // A sample member is greeted with a toast, which would cover the first screens.
  if (account) await page.waitForTimeout(GREETING_MS);
  if (trouble === 'offline') await context.setOffline(true);

  return {
    page,
    close: () => context.close(),
    async visit(path) {
      await page.evaluate((address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/app/${path}`);
      await settle();
    },
    async resize(size) {
      await page.setViewportSize(size);
      await settle();
      if (largeText) await page.evaluate(doubleText);
    },
  };
}
