import { message, say } from './support/chat.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';
import { addPortraits, choose, fillAbout, signUp } from './support/wizard.js';

async function joinAndBook(page, { login, ...about }) {
  await signUp(page, login);
  await fillAbout(page, about);
  await button(page, 'Continue').click();
  await addPortraits(page, 1);
  for (const nextTitle of [
    'Who would you like to meet?',
    'This is how other members will see you.',
  ]) {
    await button(page, 'Continue').click();
    await expect(text(page, nextTitle)).toBeVisible();
  }
  await button(page, 'Start meeting people').click();

  await tab(page, /^Me$/).click();
  await button(page, 'Verification centres').click();
  await button(page, 'Book visit: Tainan centre').click();
  await choose(page, 'Mon 1 Mar');
  await choose(page, '14:00');
  await button(page, 'Book Mon 1 Mar 14:00').click();
  await expect(text(page, /^Requested$/)).toBeVisible();
}

async function verify(desk, { login }) {
  await desk.goto('console/members');
  await field(desk, 'Find a member').pressSequentially(`${login}\n`);
  await button(desk, 'Verify').click();
  await choose(desk, 'ID card');
  await button(desk, 'Mark as verified').click();
}

test('two people sign up, are verified, find each other, chat and accept an introduction', async ({
  standIn,
  open,
}) => {
  test.slow();
  const mei = { login: '0912-345-678', nickname: '小美' };
  const hao = { login: 'hao@example.com', nickname: '阿豪', gender: 'Man', height: '178' };
  const [her, his] = [await open(null), await open(null)];
  const desk = await open(await standIn.employee('staff'));

  for (const [page, person] of [
    [her, mei],
    [his, hao],
  ]) {
    await test.step(`${person.nickname} joins and is verified`, async () => {
      await joinAndBook(page, person);
      await verify(desk, person);
      await expect(text(page, /Confirmed unmarried in person at the Tainan centre/)).toBeVisible();
      await page.goto('');
    });
  }

  await test.step('she finds him in her suggestions, and they chat', async () => {
    await tab(her, 'Discover').click();
    const card = her.getByRole('article', { name: '阿豪' });
    await expect(card).toContainText('12/12');
    await button(card, /^Chat/).click();
    await say(her, '嗨，你也住台南嗎？');

    await tab(his, 'Chats').click();
    await tab(his, /Requests/).click();
    await button(his, /嗨，你也住台南嗎？/).click();
    await say(his, '對啊，安平！');
    await expect(message(her, '對啊，安平！')).toBeVisible();
  });

  await test.step('she asks for introductions, staff propose him, and both accept', async () => {
    await her.goto('introductions');
    await button(her, 'Ask for introductions').click();
    await her.getByRole('checkbox', { name: 'Sat Afternoon' }).click();
    await button(her, 'Send request').click();

    await desk.goto('console/matchmaking');
    await button(desk, /小美/).click();
    await button(desk.getByRole('group', { name: '阿豪', exact: true }), 'Propose').click();
    await desk
      .getByRole('radio', { name: /^Sat 6 Mar/ })
      .first()
      .click();
    await field(desk, 'Your note, which both will read').fill('你們都住台南。');
    await button(desk, 'Send to both').click();

    await his.goto('introductions');
    for (const page of [her, his]) {
      await button(page, /New invitation/).click();
      await button(page, 'Accept').click();
    }
    for (const page of [her, his]) await expect(button(page, 'Add to calendar')).toBeVisible();
  });
});
