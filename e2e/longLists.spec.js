import { growPopulation } from '../bench/support/population.js';
import { button, expect, tab, test } from './support/fixtures.js';

function heightOfList(row) {
  let list = row;
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  return list.scrollHeight;
}

test('a long list keeps its place behind a profile, and opens again at its first page', async ({
  standIn,
  open,
}) => {
  await growPopulation(standIn.ctx, { size: 300 });
  const page = await open(await standIn.member(), 'discover?pane=search');
  const pages = [];
  page.on('request', (request) => /cursor=/.test(request.url()) && pages.push(request));
  const rows = page.getByRole('button', { name: /\scm/, includeHidden: true });
  await expect(rows.first()).toBeVisible();

  await page.mouse.move(200, 400);
  await expect
    .poll(() => page.mouse.wheel(0, 5000).then(() => pages.length), { intervals: [100] })
    .toBeGreaterThan(4);
  const last = await rows.last().elementHandle();
  await last.click();
  await expect(button(page, 'Follow')).toBeVisible();
  expect(await rows.count()).toBeLessThan(60);
  await button(page, 'Back').click();
  await last.waitForElementState('visible');
  const { y } = await last.boundingBox();
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(page.viewportSize().height);

  const longHeight = await last.evaluate(heightOfList);
  await tab(page, 'Nearby').click();
  await tab(page, 'Search').click();
  expect(await rows.first().evaluate(heightOfList)).toBeLessThan(longHeight / 2);
});
