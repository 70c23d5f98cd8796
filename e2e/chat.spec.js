import {
  actOn,
  chatsTab,
  chatWith,
  chooseFromMenu,
  deliver,
  message,
  messages,
  pair,
  say,
  sendPhoto,
} from './support/chat.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';

const dialog = (page) => page.getByRole('dialog');

test('Acceptance check 9: offline chat', async ({ standIn, api, open }) => {
  const { mei, hao } = await pair({ standIn, api });
  const [meis, haos] = [await open(mei, chatWith(hao)), await open(hao, chatWith(mei))];
  await expect(text(haos, 'Say hello to 小美')).toBeVisible();

  await haos.context().setOffline(true);
  await expect(text(haos, /^Offline/)).toBeVisible();
  await say(haos, '在捷運上，收訊不好');
  await expect(message(haos, '在捷運上，收訊不好')).toContainText('Sending');
  await expect(messages(meis)).toHaveCount(0);

  await haos.context().setOffline(false);
  await expect(message(meis, '在捷運上，收訊不好')).toHaveCount(1);
  await expect(message(haos, '在捷運上，收訊不好')).toContainText('Read');
});

test("Acceptance check 6: a blocked member's message fails", async ({ standIn, api, open }) => {
  const { mei, hao } = await pair({ standIn, api });
  await deliver({ standIn, api }, mei, hao, ['你好']);
  const [meis, haos] = [await open(mei, 'chats'), await open(hao, chatWith(mei))];
  await expect(message(haos, '你好')).toBeVisible();

  await button(meis, /阿豪/).click();
  await chooseFromMenu(meis, 'Block');
  await button(meis, 'Block').click();
  await expect(text(meis, 'No chats yet')).toBeVisible();

  await say(haos, '還在嗎？');
  await expect(message(haos, '還在嗎？')).toContainText('This member cannot receive messages.');
  await expect(button(haos, 'Failed – retry')).toBeVisible();
  await expect(message(haos, '你好')).toBeVisible();
  await expect(text(haos, /block/i)).toHaveCount(0);
  await button(haos, 'Remove').click();
  await expect(messages(haos)).toHaveCount(1);

  // Being blocked does not stop him reporting.
  await button(haos, 'Back').click();
  await haos.goto('chats');
  await chooseFromMenu(haos, 'Report someone');
  await button(haos, /小美/).click();
  await dialog(haos).getByRole('radio').first().click();
  await button(haos, 'Send report').click();
  await expect(text(haos, /^Report received/)).toBeVisible();
});

