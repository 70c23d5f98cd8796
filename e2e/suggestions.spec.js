import { button, expect, field, test, text } from './support/fixtures.js';

const card = (page, name) => page.getByRole('article', { name });
const group = (page, name) => page.getByRole('group', { name: `${name} criterion` });
const SUGGESTED = 'discover?pane=suggested';

async function scrollTo(page, target) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(target).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('criteria, reasons, pass and undo, ask my matchmaker, and the next day’s list', async ({
  standIn,
  api,
  open,
}) => {
  const man = (fields) => standIn.member({ gender: 'male', heightCm: 178, ...fields });
  const mei = await standIn.member({ nickname: '小美', verified: true });
  const hao = await man({
    nickname: '阿豪',
    city: 'tainan',
    heightCm: 168,
    verified: true,
    criteria: { ageMax: 25 },
  });
  for (let n = 0; n < 40; n += 1) await man({ nickname: `會員${n}` });

  const page = await open(mei, 'me/criteria');
  await expect(text(page, 'About 40')).toHaveCount(2);
  await field(page, 'From (cm)').fill('１６９');
  await page.getByRole('slider', { name: 'Shortest' }).press('ArrowRight');
  await expect(field(page, 'From (cm)')).toHaveValue('170');
  await group(page, 'City').getByRole('checkbox', { name: 'South' }).click();
  await expect(text(page, 'Including Taipei adds about 40.')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(async () => (await api(mei, 'GET', '/me')).criteria.heightMin).toBe(170);

  await page.goto('');
  await button(page, /Today’s suggestions/).click();
  const first = card(page, '阿豪');
  for (const reason of ['10/12', 'They meet 4 of your 5 criteria', 'You meet 4 of their 5'])
    await expect(first).toContainText(reason);
  await expect(first.getByLabel('168 cm: outside your criteria')).toBeVisible();
  await expect(first.getByLabel('Tainan: meets your criteria')).toBeVisible();
  await expect(text(page, '1 of 20 seen today')).toBeVisible();

  // The card goes before the server has answered, and comes back if it never does.
  const held = new Promise((hold) => page.route('**/passes/*', hold, { times: 1 }));
  await button(first, 'Pass').click();
  await expect(first).toBeHidden();
  await (await held).abort();
  await button(first, 'Pass').click();
  await expect(first).toBeHidden();
  await expect(text(page, '2 of 20 seen today')).toBeVisible();
  await button(page, /Undo/).click();
  await button(first, 'Ask my matchmaker').click();
  await expect(button(first, 'Matchmaker asked')).toBeVisible();
  const [request] = (await api(mei, 'GET', '/match-requests')).items;
  expect(request.asked.map(({ id }) => id)).toEqual([hao.id]);

  await page.mouse.wheel(0, 20_000);
  await scrollTo(page, text(page, 'That is everyone for today'));
  await expect(text(page, '20 of 20 seen today')).toBeVisible();
  await expect.poll(() => api(mei, 'GET', '/suggestions/progress')).toEqual({ unseen: 0 });

  const names = async () =>
    (await api(mei, 'GET', '/suggestions')).items.map(({ member }) => member.nickname);
  const monday = await names();
  await standIn.setClock('2027-03-02T12:00:00+08:00');
  await standIn.runDueJobs();
  await page.goto('notifications');
  await button(page, /See who is suggested for you today/).click();
  await expect(text(page, '1 of 20 seen today')).toBeVisible();
  await expect(first).toBeHidden();
  const tuesday = await names();
  await expect(card(page, tuesday[0]).first()).toBeInViewport();
  expect(tuesday.filter((name) => monday.includes(name))).toEqual([]);
});

test('a short list says why, opens offline, and a pass can be restored', async ({
  standIn,
  api,
  open,
}) => {
  const mei = await standIn.member({ criteria: { mustHaves: ['verified'] } });
  await standIn.member({ nickname: '阿豪', gender: 'male', verified: true });
  await standIn.member({ nickname: '阿明', gender: 'male' });
  const wei = await standIn.member({ nickname: '阿偉', gender: 'male', verified: true });
  await api(mei, 'PUT', `/passes/${wei.id}`);

  const page = await open(mei, SUGGESTED);
  await expect(card(page, '阿豪')).toBeVisible();
  await expect(button(page, 'Ask my matchmaker')).toBeHidden();
  await scrollTo(page, button(page, 'Passed members'));
  await expect(text(page, 'Your must-haves leave fewer than 20 people')).toBeVisible();
  await expect(text(page, 'Your next list comes at the start of Tue 2 Mar')).toBeVisible();
  await button(page, 'Passed members').click();
  await button(page, 'Restore').click();
  await expect(text(page, 'You have not passed on anyone')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, '阿偉')).toBeAttached();

  const isStored = () =>
    Object.values(localStorage).some((value) => /nextListAt/.test(value) && /阿偉/.test(value));
  await page.waitForFunction(isStored);
  await page.route('**/suggestions', (route) => route.abort());
  await page.reload();
  await expect(card(page, '阿豪')).toBeVisible();
});

test('dragging a knob changes the range, and never past the other knob', async ({
  standIn,
  open,
}) => {
  const page = await open(await standIn.member({ criteria: { ageMax: 40 } }), 'me/criteria');
  const { x, y } = await page.getByRole('slider', { name: 'Youngest' }).boundingBox();
  await page.mouse.move(x + 22, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + 250, y + 22, { steps: 5 });
  await page.mouse.up();
  await expect(field(page, 'From age')).toHaveValue('40');
  await expect(field(page, 'To age')).toHaveValue('40');
});
