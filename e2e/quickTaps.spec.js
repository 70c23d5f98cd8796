import { deliver } from './support/chat.js';
import { button, expect, test, text } from './support/fixtures.js';
import { addMan, addWoman } from './support/matchmaking.js';

const NAMES = ['阿豪', '阿杰', '阿德'];

/** Takes two rows away, the second while the list that the first asked for is on its way. */
async function removeTwo(page, { list, change, rows, buttonOf }) {
  await expect(rows).toHaveCount(3);
  const fetched = new Promise((hold) =>
    page.route(list, async (route) => hold({ route, response: await route.fetch() }), { times: 1 }),
  );
  await buttonOf(NAMES[0]).click();
  const { route, response } = await fetched;

  await page.route(change, () => {});
  await buttonOf(NAMES[1]).click();
  await expect(rows).toHaveCount(1);
  const json = await response.json();
  json.items.find(({ member }) => member.nickname === NAMES[2]).member.nickname = '已更新';
  await route.fulfill({ response, json });
  await expect(text(page, '已更新')).toBeVisible();
}

test('a dismissed request does not come back with an older list', async ({
  standIn,
  api,
  open,
}) => {
  const mei = await addWoman(standIn, '小美');
  for (const name of NAMES)
    await deliver({ standIn, api }, await addMan(standIn, name), mei, ['嗨']);
  const page = await open(mei, 'chats?pane=requests');
  const rows = button(page, /^Dismiss /);
  await page.waitForLoadState('networkidle');
  await removeTwo(page, {
    list: /box=requests/,
    change: '**/dismiss',
    rows,
    buttonOf: (name) => button(page, `Dismiss ${name}`),
  });
  await expect(rows).toHaveCount(1);
});

test('a passed card does not come back with an older list', async ({ standIn, open }) => {
  const mei = await addWoman(standIn, '小美');
  for (const name of NAMES) await addMan(standIn, name);
  const page = await open(mei, 'discover');
  const rows = page.getByRole('article');
  await page.waitForLoadState('networkidle');
  await removeTwo(page, {
    list: /\/suggestions$/,
    change: '**/passes/*',
    rows,
    buttonOf: (name) => button(page.getByRole('article', { name }), 'Pass'),
  });
  await expect(rows).toHaveCount(1);
});