test('two strangers meet, and use everything a chat offers', async ({ standIn, api, open }) => {
  const { mei, hao } = await pair({ standIn, api }, { friends: false });
  const meis = await open(mei, 'chats', { permissions: ['clipboard-read', 'clipboard-write'] });
  const haos = await open(hao, chatWith(mei));
  await expect(text(meis, 'No chats yet')).toBeVisible();

  await test.step('a request: an opener, a blurred photo, a caution and the limit', async () => {
    await button(haos, /I see you like coffee/).click();
    await button(haos, 'Send').click();
    await expect(text(meis, '阿豪 would like to chat')).toBeVisible();
    await expect(text(haos, /You can send 4 more messages/)).toBeVisible();
    await sendPhoto(haos);
    for (const words of ['跟著老師投資虛擬貨幣，保證獲利', '開玩笑的', '週六一起去喝咖啡好嗎'])
      await say(haos, words);
    await expect(text(haos, /You have sent 5 messages/)).toBeVisible();
    await say(haos, '第六則');
    await expect(message(haos, '第六則')).toContainText('5 messages until they accept');

    await expect(chatsTab(meis)).toContainText('1');
    await tab(meis, /Requests/).click();
    await button(meis, /週六一起去喝咖啡好嗎/).click();
    await expect(text(meis, 'Take care: investment or crypto tips')).toBeVisible();
    await expect(button(meis, 'Call 165')).toBeVisible();
    await expect(text(haos, /Take care/)).toHaveCount(0);
    await button(meis, 'Tap to show the photo').click();
    await button(meis, 'Photo').click();
    await expect(dialog(meis).locator('img[src*="full.jpg"]')).toBeVisible();
    await button(meis, 'Close').click();
    await expect(message(haos, '週六一起去喝咖啡好嗎')).toContainText('Sent');
  });

  await test.step('accepting brings read marks and typing, and a failed message can go', async () => {
    await button(meis, 'Accept').click();
    await expect(message(haos, '週六一起去喝咖啡好嗎')).toContainText('Read');
    await button(haos, 'Failed – retry').click();
    await expect(message(meis, '第六則')).toBeVisible();
    await field(meis, 'Message').pressSequentially('好');
    await expect(text(haos, 'Typing…')).toBeVisible();
  });

  await test.step('reply, react, copy and unsend', async () => {
    await actOn(meis, '週六一起去喝咖啡好嗎', 'Reply');
    await say(meis, '好啊，100% 有空');
    await expect(message(haos, '好啊，100% 有空')).toContainText('週六一起去喝咖啡好嗎');
    await expect(text(haos, 'Typing…')).toBeHidden();
    await actOn(haos, '好啊，100% 有空', '❤️', 'radio');
    await expect(button(meis, '阿豪 reacted ❤️')).toBeVisible();
    await actOn(meis, '開玩笑的', 'Copy');
    expect(await meis.evaluate(() => navigator.clipboard.readText())).toBe('開玩笑的');
    await actOn(haos, '第六則', 'Unsend');
    await button(haos, 'Unsend').click();
    await expect(text(meis, '阿豪 unsent a message')).toBeVisible();
    await expect(message(meis, '第六則')).toHaveCount(0);
  });

  await test.step('a report carries only the chosen messages', async () => {
    await actOn(meis, '跟著老師投資虛擬貨幣，保證獲利', 'Report');
    await dialog(meis).getByRole('radio').first().click();
    await dialog(meis)
      .getByRole('checkbox', { name: /開玩笑的/ })
      .click();
    const filing = meis.waitForRequest(/\/reports$/);
    await button(meis, 'Send report').click();
    expect((await filing).postDataJSON()).toMatchObject({ seqs: [3, 4], block: false });
    await expect(text(meis, /^Report received/)).toBeVisible();
  });

  await test.step('a draft, mute and archive', async () => {
    await field(meis, 'Message').fill('那就約下午');
    await chooseFromMenu(meis, 'Archive');
    await expect(text(meis, 'Moved to Archived chats')).toBeVisible();
    await chooseFromMenu(meis, 'Mute');
    await expect(text(meis, /^Muted/)).toBeVisible();
    await meis.goto('chats');
    await expect(text(meis, 'No chats yet')).toBeVisible();
    await chooseFromMenu(meis, 'Archived chats');
    await expect(button(meis, /Draft.*那就約下午/)).toBeVisible();
    await say(haos, '有 100 家可以選');
    await button(meis, /有 100 家可以選/).click({ delay: 700 });
    await button(meis, 'Unarchive').click();
    await expect(text(meis, 'Nothing archived')).toBeVisible();
    await button(meis, 'Back').click();
    await expect(button(meis, /阿豪.*Muted/)).toBeVisible();
    await expect(chatsTab(meis)).not.toContainText('1');
  });

  await test.step('search, and friends', async () => {
    await button(meis, 'Search chats').click();
    await field(meis, 'Search').fill('100%');
    await expect(button(meis, /100/)).toHaveText([/好啊，100% 有空/]);
    await field(meis, 'Search').fill('豪');
    await expect(button(meis, /^阿豪/)).toHaveText([/有 100 家可以選/]);
    await field(meis, 'Search').fill('咖啡');
    await button(meis, /週六一起去喝咖啡好嗎/).click();
    await expect(message(meis, '週六一起去喝咖啡好嗎')).toBeInViewport();
    await expect(field(meis, 'Message')).toHaveValue('那就約下午');

    await api(mei, 'PUT', `/follows/${hao.id}`);
    await api(hao, 'PUT', `/follows/${mei.id}`);
    await haos.goto('chats?pane=friends');
    await button(haos, 'Chat with 小美').click();
    await expect(message(haos, '有 100 家可以選')).toContainText('Read');
  });
});

