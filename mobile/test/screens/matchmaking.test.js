import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { appForTests, press, type } from '../support/app';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

const { standIn, openApp } = appForTests();

async function addPeople(nickname = '阿豪') {
  const mei = await standIn.member({ nickname: '小美', verified: true });
  const hao = await standIn.member({ nickname, gender: 'male', verified: true });
  const request = await standIn.api(mei, 'POST', '/match-requests', { centreId: 'taipei' });
  return { mei, hao, request, staff: await standIn.employee('staff') };
}

test('a matchmaker goes from the queue to a sent proposal, and on to the partner’s file', async () => {
  const { hao, staff } = await addPeople();
  await openApp(staff, 'console/matchmaking');

  await press(/小美/);
  await press('Propose');
  await press('Tue 2 Mar 15:00', 'radio');
  await type('Your note, which both will read', '你們都喜歡爬山。');
  await press('Send to both');

  expect(await screen.findByText('Tue 2 Mar 15:00–16:00')).toBeOnTheScreen();
  expect((await standIn.api(hao, 'GET', '/introductions')).items).toMatchObject([
    { at: '2027-03-02T07:00:00.000Z', room: 'A', note: '你們都喜歡爬山。' },
  ]);
  await press(/阿豪/, 'link');
  expect(await screen.findByText(hao.login)).toBeOnTheScreen();
});

test('the day is printed with names as text, and a held meeting reaches the outcomes', async () => {
  const { mei, hao, request, staff } = await addPeople('<b>"豪"</b>');
  const at = '2027-03-06T14:00:00+08:00';
  const { id } = await standIn.api(staff, 'POST', '/staff/introductions', {
    requestId: request.id,
    partnerId: hao.id,
    centreId: 'taipei',
    room: 'B',
    at,
  });
  for (const member of [mei, hao])
    await standIn.api(member, 'POST', `/introductions/${id}/answer`, {
      answer: 'accept',
      version: 1,
    });
  await standIn.setClock(at);
  await openApp(staff, 'console/day-board');

  await screen.findByRole('button', { name: /^14:00/ });
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.lastCall[0].html).toContain('&lt;b&gt;&quot;豪&quot;&lt;/b&gt;');

  await press(/^14:00/);
  await press('Mark held');
  await press('Yes, they met');
  expect(await screen.findByText(/^Marked held/)).toBeOnTheScreen();

  await press('Back');
  await press('Back');
  await press('Outcomes');
  expect(await screen.findByLabelText('Held: 1')).toBeOnTheScreen();
});
