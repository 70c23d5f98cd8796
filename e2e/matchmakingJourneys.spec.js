import { message, say } from './support/chat.js';
import { button, expect, field, test, text } from './support/fixtures.js';
import { addDesk, addMan, addWoman, at, group, radio, tile } from './support/matchmaking.js';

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
    await expect(desk.getByRole('link')).toHaveText([/阿豪/, /志明/]);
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
    await button(group(desk, 'Room A'), /^16:30.*小美 阿豪/).click();
    for (const name of ['小美', '阿豪']) {
      await tile(desk, `${name} has arrived`).click();
      await expect(tile(desk, `${name} has arrived`)).toBeChecked();
    }
    await expect(button(desk, 'No-show')).toHaveCount(0);
    await button(desk, 'Mark held').click();
    await button(desk, 'Yes, they met').click();
    await expect(button(desk, /Held 小美 阿豪$/)).toBeVisible();
  });

  await test.step('a mutual yes opens their chat', async () => {
    for (const page of [her, his]) {
      await button(page, 'Say how it went').click();
      await radio(page, 'Yes, we met').click();
      await radio(page, 'Yes, I would').click();
      await button(page, 'Send feedback').click();
    }
    await expect(button(desk, /Mutual yes 小美 阿豪$/)).toBeVisible();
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
  await button(group(desk, 'Room A'), /Outcome due 小美 小凱/).click();
  await tile(desk, '小美 has arrived').click();
  await expect(tile(desk, '小美 has arrived')).toBeChecked();
  await button(desk, 'No-show').click();
  await expect(text(desk, 'Record a no-show for 小凱?')).toBeVisible();
  await desk.keyboard.press('Enter');
  await expect(button(desk, 'Record no-show')).not.toBeFocused();
  await button(desk, 'Record no-show').click();
  await expect(group(desk, '小凱')).toContainText('Did not come');
  await desk.getByRole('link', { name: '小凱' }).click();
  await expect(text(desk, '1 no-show')).toBeVisible();

  for (const { id } of [declined, lapsed, missed]) {
    await her.goto(`introductions/${id}`);
    await expect(text(her, 'This introduction is not going ahead')).toBeVisible();
    await expect(text(her, /阿豪|志明|小凱|住太遠了/)).toHaveCount(0);
  }
  await desk.goto('console/matchmaking');
  await expect(tile(desk, 'Needs a partner: 1')).toBeVisible();
});
