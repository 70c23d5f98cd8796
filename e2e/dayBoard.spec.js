import { button, expect, test } from './support/fixtures.js';
import { addDesk, addMan, at } from './support/matchmaking.js';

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
