import { chatsTab, chatWith, deliver, pair } from './support/chat.js';
import { button, expect, tab, test, text } from './support/fixtures.js';

test('requests are dismissed from the list or the chat, and a scam shows before it is opened', async ({
  standIn,
  api,
  open,
}) => {
  const { mei, hao } = await pair({ standIn, api }, { friends: false });
  const jie = await standIn.member({ nickname: '阿杰', gender: 'male' });
  await deliver({ standIn, api }, hao, mei, ['嗨']);
  await deliver({ standIn, api }, jie, mei, ['跟著老師投資虛擬貨幣，保證獲利', '吃飯了嗎']);
  const page = await open(mei, 'chats?pane=requests');
  await expect(chatsTab(page)).toContainText('2');
  await expect(button(page, /May be a scam/)).toHaveText([/阿杰/]);

  await button(page, 'Dismiss 阿豪').click();
  await expect(chatsTab(page)).toContainText('1');
  // A tap meant for the tabs under the toast must not undo.
  await expect(button(page, /Undo/)).toHaveText('Undo');
  await button(page, /Undo/).click();
  await button(page, /阿豪.*嗨/).click();
  await expect(text(page, 'Coffee, films')).toBeInViewport();
  await expect(text(page, 'Unread messages')).toHaveCount(0);
  await button(page, 'Dismiss').click();

  await button(page, /May be a scam/).click();
  await button(page, 'Block and report').click();
  const filing = page.waitForRequest(/\/reports$/);
  await button(page, 'Send report').click();
  expect((await filing).postDataJSON()).toMatchObject({
    reason: 'scam',
    seqs: [2, 1],
    block: true,
  });
  await expect(text(page, 'No requests')).toBeVisible();
  await expect(chatsTab(page)).not.toContainText(/\d/);
  await page.goto(chatWith(jie));
  await expect(text(page, 'This chat is no longer available.')).toBeVisible();
});

test('a refused dismissal puts the request back', async ({ standIn, api, open }) => {
  const { mei, hao } = await pair({ standIn, api }, { friends: false });
  await deliver({ standIn, api }, hao, mei, ['嗨']);
  const page = await open(mei, 'chats?pane=requests');
  const held = new Promise((hold) => page.route('**/dismiss', hold));
  await button(page, 'Dismiss 阿豪').click();
  await expect(text(page, 'No requests')).toBeVisible();
  await (await held).abort();
  await expect(button(page, 'Dismiss 阿豪')).toBeVisible();
});

test('an accepted stranger becomes a friend without leaving the chat', async ({
  standIn,
  api,
  open,
}) => {
  const { mei, hao } = await pair({ standIn, api }, { friends: false });
  await deliver({ standIn, api }, hao, mei, ['嗨']);
  const page = await open(mei, chatWith(hao));
  await button(page, 'View profile').click();
  await expect(page).toHaveURL(new RegExp(`members/${hao.id}$`));
  await button(page, 'Back').click();
  await button(page, 'Accept').click();
  await expect(text(page, 'Follow each other to be friends.')).toBeVisible();
  await expect(button(page, 'View profile')).toHaveCount(0);
  await api(hao, 'PUT', `/follows/${mei.id}`);
  await button(page, 'Follow back').click();
  await expect(text(page, 'Friend · Taipei')).toBeVisible();
  await expect(button(page, /^Follow/)).toHaveCount(0);
});

test('messages that came while the app was closed are announced, unquoted, at its next start', async ({
  standIn,
  api,
  open,
}) => {
  const { mei, hao } = await pair({ standIn, api }, { friends: false });
  const jie = await standIn.member({ nickname: '阿杰', gender: 'male' });
  const page = await open(mei, 'me');
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => /arrivals/.test(key)));
  await page.goto('about:blank');
  await deliver({ standIn, api }, hao, mei, ['嗨']);
  await deliver({ standIn, api }, jie, mei, ['晚安']);

  await page.goto('me');
  await button(page, '阿杰 and others would like to chat').click();
  await expect(tab(page, /Requests/)).toHaveAttribute('aria-selected', 'true');
});
