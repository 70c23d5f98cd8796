import { DAY, later, MINUTE, taiwanInstant } from '../rules/time.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const inSheet = (page, name) => button(page.getByRole('dialog').last(), name);
const visitOn = (date) => ({ centreId: 'tainan', slotStart: taiwanInstant(date, '14:00') });

test('Acceptance check 2: booking', async ({ standIn, open }) => {
  const page = await open(await standIn.member({ city: 'pingtung' }));
  await button(page, /Get your verified badge/).click();
  await expect(button(page, /^Book visit/).first()).toHaveAccessibleName(/Tainan/);
  await button(page, 'Book visit: Tainan centre').click();
  await radio(page, 'Mon 8 Mar').click();
  await radio(page, '14:00').click();

  await page.context().setOffline(true);
  await button(page, 'Book Mon 8 Mar 14:00').click();
  await expect(text(page, 'No connection. Check your network and try again.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, 'Offline. Trying to reconnect…')).toBeHidden();
  await button(page, 'Book Mon 8 Mar 14:00').click();
  await expect(text(page, /^Requested$/)).toBeVisible();

  await page.goto('me');
  await expect(text(page, 'Verification pending').first()).toBeVisible();
  await page.goto('centres');
  await button(page, 'Cancel booking').click();
  await button(page, 'Yes, cancel it').click();
  await expect(text(page, 'Not verified')).toBeVisible();
});

test('a booking whose answer was lost shows by itself once the signal is back', async ({
  standIn,
  open,
}) => {
  const page = await open(await standIn.member(), 'centres');
  await button(page, 'Book visit: Tainan centre').click();
  await radio(page, '14:00').click();
  await page.route(
    '**/bookings',
    async (route) => {
      await route.fetch();
      await page.context().setOffline(true);
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Book Mon 1 Mar 14:00').click();
  await expect(text(page, 'No connection.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, /^Requested$/)).toBeVisible();
  await expect(button(page, /^Book visit/)).toHaveCount(0);
});

test('a visit that cannot be fetched offers Retry, and no second booking', async ({
  standIn,
  api,
  open,
}) => {
  const member = await standIn.member();
  await api(member, 'POST', '/bookings', visitOn('2027-03-08'));
  const page = await open(member);
  await page.route('**/bookings', (route) => route.abort());
  await button(page, /Your visit is booked/).click();
  await expect(text(page, 'Tainan centre')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(button(page, /^Book visit/)).toHaveCount(0);

  await page.unroute('**/bookings');
  await button(page, 'Retry').click();
  await expect(text(page, /^Requested$/)).toBeVisible();
});

test('choosing a time moves no other time', async ({ standIn, open }) => {
  const page = await open(await standIn.member(), 'centres/tainan/book');
  const before = await radio(page, '15:00').boundingBox();
  await radio(page, '14:30').click();
  await expect(radio(page, '14:30')).toBeChecked();
  expect(await radio(page, '15:00').boundingBox()).toEqual(before);
});

test('Acceptance check 3: booking outside hours', async ({ standIn, open }) => {
  const page = await open(await standIn.member(), 'centres');
  await button(page, 'Book visit: Taipei centre').click();
  await radio(page, 'Tue 2 Mar').click();
  await radio(page, '13:30').click();
  await radio(page, 'Mon 8 Mar, closed').click();
  await expect(text(page, 'The Taipei centre is closed on Mon 8 Mar.')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^\d\d:\d\d$/ })).toHaveCount(0);
  await expect(button(page, 'Choose a time')).toBeDisabled();
});

test('Acceptance check 4: verification', async ({ standIn, api, open }) => {
  const member = await standIn.member();
  const viewer = await standIn.member({ nickname: '阿豪', gender: 'male' });
  await api(member, 'POST', '/bookings', visitOn('2027-03-01'));
  const phone = await open(member, 'centres');
  await expect(text(phone, 'Verification pending')).toBeVisible();

  const desk = await open(await standIn.employee('staff'), 'console/members');
  await field(desk, 'Find a member').pressSequentially(`${member.memberNo}\n`);
  await button(desk, 'Verify').click();
  await radio(desk, 'ID card').click();
  await button(desk, 'Mark as verified').click();
  await expect(text(phone, /Confirmed unmarried in person at the Tainan centre/)).toBeVisible();

  const { verifiedAt } = (await api(member, 'GET', '/me')).profile;
  standIn.setClock(later(verifiedAt, 7 * DAY - 10 * MINUTE));
  const newThisWeek = (await open(viewer)).getByRole('group', { name: 'New this week' });
  await expect(button(newThisWeek, /小晴/)).toBeVisible();
  standIn.setClock(later(verifiedAt, 7 * DAY + MINUTE));
  await expect(text(await open(viewer), 'Nobody was verified in the last 7 days.')).toBeVisible();
});

test('staff confirm a visit, then close its day after a warning', async ({
  standIn,
  api,
  open,
}) => {
  const member = await standIn.member();
  await api(member, 'POST', '/bookings', visitOn('2027-03-03'));
  const desk = await open(await standIn.employee('staff'), 'console/bookings');
  await tab(desk, 'To confirm').click();
  await button(desk, /小晴/).click();

  await button(desk, 'Confirm booking').click();
  await expect(field(desk, 'Staff note (optional)')).toBeVisible();
  await inSheet(desk, 'Confirm booking').click();
  await expect(text(desk, 'No booking is waiting to be confirmed.')).toBeVisible();

  await desk.goto('console/centres/tainan');
  await field(desk, 'Phone').fill('06-000-0004');
  await button(desk, /Taipei centre/).click();
  await button(desk, 'Keep editing').click();
  await button(desk, 'Add a closed date').click();
  await field(desk, 'Date').fill('2027-03-03');
  await button(desk, 'Done').click();
  await button(desk, 'Save').click();
  await expect(text(desk, 'Cancel 1 booked visit?')).toBeVisible();
  await button(desk, 'Save and cancel them').click();
  await expect(button(desk, /Tainan centre.*06-000-0004/)).toBeVisible();

  const phone = await open(member, 'notifications');
  await button(phone, /has changed its hours.*New/).click();
  await expect(text(phone, 'Also closed: Wed 3 Mar')).toBeVisible();
  await expect(text(phone, 'Cancelled by centre')).toBeVisible();
});

test('staff suspend from a report, and issue a code that resets a password', async ({
  standIn,
  api,
  open,
}) => {
  const reporter = await standIn.member();
  const target = await standIn.member({ nickname: '阿豪', gender: 'male' });
  await api(reporter, 'POST', `/members/${target.id}/reports`, { reason: 'scam' });
  const desk = await open(await standIn.employee('staff'), 'console/reports');
  await button(desk, /阿豪/).click();
  await button(desk, 'Suspend').click();
  await field(desk, 'Reason').fill('要求匯款');
  await button(desk, 'Suspend member').click();
  await expect(text(desk, 'No report is waiting.')).toBeVisible();

  await button(desk, /Reporter.*小晴/).click();
  await button(desk, 'Password reset').click();
  await button(desk, 'Issue code').click();
  await expect(text(desk, `Call or write to ${reporter.login}`)).toBeVisible();
  const code = await text(desk, /^\d{4} \d{4}$/).textContent();
  const phone = await open(null);
  await button(phone, 'Forgot your password?').click();
  await field(phone, 'Reset code').fill(code);
  await field(phone, 'Phone number or e-mail').fill(reporter.login);
  await field(phone, 'New password').fill('a new password');
  await button(phone, 'Reset and sign in').click();
  await expect(tab(phone, 'Home')).toBeVisible();

  await desk.goto('console/audit');
  await expect(button(desk, /Suspended the member.*阿豪.*要求匯款/)).toBeVisible();
});

test('a visit left open is counted the next day, and closing it frees the member', async ({
  standIn,
  api,
  open,
}) => {
  const member = await standIn.member();
  await api(member, 'POST', '/bookings', visitOn('2027-03-01'));
  standIn.setClock(taiwanInstant('2027-03-02', '10:00'));
  const phone = await open(member, 'centres');
  await expect(text(phone, /^This visit’s day has passed/)).toBeVisible();

  const desk = await open(await standIn.employee('staff'), 'console/bookings');
  await tab(desk, 'Left open 1').click();
  await button(desk, /小晴/).click();
  await button(desk, 'Mark no-show').click();
  await inSheet(desk, 'Mark no-show').click();
  await expect(text(desk, 'Every earlier booking has its outcome.')).toBeVisible();
  await expect(button(phone, 'Book visit: Tainan centre')).toBeVisible();
});
