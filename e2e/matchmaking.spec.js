import { message, say } from './support/chat.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';

const radio = (page, name) => page.getByRole('radio', { name });
const tile = (page, name) => page.getByRole('checkbox', { name, exact: true });
const group = (page, name) => page.getByRole('group', { name, exact: true });
const at = (day, time) => `2027-03-${day}T${time}:00+08:00`;

const addWoman = (standIn, nickname, more) => standIn.member({ nickname, verified: true, ...more });
const addMan = (standIn, nickname, more) =>
  addWoman(standIn, nickname, { gender: 'male', ...more });

/** 小美 with a request at the Taipei centre, a matchmaker, and a quick way to propose for her. */
async function addDesk({ standIn, api }, her) {
  const mei = await addWoman(standIn, '小美', her);
  const staff = await standIn.employee('staff');
  const request = await api(mei, 'POST', '/match-requests', { centreId: 'taipei' });
  const propose = (partner, when, more) =>
    api(staff, 'POST', '/staff/introductions', {
      requestId: request.id,
      partnerId: partner.id,
      centreId: 'taipei',
      at: when,
      room: 'A',
      ...more,
    });
  const accept = (member, { id }) =>
    api(member, 'POST', `/introductions/${id}/answer`, { answer: 'accept', version: 1 });
  return { mei, staff, request, propose, accept };
}

test('from a request, through another time and a meeting, to a mutual yes and a chat', async ({
  standIn,
  open,
}) => {
  const mei = await addWoman(standIn, '小美', { criteria: { heightMin: 175 } });
  const hao = await addMan(standIn, '阿豪', { heightCm: 180 });
  await addMan(standIn, '志明', { heightCm: 168 });
  const desk = await open(await standIn.employee('staff'), 'console/matchmaking');
  const [her, his] = [await open(mei, 'introductions'), await open(hao, 'introductions')];
  await expect(text(desk, 'Nothing waiting')).toBeVisible();

  await button(her, 'Ask for introductions').click();
  await field(her, 'What should your matchmaker know?').fill('希望對方喜歡戶外');
  await her.getByRole('checkbox', { name: 'Sat Afternoon' }).click();
  await button(her, 'Send request').click();

  await test.step('four clicks and the note take it from the queue to both members', async () => {
    await button(desk, /小美/).click();
    await expect(text(desk, '希望對方喜歡戶外')).toBeVisible();
    await expect(button(desk, /^Open .*’s file$/)).toHaveText([/阿豪/, /志明/]);
    await expect(desk.getByRole('cell', { name: '180 cm meets 175 cm or taller' })).toBeVisible();
    await button(group(desk, '阿豪'), 'Propose').click();
    await expect(radio(desk, /^Sat 6 Mar/)).toHaveText(['13:30', '15:00', '16:30']);
    await expect(radio(desk, /^(?!Sat)/)).toHaveCount(0);
    await radio(desk, 'Sat 6 Mar 13:30').click();
    await field(desk, 'Your note, which both will read').fill('你們都喜歡爬山。');
    await button(desk, 'Send to both').click();
    await expect(tile(desk, 'Awaiting answers: 1')).toBeVisible();
  });

  await test.step('she accepts and he asks for another time', async () => {
    for (const page of [her, his]) {
      await button(page, /New invitation/).click();
      await expect(text(page, '你們都喜歡爬山。')).toBeVisible();
    }
    await button(her, 'Accept').click();
    await button(his, 'Another time').click();
    await field(his, 'When would suit you? (optional)').fill('四點以後');
    await button(his, 'Send to my matchmaker').click();
    await expect(tile(desk, 'Another time: 1')).toBeVisible();
    await expect(group(desk, '小美')).toContainText('Accepted');
    await expect(group(desk, '阿豪')).toContainText('四點以後');
  });

  await test.step('the new time asks both again', async () => {
    await button(desk, 'Move').click();
    await radio(desk, 'Sat 6 Mar 16:30').click();
    await button(desk, 'Send the new time').click();
    await expect(group(desk, '小美')).toContainText('No answer yet');
    for (const page of [her, his]) {
      await expect(text(page, 'Sat 6 Mar 16:30–17:30')).toBeVisible();
      await button(page, 'Accept').click();
    }
    await expect(tile(desk, 'Confirmed: 1')).toBeVisible();
    await expect(button(desk, 'Mark held')).toHaveCount(0);
  });

  await test.step('both arrive, and the meeting is held', async () => {
    standIn.setClock(at('06', '16:31'));
    await desk.goto('console/day-board');
    await button(group(desk, 'Room A'), /^16:30–17:30 小美 & 阿豪/).click();
    for (const name of ['小美', '阿豪']) {
      await tile(desk, `${name} has arrived`).click();
      await expect(tile(desk, `${name} has arrived`)).toBeChecked();
    }
    await expect(button(desk, 'No-show')).toHaveCount(0);
    await button(desk, 'Mark held').click();
    await button(desk, 'Yes, they met').click();
    await expect(button(desk, /小美 & 阿豪, Held$/)).toBeVisible();
  });

  await test.step('a mutual yes opens their chat', async () => {
    for (const page of [her, his]) {
      await button(page, 'Say how it went').click();
      await radio(page, 'Yes, we met').click();
      await radio(page, 'Yes, I would').click();
      await button(page, 'Send feedback').click();
    }
    await expect(button(desk, /小美 & 阿豪, Mutual yes$/)).toBeVisible();
    for (const page of [her, his]) await button(page, 'Open chat').click();
    await say(his, '今天很開心');
    await expect(message(her, '今天很開心')).toBeVisible();
  });

  await button(desk, 'Outcomes').click();
  for (const stage of ['Proposed', 'Accepted', 'Held', 'Mutual yes'])
    await expect(desk.getByRole('img', { name: `${stage}: 1` })).toBeVisible();
});

