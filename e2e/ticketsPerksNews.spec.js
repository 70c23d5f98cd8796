import { setStatus } from '../backend/app/services/standing.js';
import { PERK, TICKET } from '../backend/test/support/community.js';
import { plainPhoto } from '../backend/test/support/people.js';
import { button, expect, field, tab, test, text } from './support/fixtures.js';

async function attachPicture(page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a picture').click();
  const file = { name: 'picture.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto() };
  await (await chooser).setFiles(file);
  await expect(button(page, 'Remove')).toBeVisible();
}

async function send(page, label, words) {
  await field(page, label).fill(words);
  await button(page, 'Send').click();
}

test('Acceptance check 12: customer service', async ({ standIn, open }) => {
  const desk = await open(await standIn.employee('agent'), 'console/tickets');
  await expect(text(desk, 'Nothing here')).toBeVisible();
  const phone = await open(await standIn.member(), 'support');
  await button(phone, 'New ticket').click();
  await field(phone, 'Subject').fill(TICKET.subject);
  await attachPicture(phone);
  await send(phone, 'What happened?', TICKET.body);
  await expect(text(phone, /^Received/)).toBeVisible();
  await button(phone, 'Back').click();

  await button(desk, new RegExp(TICKET.subject)).click();
  await expect(desk.getByRole('img', { name: 'Screenshot' }).last()).toBeVisible();
  await send(desk, 'Your reply', 'Try a smaller one.');
  await text(phone, 'Customer service has answered your ticket.').click();
  await expect(text(phone, 'Try a smaller one.')).toBeVisible();
  await expect(text(phone, /^Answered$/)).toBeVisible();

  await send(phone, 'Your reply', 'That worked, thanks.');
  await expect(text(desk, 'That worked, thanks.')).toBeVisible();
  await expect(field(phone, 'Your reply')).toHaveValue('');
  await button(desk, 'Close ticket').click();
  await expect(text(phone, /^Closed$/)).toBeVisible();
});

test('staff go from an answered ticket to the next, and on to its member', async ({
  standIn,
  api,
  open,
}) => {
  const [first, second] = [await standIn.member(), await standIn.member({ nickname: '阿豪' })];
  const { id } = await api(first, 'POST', '/tickets', { ...TICKET, body: 'Help.\n'.repeat(40) });
  await api(second, 'POST', '/tickets', TICKET);
  const desk = await open(await standIn.employee('staff'), `console/tickets/${id}`);
  await button(desk, 'Close ticket').click();
  await text(desk, 'Help.').evaluate((post) => post.scrollIntoView());
  await expect(button(desk, 'Next waiting')).toBeInViewport();
  await button(desk, 'Next waiting').click();
  await expect(desk.getByRole('heading', { name: second.memberNo })).toBeVisible();
  await button(desk, 'Account and verification').click();
  await expect(text(desk, second.login)).toBeVisible();
});

test('an unsent reply survives a look at another ticket', async ({ standIn, api, open }) => {
  const member = await standIn.member();
  for (const subject of ['One', 'Two'])
    await api(member, 'POST', '/tickets', { ...TICKET, subject });
  const desk = await open(await standIn.employee('agent'), 'console/tickets');
  await button(desk, /^One/).click();
  await field(desk, 'Your reply').fill('Half a thought');
  await button(desk, /^Two/).click();
  await expect(field(desk, 'Your reply')).toHaveValue('');
  await button(desk, /^One/).click();
  await expect(field(desk, 'Your reply')).toHaveValue('Half a thought');
});

test('a suspended member reaches only customer service, and can leave', async ({
  standIn,
  open,
}) => {
  const member = await standIn.member();
  await setStatus(standIn.ctx, member.id, 'suspended');
  const page = await open(member, 'events');
  await expect(text(page, 'Your account is suspended')).toBeVisible();
  await expect(tab(page, 'Events')).toHaveCount(0);
  await button(page, 'New ticket').click();
  await field(page, 'Subject').fill('An appeal');
  await send(page, 'What happened?', 'Please look again.');
  await expect(text(page, /^Received/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /An appeal.*Waiting/)).toBeVisible();

  await button(page, /^Delete/).click();
  await field(page, 'Password').fill(member.password);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(text(page, 'Welcome back')).toBeVisible();
});

test("an editor publishes a perk, and the vendor's agent answers", async ({ standIn, open }) => {
  const editor = await open(await standIn.employee('editor'), 'console/perks');
  await button(editor, 'New perk').click();
  const { vendorName, title, body, validUntil } = PERK;
  const typed = { Vendor: vendorName, Title: title, Text: body, 'Last day': validUntil };
  for (const [label, value] of Object.entries(typed)) await field(editor, label).fill(value);
  await editor.getByRole('radio', { name: 'Published' }).click();
  await button(editor, 'Save').click();
  await expect(button(editor, /until 31 Mar 2027.*Published/)).toBeVisible();

  const desk = await open(await standIn.employee('agent', { vendorName }), 'console');
  await button(desk, /^Perk questions/).click();
  await expect(button(desk, /^Tickets/)).toHaveCount(0);
  const phone = await open(await standIn.member(), 'perks');
  await button(phone, new RegExp(title)).click();
  await send(phone, 'Your question', 'Is there decaf?');
  await button(desk, /Is there decaf/).click();
  await send(desk, 'Your reply', 'There is.');
  await expect(text(phone, 'There is.')).toBeVisible();
});

test('an announcement with a picture reaches the Home carousel', async ({ standIn, open }) => {
  const desk = await open(await standIn.employee('editor'), 'console/news');
  await button(desk, 'New announcement').click();
  await field(desk, 'Title').fill('Spring outings');
  await field(desk, 'Text').fill('Three walks in March.');
  await attachPicture(desk);
  await desk.getByRole('radio', { name: 'Published' }).click();
  await button(desk, 'Save').click();
  await expect(button(desk, /Spring outings.*Published/)).toBeVisible();

  const phone = await open(await standIn.member());
  await button(phone, 'Spring outings').click();
  await expect(text(phone, 'Three walks in March.')).toBeVisible();
});
