import { readFile } from 'node:fs/promises';
import { DAY, later } from '../rules/time.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';
import {
  addPortraits,
  choose,
  fillAbout,
  pickFiles,
  pickPortraits,
  signUp,
} from './support/wizard.js';

const photoId = async (page, number) =>
  (await button(page, `Photo ${number}`).locator('img[src*="/photos/"]').getAttribute('src'))
    .split('/')
    .at(-2);

/** In pixels of the picture itself: a blur has under 100, and a failed download none. */
const widestIn = (tile, selector) =>
  tile
    .locator(selector)
    .evaluateAll((images) => Math.max(0, ...images.map((image) => image.naturalWidth)));

async function openAtPhotos({ standIn, open }) {
  const page = await open(await standIn.account());
  await fillAbout(page, { nickname: '小安' });
  await button(page, 'Continue').click();
  return page;
}

test('Acceptance check 1: sign-up refuses age 17', async ({ open }) => {
  const page = await open(null);
  await signUp(page, '0912 345 678');
  await fillAbout(page, { nickname: '小安', birthDate: '2009-03-02' });
  await button(page, 'Continue').click();
  await expect(text(page, 'You must be 18 or older to join.')).toBeVisible();

  await field(page, 'Birth date').fill('2009-03-01');
  await button(page, 'Continue').click();
  await expect(button(page, 'Add photo')).toBeVisible();
});

test('the wizard resumes its draft, arranges photos, and stores a birth date as picked', async ({
  standIn,
  api,
  open,
}) => {
  const account = await standIn.account();
  const page = await open(account);
  await fillAbout(page, { nickname: '美惠', birthDate: '1965-01-01', height: '１５８' });
  await page.reload();
  await expect(field(page, 'Nickname')).toHaveValue('美惠');
  await button(page, 'Continue').click();

  await button(page, 'Continue').click();
  await expect(text(page, 'Add at least one photo.')).toBeVisible();
  await pickFiles(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a photo'),
  });
  await expect(text(page, 'That file is not a photo we can read.')).toBeVisible();
  await addPortraits(page, 3);
  const [first, , third] = [await photoId(page, 1), await photoId(page, 2), await photoId(page, 3)];
  await button(page, 'Photo 2').click();
  await button(page, 'Remove').click();
  await button(page, 'Photo 2').click();
  await button(page, 'Make it the main photo').click();
  await page.reload();

  await button(page, 'Continue').click();
  await expect(text(page, 'Who would you like to meet?')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(text(page, '158 cm')).toBeVisible();
  await button(page, 'Start meeting people').click();
  await expect(tab(page, 'Home')).toBeVisible();

  const { profile } = await api(account, 'GET', '/me');
  expect(profile.birthDate).toBe('1965-01-01');
  expect(profile.photos.map((url) => url.split('/')[2])).toEqual([third, first]);
});

