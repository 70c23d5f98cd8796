import { screen } from '@testing-library/react-native';
import { eventBody, PERK, TICKET } from '../../../backend/test/support/community';
import { appForTests, press, type } from '../support/app';

const { standIn, openApp } = appForTests();

const publish = async (kind, body) =>
  standIn.api(await standIn.employee('editor'), 'POST', `/staff/${kind}`, body);
const shows = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();

test('a member registers for an event, and cancels from My registrations', async () => {
  await publish('events', eventBody());
  await openApp(await standIn.member(), 'events');
  await press(/Board game night/);
  await press('Register');
  await shows('You are registered.');
  await press('Back');
  await press('My registrations');
  await press('Cancel registration');
  await press('Give up my seat');
  await shows('No registrations here');
});

test('a member writes a ticket', async () => {
  await openApp(await standIn.member(), 'support');
  await press('New ticket');
  await type('Subject', TICKET.subject);
  await type('What happened?', TICKET.body);
  await press('Send');
  await shows(/^Received/);
});

test('a member asks about a perk', async () => {
  await publish('perks', PERK);
  await openApp(await standIn.member(), 'perks');
  await press(new RegExp(PERK.title));
  await type('Your question', 'Is there decaf?');
  await press('Send');
  await shows('Is there decaf?');
});

test('a member reads the news', async () => {
  await publish('news', { title: 'Spring outings', body: 'Three walks in March.' });
  await openApp(await standIn.member(), 'news');
  await press(/Spring outings/);
  await shows('Three walks in March.');
});

test('an agent answers a ticket', async () => {
  await standIn.api(await standIn.member(), 'POST', '/tickets', TICKET);
  await openApp(await standIn.employee('agent'), 'console/tickets');
  await press(new RegExp(TICKET.subject));
  await type('Your reply', 'Try a smaller one.');
  await press('Send');
  await shows('Try a smaller one.');
});

test('an editor edits an event', async () => {
  await publish('events', eventBody());
  await openApp(await standIn.employee('editor'), 'console/events');
  await press(/Board game night/);
  await press('Edit');
  await type('Venue', 'Daan Park');
  await press('Save');
  await shows('Daan Park');
});