test('the composer: Zhuyin, Enter and the limit on length', async ({ standIn, api, open }) => {
  const { mei, hao } = await pair({ standIn, api });
  const page = await open(hao, chatWith(mei));
  const composer = field(page, 'Message');
  await composer.click();

  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: 'ㄋㄧˇ',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 13,
  });
  await keyboard.send('Input.insertText', { text: '你' });
  await composer.press('Shift+Enter');
  await composer.pressSequentially('好');
  await expect(composer).toHaveValue('你\n好');
  await composer.press('Enter');
  await expect(messages(page)).toHaveText([/^你\s好Sent/]);

  await say(page, '😀'.repeat(1001));
  await expect(text(page, 'Use at most 1000 characters.')).toBeVisible();
  await expect(composer).toHaveValue('😀'.repeat(1001));
  await say(page, '😀'.repeat(1000));
  await expect(messages(page).filter({ hasText: '😀' })).toContainText('Sent');
});

test('a photo and a text for someone new outlast a restart, in order', async ({
  standIn,
  api,
  open,
}) => {
  const { mei, hao } = await pair({ standIn, api }, { friends: false });
  const page = await open(hao, chatWith(mei));
  await expect(text(page, 'Say hello to 小美')).toBeVisible();
  await standIn.force({ path: '/photos', method: 'POST', timeout: true });
  await sendPhoto(page);
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await say(page, '這是我拍的');
  await button(page, 'Back').click();
  await chatsTab(page).click();
  await expect(button(page, /小美.*Sending.*這是我拍的/)).toBeVisible();

  await page.reload();
  await expect(button(page, /小美.*You: 這是我拍的/)).toBeVisible();
  const {
    items: [request],
  } = await api(mei, 'GET', '/conversations?box=requests');
  const { items } = await api(mei, 'GET', `/conversations/${request.id}/messages`);
  expect(items.map(({ kind }) => kind)).toEqual(['text', 'photo']);
});

test('a long history holds its place, and jumps to a quote, a result and the end', async ({
  standIn,
  api,
  open,
}) => {
  const { mei, hao } = await pair({ standIn, api });
  const numbered = (from, count) =>
    Array.from({ length: count }, (_, index) => `No. ${from + index}`);
  await deliver({ standIn, api }, mei, hao, numbered(1, 330));
  await standIn.advanceClock(24 * 60 * 60 * 1000);
  await deliver({ standIn, api }, hao, mei, [
    ...numbered(331, 69),
    { text: 'No. 400', replyToSeq: 7 },
  ]);
  const page = await open(mei, chatWith(hao));
  await expect(text(page, 'Unread messages')).toBeInViewport();
  await expect(text(page, 'Today')).toBeVisible();
  await expect(message(page, 'No. 331')).toBeInViewport();

  // Each older page arrives above a message that must not move, also once the window starts to slide.
  for (const top of [282, 232, 182, 132]) {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route(/\/messages\?/, (route) => held.then(() => route.continue()), { times: 1 });
    const oldest = message(page, `No. ${top}`);
    await expect(async () => {
      await page.getByTestId('messages').evaluate((list) => (list.scrollTop = 0));
      await expect(oldest).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 15_000 });
    const before = await oldest.boundingBox();
    release();
    await expect(message(page, `No. ${top - 1}`)).toBeAttached();
    await expect
      .poll(async () => Math.abs((await oldest.boundingBox()).y - before.y))
      .toBeLessThan(2);
  }

  await deliver({ standIn, api }, hao, mei, ['最新的']);
  await expect(button(page, 'Jump to latest (1)')).toBeVisible();
  await expect(message(page, 'No. 132')).toBeInViewport();
  await button(page, /Jump to latest/).click();
  await expect(message(page, '最新的')).toBeInViewport();

  await button(page, /Replying to your message/).click();
  await expect(message(page, 'No. 7')).toBeInViewport();
  await button(page, 'Search this chat').click();
  await field(page, 'Search').fill('ｎｏ. 250');
  await button(page, /No. 250/).click();
  await expect(message(page, 'No. 250')).toBeInViewport();
  await say(page, '回到最後');
  await expect(message(page, '回到最後')).toBeInViewport();

  // As a keyboard does.
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(message(page, '回到最後')).toBeInViewport({ ratio: 0.9 });
  await expect(field(page, 'Message')).toBeInViewport();
});
