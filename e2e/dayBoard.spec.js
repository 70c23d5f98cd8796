import { button, DESKTOP, expect, field, PHONE, test, text } from './support/fixtures.js';
import { addDesk, addMan, addWoman, at, group, radio, tile } from './support/matchmaking.js';

test('the day sheet prints under the content security policy, with names as text', async ({
  standIn,
  api,
  open,
}) => {
  const nickname = '<img src=x>&amp;';
  const { staff, propose } = await addDesk({ standIn, api }, { nickname });
  const hao = await addMan(standIn, '阿豪');
  await propose(hao, at('06', '14:00'), { note: '不該印出來的話' });
  const desk = await open(staff, 'console/day-board?date=2027-03-06');
  // A browser with no screen has no print dialog, so the frame only reports being asked.
  await desk.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target }) => {
        if (target.contentWindow)
          target.contentWindow.print = () => (target.dataset.printed = 'yes');
      },
      { capture: true },
    ),
  );

  await button(desk, 'Print').click();
  await expect(desk.locator('iframe')).toHaveAttribute('data-printed', 'yes');
  const sheet = desk.frameLocator('iframe');
  await expect(sheet.locator('h1')).toHaveText('Taipei centre, Sat 6 Mar 2027');
  await expect(sheet.locator('tbody th')).toHaveText('14:00–15:00');
  await expect(sheet.locator('b')).toHaveText([nickname, '阿豪']);
  await expect(sheet.locator('img')).toHaveCount(0);
  await expect(sheet.locator('table')).toHaveCSS('border-collapse', 'collapse');
  await expect(sheet.locator('body')).not.toContainText('不該印出來的話');
  await expect(sheet.locator('body')).not.toContainText(hao.login);
});

test('a closed day leads on to the next, and a late cancellation stays in sight', async ({
  standIn,
  api,
  open,
}) => {
  const { staff, confirm } = await addDesk({ standIn, api });
  const hao = await addMan(standIn, '阿豪');
  const meeting = await confirm(hao, at('02', '19:00'));
  const desk = await open(staff, 'console/day-board', { viewport: PHONE });

  await expect(text(desk, 'Closed on Mon 1 Mar')).toBeVisible();
  await button(desk, 'Go to Tue 2 Mar').click();
  await expect(button(group(desk, 'Room A'), /小美/)).toBeVisible();
  await api(hao, 'POST', `/introductions/${meeting.id}/cancel`, {});
  await expect(button(group(desk, 'Room A'), /小美/)).toHaveCount(0);
  await button(desk, 'The whole day').click();
  await button(group(desk, 'Called off'), /小美 & 阿豪/).click();
  await expect(group(desk, '阿豪')).toContainText('Cancelled');
});

test('a meeting is under way once both are in, and its outcome is due when it ends', async ({
  standIn,
  api,
  open,
}) => {
  const { staff, confirm } = await addDesk({ standIn, api });
  await confirm(await addMan(standIn, '阿豪'), at('02', '19:00'));
  await standIn.setClock(at('02', '19:05'));
  const desk = await open(staff, 'console/day-board');
  const block = button(group(desk, 'Room A'), /小美/);

  await block.click();
  await tile(desk, '小美 has arrived').click();
  await expect(tile(desk, '小美 has arrived')).toContainText(/19:0\d/);
  await expect(block).toContainText('Outcome due');
  await tile(desk, '阿豪 has arrived').click();
  await expect(block).toContainText('Under way');

  await standIn.setClock(at('02', '20:01'));
  await desk.reload();
  await expect(block).toContainText('Outcome due');
});

test('with every room taken, Move is the way on, and keeping the time is not called a move', async ({
  standIn,
  api,
  open,
}) => {
  const { mei, staff, propose, accept } = await addDesk({ standIn, api });
  const hao = await addMan(standIn, '阿豪');
  const meeting = await propose(hao, at('06', '15:00'));
  for (const member of [mei, hao]) await accept(member, meeting);
  for (const room of ['B', 'C']) {
    const woman = await addWoman(standIn, '小芳');
    const { id: requestId } = await api(woman, 'POST', '/match-requests', { centreId: 'taipei' });
    await propose(await addMan(standIn, '小凱'), at('06', '15:00'), { requestId, room });
  }
  const desk = await open(staff, `console/introductions/${meeting.id}`);

  await button(desk, 'Change room').click();
  await expect(text(desk, 'No other room is free then')).toBeVisible();
  await button(desk, 'Close').click();

  await button(desk, 'Move').click();
  await button(desk, 'Pick a date').click();
  await radio(desk, 'Sat 6 Mar 17:00').click();
  await expect(button(desk, 'Send the new time')).toBeVisible();
  await radio(desk, 'Sat 6 Mar 15:00').click();
  await button(desk, 'Save with the same time').click();
  await expect(text(desk, 'The time has not changed')).toBeVisible();
  expect((await api(staff, 'GET', `/staff/introductions/${meeting.id}`)).state).toBe('accepted');
});

test('turning a tablet closes no sheet, and loses nothing typed', async ({ standIn, open }) => {
  const desk = await open(await standIn.employee('staff'), 'console/day-board');
  const sidebar = desk.getByRole('navigation', { includeHidden: true });
  await button(desk, /^Date/).click();
  await desk.setViewportSize(PHONE);
  await expect(sidebar).toHaveCount(0);
  await radio(desk, 'Tue 2 Mar').click();
  await expect(button(desk, 'Date: Tue 2 Mar')).toBeVisible();

  await desk.setViewportSize(DESKTOP);
  await sidebar.getByRole('button').last().click();
  await button(desk, 'Change password').click();
  await field(desk, 'Current password').fill('half typed');
  await desk.setViewportSize(PHONE);
  await expect(sidebar).toHaveCount(0);
  await expect(field(desk, 'Current password')).toHaveValue('half typed');
});

test('Back leads to the menu on a phone, and goes beside the sidebar', async ({
  standIn,
  open,
}) => {
  const desk = await open(await standIn.employee('staff'), 'console', { viewport: PHONE });
  // A screen that nothing else redraws.
  await desk.getByText('Centres', { exact: true }).click();
  await expect(text(desk, 'Tainan centre')).toBeVisible();
  await expect(button(desk, 'Back')).toBeVisible();
  await desk.setViewportSize(DESKTOP);
  await expect(desk.getByRole('navigation')).toBeVisible();
  await expect(button(desk, 'Back')).toBeHidden();
  await desk.setViewportSize(PHONE);
  await button(desk, 'Back').click();
  await expect(text(desk, 'Audit log')).toBeVisible();
});
