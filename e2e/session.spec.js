import { button, expect, field, tab, test, text } from './support/fixtures.js';

test('a member signs in, and a reload keeps the screen', async ({ standIn, open }) => {
  const member = await standIn.member({ login: '+886912345678' });
  const page = await open(null);
  await field(page, 'Phone number or e-mail').fill('０９１２-345-678');
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(text(page, 'The login or the password is wrong.')).toBeVisible();

  await field(page, 'Password').fill(member.password);
  await button(page, 'Sign in').click();
  await tab(page, 'Events').click();
  await page.reload();
  await expect(tab(page, 'Events')).toHaveAttribute('aria-selected', 'true');
});

test('an app whose download fails offers Retry, which works', async ({ standIn, open }) => {
  const member = await standIn.member();
  const page = await open(null);
  await page.route(/memberApp/, (route) => route.abort(), { times: 1 });
  await field(page, 'Phone number or e-mail').fill(member.login);
  await field(page, 'Password').fill(member.password);
  await button(page, 'Sign in').click();
  await button(page, 'Retry').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('the language follows the device, and the switch is remembered', async ({ open }) => {
  const page = await open(null, '', { locale: 'zh-TW' });
  await expect(text(page, '歡迎回來')).toBeVisible();
  await button(page, 'English').click();
  await page.reload();
  await expect(text(page, 'Welcome back')).toBeVisible();
});

test('a notification arrives, and stays readable offline', async ({ standIn, api, open }) => {
  const [mei, hao] = [
    await standIn.member(),
    await standIn.member({ nickname: '阿豪', gender: 'male' }),
  ];
  const page = await open(mei, 'notifications');
  await expect(text(page, 'No notifications yet')).toBeVisible();
  await api(mei, 'PUT', `/follows/${hao.id}`);
  await api(hao, 'PUT', `/follows/${mei.id}`);
  const row = button(page, /You and 阿豪 are now friends.*New/);
  await expect(row).toBeVisible();

  await page.context().setOffline(true);
  await expect(text(page, 'Offline. Trying to reconnect…')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, 'Offline. Trying to reconnect…')).toBeHidden();

  await expect
    .poll(() => page.evaluate((id) => localStorage.getItem(`cache.v1:${id}`), mei.id))
    .toContain('becameFriends');
  await page.route(/\/(me|notifications)(\?|$)/, (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.abort(),
  );
  await page.reload();
  await expect(row).toBeVisible();
});

test('one 401 is refreshed unseen, and a refused refresh returns to Sign-in', async ({
  standIn,
  open,
}) => {
  standIn.force({ path: '/me', status: 401 });
  const page = await open(await standIn.member());
  await expect(tab(page, 'Home')).toBeVisible();

  // The page that is about to reload may still ask, and use up a single refusal.
  for (const path of ['/me', '/auth/refresh']) standIn.force({ path, status: 401, times: 99 });
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).filter((key) => /^(cache|session)/.test(key))),
    )
    .toEqual([]);
});

test('a call that takes over 15 seconds shows an error with Retry', async ({ standIn, open }) => {
  standIn.force({ path: '/notifications', timeout: true, times: 99 });
  const page = await open(await standIn.member(), 'notifications');
  await expect(text(page, 'The server is taking too long.')).toBeVisible({ timeout: 30_000 });
  standIn.clearFaults();
  await button(page, 'Retry').click();
  await expect(text(page, 'No notifications yet')).toBeVisible();
});

test('an employee gets the console, and signing out leaves nothing stored', async ({
  standIn,
  open,
}) => {
  const page = await open(await standIn.employee('staff'));
  await expect(field(page, 'Find a member')).toBeVisible();
  await button(page, /Centre staff/).click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});
