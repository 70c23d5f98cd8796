import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { appForTests, press, type } from '../support/app';

const { standIn, openApp } = appForTests();

test('a member signs in and reaches the five tabs', async () => {
  const member = await standIn.member();
  await openApp();
  await type('Phone number or e-mail', member.login);
  await type('Password', member.password);
  await press('Sign in');
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  for (const name of ['Home', 'Discover', 'Chats', 'Events', 'Me'])
    expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
});

test('a notification missed while the app was closed shows at its next start', async () => {
  const [mei, hao] = [
    await standIn.member(),
    await standIn.member({ nickname: '阿豪', gender: 'male' }),
  ];
  await standIn.api(mei, 'PUT', `/follows/${hao.id}`);
  await standIn.api(hao, 'PUT', `/follows/${mei.id}`);
  await openApp(mei);

  const content = {
    body: 'You and 阿豪 are now friends.',
    data: { target: ['Member', { id: hao.id }] },
  };
  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content,
      trigger: null,
    }),
  );

  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => tap({ notification: { request: { content: { data: { target: ['Inbox'] } } } } }));
  expect(await screen.findByText(content.body)).toBeOnTheScreen();
});
