import { HOUR } from '#rules/time.js';
import { eventBody } from '../backend/test/support/community.js';
import { button, expect, field, PHONE, test as base, text } from './support/fixtures.js';

const test = base.extend({
  /** Publishes an event, and gives `seat(member)` for it. */
  async publish({ standIn, api }, use) {
    const editor = await standIn.employee('editor');
    await use(async (changes) => {
      const { id } = await api(editor, 'POST', '/staff/events', eventBody(changes));
      return { id, editor, seat: (member) => api(member, 'POST', `/events/${id}/registrations`) };
    });
  },
});

test('Acceptance check 7: event quota', async ({ standIn, publish, open }) => {
  const event = await publish({ capacityMale: 2, capacityFemale: 1 });
  await event.seat(await standIn.member());

  const hers = await open(await standIn.member(), 'events');
  await expect(button(hers, /Board game night/)).toContainText('Full for women');
  await button(hers, /Board game night/).click();
  await expect(button(hers, 'Full')).toBeDisabled();

  const his = await open(await standIn.member({ gender: 'male' }), `events/${event.id}`);
  await expect(text(his, '2 seats left')).toBeVisible();
  await button(his, 'Register').click();
  await expect(text(his, '1 seat left')).toBeVisible();
  await expect(button(his, 'Cancel registration')).toBeVisible();
});

test('Acceptance check 8: cancellation window', async ({ standIn, api, publish, open }) => {
  const [event, member] = [await publish({ startsIn: 12 * HOUR }), await standIn.member()];
  const page = await open(member, `events/${event.id}`);
  await button(page, 'Register').click();
  await expect(text(page, 'You will not be able to cancel')).toBeVisible();
  await button(page, 'Register anyway').click();
  await expect(text(page, 'You are registered.')).toBeVisible();

  await page.goto('registrations');
  await button(page, 'Cancel registration').click();
  await expect(text(page, /only until 24 hours before the start/)).toBeVisible();
  expect((await api(member, 'GET', '/registrations')).items).toHaveLength(1);
});

test('a member cancels and registers again, but not offline', async ({
  standIn,
  publish,
  open,
}) => {
  const [event, member] = [await publish(), await standIn.member()];
  await event.seat(member);
  const page = await open(member, `events/${event.id}`);
  await button(page, 'Cancel registration').click();
  await button(page, 'Give up my seat').click();
  await expect(text(page, '3 seats left')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Register').click();
  await expect(text(page, /^No connection/)).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(text(page, '3 seats left')).toBeVisible();
  await button(page, 'Register').click();
  await expect(text(page, '2 seats left')).toBeVisible();
});

test('an editor publishes an event, then cancels it', async ({ standIn, open }) => {
  const desk = await open(await standIn.employee('editor'), 'console/events');
  await button(desk, 'New event').click();
  const typed = {
    Title: 'Lantern walk',
    Venue: 'Pingxi',
    Description: 'An evening by the railway.',
    'Start date': '2027-03-06',
    'Start time': '18:00',
    'End date': '2027-03-06',
    'End time': '17:00',
    'Fee (NT$)': '１，２００',
    'Seats for men': '8',
    'Seats for women': '8',
  };
  for (const [label, value] of Object.entries(typed)) await field(desk, label).fill(value);
  await desk.getByRole('radio', { name: 'Open' }).click();
  await button(desk, 'Save').click();
  await expect(text(desk, 'The end must be after the start.')).toBeVisible();
  await field(desk, 'End time').fill('21:00');
  await button(desk, 'Save').click();
  await button(desk, /Lantern walk/).click();

  const phone = await open(await standIn.member(), 'events');
  await button(phone, /Lantern walk.*Sat 6 Mar 18:00 – 21:00.*NT\$1,200/).click();
  await button(phone, 'Register').click();
  await expect(text(desk, '小晴')).toBeVisible();

  await button(desk, 'Edit').click();
  await expect(field(desk, 'Start time')).toHaveValue('18:00');
  await field(desk, 'Seats for women').fill('0');
  await button(desk, 'Save').click();
  await expect(text(desk, 'This cannot be below the 1 already registered.')).toBeVisible();
  await field(desk, 'Seats for women').fill('4');
  await button(desk, 'Save').click();
  await button(desk, 'Cancel event').click();
  await button(desk, 'Cancel and notify').click();
  await expect(text(phone, '“Lantern walk” on Sat 6 Mar 18:00 has been cancelled.')).toBeVisible();
  await expect(button(phone, 'Event cancelled')).toBeDisabled();
});

test('an editor takes attendance on a phone', async ({ standIn, publish, open }) => {
  const event = await publish({ startsIn: HOUR });
  await event.seat(await standIn.member());
  const page = await open(event.editor, 'console/events', { viewport: PHONE });
  await button(page, /Board game night/).click();
  await page.getByRole('checkbox', { name: 'Attended' }).click();
  await expect(page.getByRole('checkbox', { name: 'Attended' })).toBeChecked();
});

test('a save made after a colleague’s is refused, and keeps the work of both', async ({
  api,
  publish,
  open,
}) => {
  const { id, editor } = await publish();
  const desk = await open(editor, `console/edit-events/${id}`);
  await field(desk, 'Title').fill('My title');
  await field(desk, 'Description').fill('My long description');
  const theirs = eventBody({ title: 'Their title', venue: 'Their venue' });
  await api(editor, 'PUT', `/staff/events/${id}`, theirs);

  await button(desk, 'Save').click();
  await expect(text(desk, /^Not saved: a colleague/)).toBeVisible();
  await expect(text(desk, 'Title: “Their title”')).toBeVisible();
  await expect(field(desk, 'Venue')).toHaveValue('Their venue');

  await button(desk, 'Save').click();
  await expect(button(desk, 'Edit')).toBeVisible();
  expect(await api(editor, 'GET', `/staff/events/${id}`)).toMatchObject({
    title: 'My title',
    description: 'My long description',
    venue: 'Their venue',
  });
});
