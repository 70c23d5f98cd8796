import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { appForTests, press, type } from '../support/app';
import { sendMessage } from '../support/chatFrames';

const { standIn, openApp } = appForTests();

/** Hao is a stranger to Mei, and writes to her from a device of his own. */
async function strangers() {
  const mei = await standIn.member();
  const hao = await standIn.member({ nickname: '阿豪', gender: 'male' });
  const { id } = await standIn.api(hao, 'POST', '/conversations', { memberId: mei.id });

  const haoSays = (text) => sendMessage(standIn, hao, id, { text });
  const history = async () =>
    (await standIn.api(hao, 'GET', `/conversations/${id}/messages`)).items;
  return { mei, hao, haoSays, history };
}

test('a request is announced, read with its caution, answered and found again', async () => {
  const { mei, hao, haoSays, history } = await strangers();
  await haoSays('週六一起去喝咖啡好嗎');
  await openApp(mei, 'chats');
  await press(/Requests/, 'tab');
  await screen.findByText('週六一起去喝咖啡好嗎');
  await waitFor(() => expect(require('../../src/services/backend').socket.live.get()).toBe(true));

  await haoSays('跟著老師投資虛擬貨幣，保證獲利');
  const content = {
    body: '阿豪 would like to chat',
    data: { target: ['Conversation', { memberId: hao.id }] },
  };
  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ content }),
    ),
  );

  await press(/保證獲利/);
  expect(await screen.findByText('Take care: investment or crypto tips')).toBeOnTheScreen();
  fireEvent(await screen.findByRole('button', { name: '週六一起去喝咖啡好嗎' }), 'longPress');
  await press('Reply');
  await type('Message', '好啊');
  await press('Send');
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect((await history())[0]).toMatchObject({ text: '好啊', replyTo: { seq: 1 } });
  await waitFor(() => expect(screen.queryByText('Accept')).not.toBeOnTheScreen());

  await press('Search this chat');
  await type('Search', '咖啡');
  expect(await screen.findByText('咖啡')).toBeOnTheScreen();
});

test('with message notifications off, a message only raises the badge', async () => {
  const { mei, haoSays } = await strangers();
  await standIn.api(mei, 'PATCH', '/me/settings', { notifyMessages: false });
  Notifications.scheduleNotificationAsync.mockClear();
  await openApp(mei, 'chats?pane=friends');
  await screen.findByText('No friends yet');
  await haoSays('嗨');
  await within(screen.getByRole('tab', { name: 'Requests' })).findByText('1');
  await press('Requests', 'tab');
  await screen.findByText('嗨');

  await press('More');
  await press('Archived chats');
  await screen.findByText('Nothing archived');
  await press('Back');
  await press('More');
  await press('Report someone');
  await press(/阿豪/);
  expect(await screen.findByText('Also block 阿豪')).toBeOnTheScreen();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