test('signing out of the wizard asks before erasing the draft', async ({ standIn, open }) => {
  const page = await open(await standIn.account());
  await field(page, 'Nickname').fill('小安');
  async function answer(choice) {
    await button(page, 'More').click();
    await button(page, 'Sign out').click();
    await expect(text(page, 'Sign out?')).toBeVisible();
    await button(page, choice).click();
  }
  await answer('Cancel');
  await expect(field(page, 'Nickname')).toHaveValue('小安');
  await answer('Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a sign-up whose answer was lost goes through at the second press', async ({ open }) => {
  const page = await open(null);
  await page.route('**/auth/register', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await signUp(page, '0912 345 678');
  await expect(text(page, 'No connection.')).toBeVisible();
  await button(page, 'Create account').click();
  await expect(field(page, 'Nickname')).toBeVisible();
});

test('a slow start after signing up shows that it is still loading', async ({ open }) => {
  const page = await open(null);
  const held = [];
  await page.route('**/me', (route) => held.push(route), { times: 1 });
  await signUp(page, '0912 345 678');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await held[0].continue();
  await expect(field(page, 'Nickname')).toBeVisible();
});

test('on a small phone, a refused form shows its first wrong field', async ({ standIn, open }) => {
  const page = await open(await standIn.account(), '', { viewport: { width: 360, height: 640 } });
  await field(page, 'Nickname').fill('小安');
  await choose(page, 'Woman');
  await field(page, 'Birth date').fill('1996-05-20');
  await button(page, 'Continue').click();
  await expect(field(page, 'Height (cm)')).toBeFocused();

  await field(page, 'Height (cm)').fill('165');
  await choose(page, 'Master’s');
  await field(page, 'Nickname').scrollIntoViewIfNeeded();
  await expect(button(page, /^City/)).not.toBeInViewport();
  await button(page, 'Continue').click();
  await expect(button(page, /^City/)).toBeInViewport();
});

test('photos picked as the signal drops wait, and go on when it is back', async ({
  standIn,
  open,
}) => {
  const page = await openAtPhotos({ standIn, open });
  await page.route('**/photos', (route) => route.abort(), { times: 1 });
  await pickPortraits(page, 2);
  await expect(button(page, 'Not uploaded')).toHaveCount(2);
  await expect(button(page, 'Continue')).toBeDisabled();
  await button(page, 'Not uploaded').first().click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Photo 1')).toBeVisible();

  await page.context().setOffline(true);
  await pickPortraits(page, 2);
  await button(page, 'Retry').click();
  await expect(button(page, 'Not uploaded')).toHaveCount(2);
  await page.context().setOffline(false);
  await expect(button(page, 'Photo 3')).toBeVisible();
  await expect(button(page, 'Continue')).toBeEnabled();
});

const expectDownloaded = (page) =>
  expect.poll(() => widestIn(button(page, 'Photo 1'), 'img[src*="/photos/"]')).toBeGreaterThan(100);

test('an uploaded photo stays sharp while its download fails, and loads on reconnecting', async ({
  standIn,
  open,
}) => {
  const page = await openAtPhotos({ standIn, open });
  await page.route('**/list.jpg*', (route) => route.abort());
  const failing = page.waitForEvent('requestfailed');
  await addPortraits(page, 1);
  await failing;
  await expect.poll(() => widestIn(button(page, 'Photo 1'), 'img')).toBeGreaterThan(100);

  await page.unroute('**/list.jpg*');
  standIn.dropSockets();
  await expectDownloaded(page);
});

test('a draft opens without waiting for the server, and renews photos that expired', async ({
  standIn,
  open,
}) => {
  const page = await openAtPhotos({ standIn, open });
  await addPortraits(page, 1);
  const photo = button(page, 'Photo 1').locator('img[src*="/photos/"]');
  const expired = await photo.getAttribute('src');
  standIn.ctx.clock.set(later(standIn.ctx.clock.now(), 3 * DAY));

  const held = [];
  await page.route('**/me/photos/*', (route) => held.push(route));
  await page.reload();
  await expect(button(page, 'Photo 1')).toBeVisible({ timeout: 10_000 });
  await expect.poll(() => held).toHaveLength(1);
  await page.route('**/me/photos/*', (route) => route.continue());
  await held[0].continue();
  await expect(photo).not.toHaveAttribute('src', expired);
  await expectDownloaded(page);
});

test('editing the profile asks before losing changes, and saves them', async ({
  standIn,
  api,
  open,
}) => {
  const member = await standIn.member({ verified: true });
  const page = await open(member, 'me/profile');
  await expect(field(page, 'Birth date')).toBeDisabled();
  await field(page, 'About me').fill('週末都在山上。');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect((await api(member, 'GET', '/me')).profile.bio).toBe('週末都在山上。');
});

test('settings: an opt-out, a new password, my data, and deleting the account', async ({
  standIn,
  api,
  open,
}) => {
  const member = await standIn.member();
  const [page, otherDevice] = [await open(member, 'settings'), await open(member)];
  await expect(tab(otherDevice, 'Home')).toBeVisible();
  await page.getByRole('switch', { name: 'Show me in the ranking' }).click();
  await expect
    .poll(async () => (await api(member, 'GET', '/me')).profile.showInRanking)
    .toBe(false);

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(member.password);
  await field(page, 'New password').fill('battery staple');
  await button(page, 'Save').click();
  await expect(button(otherDevice, 'Sign in')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect(JSON.parse(await readFile(await (await download).path())).profile.nickname).toBe(
    member.nickname,
  );

  await button(page, 'Delete account').click();
  await field(page, 'Password').fill(member.password);
  await button(page, 'Delete for good').click();
  await expect(text(page, 'That password is wrong.')).toBeVisible();
  await field(page, 'Password').fill('battery staple');
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);

  await page.getByRole('link', { name: 'Privacy notice' }).click();
  await expect(text(page, 'When you delete your account')).toBeVisible();
});
