import { button, DESKTOP, expect, field, PHONE, tab, test, text } from './support/fixtures.js';
import { addDesk, addMan, addWoman, at, group, radio, tile } from './support/matchmaking.js';

test('a room taken meanwhile is named, the note is kept, and a row opens its own meeting', async ({
  standIn,
  api,
  open,
}) => {
  const { staff, request, propose } = await addDesk({ standIn, api });
  const [hao, ming] = [await addMan(standIn, '阿豪'), await addMan(standIn, '志明')];
  const other = await api(await addWoman(standIn, '雅婷'), 'POST', '/match-requests', {
    centreId: 'taipei',
  });
  const desk = await open(staff, `console/matchmaking/${request.id}`);

  await button(group(desk, '阿豪'), 'Propose').click();
  await field(desk, 'Your note, which both will read').fill('都愛看展');
  await button(desk, 'Send to both').click();
  await expect(text(desk, 'Choose a time.')).toBeVisible();
  await button(desk, 'Pick a date').click();
  await field(desk, 'Date').fill('2027-03-08');
  await expect(text(desk, 'The centre is closed or full that day.')).toBeVisible();
  await field(desk, 'Date').fill('2027-03-06');
  await radio(desk, 'Sat 6 Mar 14:30').click();
  await propose(ming, at('06', '14:00'), { requestId: other.id });
  await button(desk, 'Send to both').click();
  await expect(text(desk, 'Room A is taken from 14:00 until 15:15.')).toBeVisible();
  await expect(radio(desk, /^Room/)).toHaveText(['Room B', 'Room C']);
  await radio(desk, 'Room B').click();
  await button(desk, 'Send to both').click();
  await expect(text(desk, '都愛看展')).toBeVisible();

  await propose(ming, at('02', '19:00'));
  await button(desk, /小美 & 阿豪/).click();
  await button(desk, 'Change room').first().click();
  await expect(text(desk, 'Taken by 雅婷 & 志明 from 14:00 until 15:15')).toBeVisible();
  await button(desk, /^Room C/).click();
  await expect(button(desk, /小美 & 阿豪.*Room C/)).toBeVisible();

  await button(desk, 'Cancel introduction').first().click();
  await button(desk, 'Yes, cancel it').click();
  await expect(button(desk, /小美 & 阿豪/)).toHaveCount(0);
  expect((await api(hao, 'GET', '/introductions?box=past')).items).toMatchObject([
    { state: 'cancelled' },
  ]);
});

test('a matchmaker claims, keeps the file, narrows the shortlist, hands over and closes', async ({
  standIn,
  api,
  open,
}) => {
  const { mei, staff } = await addDesk({ standIn, api });
  await standIn.employee('staff', { staffName: '張淑芬' });
  await addMan(standIn, '阿豪', { heightCm: 180 });
  await addMan(standIn, '志明', { heightCm: 168 });
  const desk = await open(staff, 'console/matchmaking');
  const choose = async (menu, item) => {
    await button(desk, menu).click();
    await button(desk, item).click();
  };

  await choose('Centre: All centres', 'Tainan centre');
  await expect(text(desk, 'Nothing waiting')).toBeVisible();
  await desk.reload();
  await choose('Centre: Tainan centre', 'Taipei centre');
  await button(desk, /小美/).click();
  await button(desk, 'Claim').click();
  await expect(tile(desk, 'Needs a partner: 1')).toBeVisible();

  await button(desk, 'Filters').click();
  await field(desk, 'To (cm)').fill('１７０');
  await button(desk, 'Apply filters').click();
  await expect(desk.getByRole('link')).toHaveText([/志明/]);
  await choose('Filters · 1', 'Clear filters');
  await button(desk, 'Save 志明').click();
  await expect(desk.getByRole('link')).toHaveText([/志明.*Saved/, /阿豪/]);

  await tab(desk, 'File').click();
  await button(desk, 'Add a note').click();
  await field(desk, 'Note').fill('慢熟，先聊旅行');
  // Turning a tablet must not lose the note.
  for (const size of [PHONE, DESKTOP]) await desk.setViewportSize(size);
  await desk.keyboard.press('Escape');
  await button(desk, 'Keep editing').click();
  await button(desk, 'Save').click();
  await expect(text(desk, /Mon 1 Mar 10:\d\d · 王美玲/)).toBeVisible();
  await expect(text(desk, '慢熟，先聊旅行')).toBeVisible();

  await button(desk, 'Record criteria').click();
  await field(desk, 'From (cm)').fill('175');
  await button(desk, 'Save').click();
  await expect(text(desk, '175 cm or taller')).toBeVisible();
  expect((await api(mei, 'GET', '/me')).criteria).toMatchObject({ heightMin: 175 });

  await choose('Matchmaker: All matchmakers', 'Mine');
  await choose('More actions', 'Hand over');
  await button(desk, '張淑芬').click();
  await expect(text(desk, 'Nothing waiting')).toBeVisible();

  await choose('More actions', 'Close request');
  await radio(desk, 'Found someone').click();
  await button(desk, 'Close request').click();
  await expect(text(desk, 'Closed on 1 Mar 2027: Found someone.')).toBeVisible();

  await button(desk, 'Open a request').click();
  await radio(desk, 'Tainan centre').click();
  await button(desk, 'Save').click();
  await expect(text(desk, 'Matchmaker 王美玲')).toBeVisible();
  expect((await api(mei, 'GET', '/match-requests')).items).toMatchObject([
    { state: 'open', centreId: 'tainan' },
    { state: 'closed', closedReason: 'matched' },
  ]);
});