test('a decline, a lapse and a no-show are told apart for staff, and never for the other member', async ({
  standIn,
  api,
  open,
}) => {
  const { mei, staff, request, propose, accept } = await addDesk({ standIn, api });
  const [hao, ming, kai] = [
    await addMan(standIn, '阿豪'),
    await addMan(standIn, '志明'),
    await addMan(standIn, '小凱'),
  ];
  const declined = await propose(hao, at('06', '13:30'));
  const lapsed = await propose(ming, at('06', '15:00'));
  const missed = await propose(kai, at('06', '16:30'));
  for (const introduction of [declined, lapsed, missed]) await accept(mei, introduction);
  await accept(kai, missed);
  const desk = await open(staff, `console/matchmaking/${request.id}`);
  const her = await open(mei, `introductions/${declined.id}`);
  const his = await open(hao, `introductions/${declined.id}`);

  await button(his, 'Decline').click();
  await field(his, 'Why? It helps us choose better (optional)').fill('住太遠了');
  await button(his, 'Decline invitation').click();
  await expect(group(desk, '阿豪')).toContainText(/Declined.*住太遠了/);

  await button(desk, /^Notifications/).click();
  await button(desk, /ended without a meeting\. \d\d:\d\d/).click();
  await expect(desk.getByRole('heading', { name: '小美 & 阿豪' })).toBeVisible();

  standIn.setClock(at('03', '12:00'));
  await desk.goto(`console/matchmaking/${request.id}`);
  await expect(tile(desk, 'About to lapse: 1')).toBeVisible();
  standIn.setClock(at('04', '10:30'));
  await standIn.runDueJobs();
  await expect(group(desk, '志明')).toContainText('Did not answer');
  await expect(text(desk, /^Lapsed$/)).toBeVisible();

  standIn.setClock(at('06', '16:50'));
  await desk.goto('console/day-board');
  await expect(button(group(desk, 'Room A'), /小美/)).toHaveCount(1);
  await button(group(desk, 'Room A'), /小美 & 小凱, Outcome due/).click();
  await tile(desk, '小美 has arrived').click();
  await expect(tile(desk, '小美 has arrived')).toBeChecked();
  await button(desk, 'No-show').click();
  await expect(text(desk, 'Record a no-show for 小凱?')).toBeVisible();
  await button(desk, 'Record no-show').click();
  await expect(group(desk, '小凱')).toContainText('Did not come');
  await button(desk, 'Open 小凱’s file').click();
  await expect(text(desk, '1 no-show')).toBeVisible();

  for (const { id } of [declined, lapsed, missed]) {
    await her.goto(`introductions/${id}`);
    await expect(text(her, 'This introduction is not going ahead')).toBeVisible();
    await expect(text(her, /阿豪|志明|小凱|住太遠了/)).toHaveCount(0);
  }
  await desk.goto('console/matchmaking');
  await expect(tile(desk, 'Needs a partner: 1')).toBeVisible();
});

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
  await expect(button(desk, /^Open .*’s file$/)).toHaveText([/志明/]);
  await choose('Filters · 1', 'Clear filters');
  await button(desk, 'Save 志明').click();
  await expect(button(desk, /^Open .*’s file$/)).toHaveText([/志明.*Saved/, /阿豪/]);

  await tab(desk, 'File').click();
  await button(desk, 'Add a note').click();
  await field(desk, 'Note').fill('慢熟，先聊旅行');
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
