import { readFile } from 'node:fs/promises';
import { goWithinApp } from './support/address.js';
import { button, expect, field, test, text } from './support/fixtures.js';
import { addDesk, addMan, at } from './support/matchmaking.js';

const choice = (page, name) => page.getByRole('radio', { name });

test('a member asks, is invited live, saves the meeting, asks to move it and cancels', async ({
  standIn,
  api,
  open,
}) => {
  const mei = await standIn.member({ nickname: '小美', verified: true });
  const hao = await standIn.member({ nickname: '阿豪', gender: 'male', verified: true });
  const staff = await standIn.employee('staff');
  const page = await open(mei, 'introductions');

  await button(page, 'Ask for introductions').click();
  await choice(page, 'Tainan centre').click();
  await field(page, 'What should your matchmaker know?').fill('希望對方不抽菸');
  await page.getByRole('checkbox', { name: 'Sat Afternoon' }).click();
  await button(page, 'Send request').click();
  await expect(text(page, 'There is nothing you need to do.')).toBeVisible();
  const [request] = (await api(mei, 'GET', '/match-requests')).items;
  expect(request).toMatchObject({
    centreId: 'tainan',
    notes: '希望對方不抽菸',
    availability: ['6-afternoon'],
  });

  const { id } = await api(staff, 'POST', '/staff/introductions', {
    requestId: request.id,
    partnerId: hao.id,
    centreId: 'tainan',
    at: '2027-03-06T14:00:00+08:00',
    room: 'B',
    note: '你們都喜歡爬山。',
  });
  await expect(text(page, 'Your matchmaker is 王美玲')).toBeVisible();
  await page.goto('');
  await button(page, /New invitation/).click();
  await expect(text(page, '你們都喜歡爬山。')).toBeVisible();
  await expect(text(page, 'Sat 6 Mar 14:00–15:00')).toBeVisible();
  await button(page, 'Accept').click();
  await expect(text(page, 'The room is held while 阿豪 decides.')).toBeVisible();
  await api(hao, 'POST', `/introductions/${id}/answer`, { answer: 'accept', version: 1 });

  const download = new Promise((resolve) => {
    page.on('download', resolve);
    page.on('popup', (popup) => popup.on('download', resolve));
  });
  await button(page, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'DTSTART:20270306T060000Z',
  );

  await button(page, 'Show my member card').click();
  await expect(page).toHaveURL(/me\/card$/);
  await button(page, 'Back').click();

  await button(page, 'Ask to move it').click();
  await field(page, 'When would suit you? (optional)').fill('下午');
  for (const phrase of ['Saturday', 'Sunday', 'Saturday'])
    await page.getByRole('checkbox', { name: phrase }).click();
  await expect(field(page, 'When would suit you? (optional)')).toHaveValue('下午, Sunday');
  await button(page, 'Send to my matchmaker').click();
  await expect(text(page, 'You asked to move this meeting.')).toBeVisible();

  await button(page, 'Cancel meeting').click();
  await button(page, 'Yes, cancel it').click();
  await expect(text(page, 'You ended this introduction')).toBeVisible();
  const other = await open(hao, `introductions/${id}`);
  await expect(text(other, 'This introduction is not going ahead')).toBeVisible();
  await expect(text(other, '小美')).toHaveCount(0);
});

test('an unverified member is told why not, and how to get verified', async ({ standIn, open }) => {
  const page = await open(await standIn.member(), 'introductions');
  await expect(text(page, 'Get verified first')).toBeVisible();
  await expect(button(page, 'Book a visit')).toBeVisible();
  await expect(button(page, 'Ask for introductions')).toHaveCount(0);
});

test('a meeting seen only on Home opens with no signal', async ({ standIn, api, open }) => {
  const { mei, propose, accept } = await addDesk({ standIn, api });
  const hao = await addMan(standIn, '阿豪');
  const introduction = await propose(hao, at('06', '14:00'));
  for (const member of [mei, hao]) await accept(member, introduction);
  await api(mei, 'POST', '/notifications/read', {});
  const page = await open(mei);
  const card = button(page, /Confirmed/);
  await expect(card).toBeVisible();

  await page.context().setOffline(true);
  await card.click();
  await expect(text(page, 'Taipei centre, private room A')).toBeVisible();
  await button(page, 'Back').click();
  await goWithinApp(page, 'introductions');
  await expect(button(page, 'Retry')).toHaveCount(1);
});
