import { taiwanInstant } from '#rules/time.js';
import { TICKET } from '../backend/test/support/community.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';
import { addDesk, addMan, group, radio, tile } from './support/matchmaking.js';

const MOST_TABS = 25;

const isFocused = (control) => control.evaluate((element) => element === document.activeElement);
const isInSheet = (page) =>
  page.evaluate(() => Boolean(document.activeElement.closest('[role=dialog]')));

/** Tabs to a control, which must be near and show that it has the focus. */
async function reach(control, key = 'Tab') {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < MOST_TABS && !(await isFocused(control)); presses += 1)
    await control.page().keyboard.press(key);
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
}

async function use(control, key) {
  await reach(control);
  await control.page().keyboard.press(key);
}

async function write(control, words) {
  await reach(control);
  await control.page().keyboard.type(words);
}

test('staff verify, propose and answer a ticket without the mouse', async ({
  standIn,
  api,
  open,
}) => {
  const { mei, staff } = await addDesk({ standIn, api });
  const hao = await addMan(standIn, '阿豪');
  const visitor = await standIn.member({ nickname: '小晴' });
  await api(visitor, 'POST', '/bookings', {
    centreId: 'tainan',
    slotStart: taiwanInstant('2027-03-01', '14:00'),
  });
  const ticket = await api(mei, 'POST', '/tickets', TICKET);
  const desk = await open(staff, 'console');
  const { keyboard } = desk;

  async function openSection(name) {
    await reach(button(desk.getByRole('navigation'), name), 'Shift+Tab');
    await keyboard.press('Enter');
  }

  await test.step('verifying, in a sheet that holds the focus and gives it back', async () => {
    await expect(field(desk, 'Find a member')).toBeFocused();
    await keyboard.type(`${visitor.memberNo}\n`);
    await use(button(desk, 'Verify'), 'Enter');
    await expect(button(desk, 'Close')).toBeFocused();
    await expect(desk.getByRole('dialog').getByRole('img', { name: /小晴/ }).first()).toBeVisible();
    for (const key of ['Tab', 'Shift+Tab'])
      for (let presses = 0; presses < 6; presses += 1) {
        await keyboard.press(key);
        expect(await isInSheet(desk)).toBe(true);
      }
    await keyboard.press('Escape');
    await expect(button(desk, 'Verify')).toBeFocused();

    await keyboard.press('Space');
    await use(radio(desk, 'ID card'), 'Space');
    await use(button(desk, 'Mark as verified'), 'Enter');
    await expect(button(desk, 'Revoke badge')).toBeVisible();
    await expect(desk.locator(':focus')).toContainText('Revoke badge');
    expect((await api(visitor, 'GET', '/me')).profile.verification).toBe('verified');
  });

  await test.step('proposing, from a row that Escape returns to', async () => {
    await openSection('Matchmaking');
    await use(tile(desk, 'New: 1'), 'Space');
    await expect(tile(desk, 'New: 1')).toBeChecked();
    await keyboard.press('Enter');
    await expect(tile(desk, 'New: 1')).not.toBeChecked();
    const row = button(desk, /小美.*Unclaimed/);
    await use(row, 'Enter');
    await use(tab(desk, 'File'), 'Space');
    await use(button(desk, 'Add a note'), 'Enter');
    await expect(field(desk, 'Note')).toBeFocused();
    await keyboard.press('Escape');
    await expect(button(desk, 'Add a note')).toBeFocused();
    await keyboard.press('Escape');
    await expect(row).toBeFocused();

    await use(tab(desk, 'Shortlist'), 'Enter');
    await use(button(group(desk, '阿豪'), 'Propose'), 'Enter');
    await use(radio(desk, 'Tue 2 Mar 15:00'), 'Space');
    await write(field(desk, 'Your note, which both will read'), 'You both hike.');
    await use(button(desk, 'Send to both'), 'Space');
    await use(desk.getByRole('link', { name: hao.memberNo }), 'Enter');
    await expect(text(desk, hao.login)).toBeVisible();
    expect((await api(hao, 'GET', '/introductions')).items).toMatchObject([
      { note: 'You both hike.' },
    ]);
  });

  await test.step('answering a ticket', async () => {
    await openSection('Tickets 1');
    await use(button(desk, new RegExp(TICKET.subject)), 'Enter');
    await write(field(desk, 'Your reply'), 'Try a smaller one.');
    await use(button(desk, 'Send'), 'Enter');
    await expect(text(desk, 'Nothing here')).toBeVisible();
    expect((await api(mei, 'GET', `/tickets/${ticket.id}`)).state).toBe('answered');
  });
});
