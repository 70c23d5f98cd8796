import { screen, waitFor } from '@testing-library/react-native';
import { appForTests, press, type } from '../support/app';

const { standIn, openApp } = appForTests();

const MEETING = { centreId: 'taipei', at: '2027-03-06T14:00:00+08:00', room: 'A' };

async function addPeople() {
  const mei = await standIn.member({ nickname: '小美', verified: true });
  const hao = await standIn.member({ nickname: '阿豪', gender: 'male', verified: true });
  const staff = await standIn.employee('staff');
  const propose = (requestId) =>
    standIn.api(staff, 'POST', '/staff/introductions', {
      ...MEETING,
      requestId,
      partnerId: hao.id,
    });
  return { mei, hao, staff, propose };
}

test('a member asks for introductions, then wants another time for the invitation', async () => {
  const { mei, staff, propose } = await addPeople();
  await openApp(mei, 'introductions');
  await press('Ask for introductions');
  await press('Sat Evening, from 18:00', 'checkbox');
  await press('Send request');
  await screen.findByText('My request');
  const [request] = (await standIn.api(mei, 'GET', '/match-requests')).items;
  expect(request.availability).toEqual(['6-evening']);

  const { id } = await propose(request.id);
  await press(/New invitation/);
  await press('Another time');
  await type('When would suit you? (optional)', '晚上比較方便');
  await press('Send to my matchmaker');
  expect(await screen.findByText('We are finding another time')).toBeOnTheScreen();
  const { sides } = await standIn.api(staff, 'GET', `/staff/introductions/${id}`);
  expect(sides[0]).toMatchObject({ answer: 'anotherTime', reason: '晚上比較方便' });
});

test('a link to feedback that is not due opens the introduction', async () => {
  const { mei, propose } = await addPeople();
  const request = await standIn.api(mei, 'POST', '/match-requests', { centreId: 'taipei' });
  await openApp(mei, `introductions/${(await propose(request.id)).id}/feedback`);
  expect(await screen.findByRole('button', { name: 'Another time' })).toBeOnTheScreen();
  expect(screen.queryByText('Send feedback', { includeHiddenElements: true })).toBeNull();
});

test('feedback needs both answers, and a mutual yes offers the chat', async () => {
  const { mei, hao, staff, propose } = await addPeople();
  const { id } = await propose(
    (await standIn.api(mei, 'POST', '/match-requests', { centreId: 'taipei' })).id,
  );
  for (const member of [mei, hao])
    await standIn.api(member, 'POST', `/introductions/${id}/answer`, {
      answer: 'accept',
      version: 1,
    });
  await standIn.setClock('2027-03-06T15:00:00+08:00');
  await standIn.api(staff, 'POST', `/staff/introductions/${id}/held`);
  await standIn.api(hao, 'POST', `/introductions/${id}/feedback`, {
    tookPlace: true,
    meetAgain: true,
  });

  await openApp(mei, `introductions/${id}`);
  await press('Say how it went');
  await press('Yes, we met', 'radio');
  await press('Send feedback');
  await waitFor(() => expect(screen.getAllByRole('alert')).toHaveLength(1));
  await press('Yes, I would', 'radio');
  await press('Send feedback');
  expect(await screen.findByText('You both want to meet again')).toBeOnTheScreen();
  expect(screen.getByText('Would meet again')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open chat' })).toBeOnTheScreen();
});
