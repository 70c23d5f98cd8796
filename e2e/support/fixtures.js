import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../backend/test/standIn/index.js';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

// Chromium logs every refused or offline request, which the app handles.
const HANDLED = /Failed to load resource|WebSocket connection to .* failed/;

/** Gives `api(account, method, url, body)`, which calls a route directly, to arrange a test. */
export const apiOf = (standIn) => async (account, method, url, body) => {
  const { accessToken } = await standIn.newSession(account);
  const headers = {
    authorization: `Bearer ${accessToken}`,
    ...(body && { 'content-type': 'application/json' }),
  };
  const response = await fetch(standIn.address + url, {
    method,
    headers,
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${url}: ${text}`).toBe(true);
  return text ? JSON.parse(text) : null;
};

export const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startStandIn();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** The stand-in server, emptied, with its clock at Monday 1 March 2027, 10:00 in Taiwan. */
  async standIn({ server }, use) {
    await server.reset();
    await use(server);
  },

  async api({ standIn }, use) {
    await use(apiOf(standIn));
  },

  /**
   * `open(account, path, options)` gives a page on a device of its own, signed in unless `account` is null.
   * The test fails on any console error, and on any request that leaves the server.
   */
  async open({ browser, standIn }, use) {
    const contexts = [];
    const problems = [];
    await use(async (account, path = '', options = {}) => {
      const session = account && [
        { name: 'session.v1', value: JSON.stringify(await standIn.newSession(account)) },
      ];
      const context = await browser.newContext({
        viewport: !account || account.role === 'member' ? PHONE : DESKTOP,
        locale: 'en-US',
        // Far from Taiwan, so that any use of the device's zone shows.
        timezoneId: 'America/Los_Angeles',
        baseURL: `${standIn.address}/app/`,
        storageState: {
          cookies: [],
          origins: [{ origin: standIn.address, localStorage: session ?? [] }],
        },
        ...options,
      });
      contexts.push(context);
      context.on('console', (message) => {
        if (message.type() === 'error' && !HANDLED.test(message.text()))
          problems.push(message.text());
      });
      context.on('weberror', (error) => problems.push(error.error().stack));
      context.on('request', (request) => {
        if (/^http/.test(request.url()) && !request.url().startsWith(standIn.address))
          problems.push(request.url());
      });
      context.on('response', (response) => {
        if (response.status() === 500) problems.push(`500 from ${response.url()}`);
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

export { expect };

// Screens further back in the stack stay in the page, hidden, so these look only at what shows.
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const tab = (page, name) => page.getByRole('tab', { name });
