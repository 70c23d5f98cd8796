import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { clearInitialURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { HOUR } from '#rules/time.js';
import { appForTests, press, type } from '../support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { standIn, openApp } = appForTests();

const isAndroid = Platform.OS === 'android';

beforeEach(() => AppState.addEventListener.mockClear());

async function signIn({ login, password }) {
  await type('Phone number or e-mail', login);
  await type('Password', password);
  await press('Sign in');
}

test('a member signs in and reaches the five tabs', async () => {
  const member = await standIn.member();
  await openApp();
  await signIn(member);
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  for (const name of ['Home', 'Discover', 'Chats', 'Events', 'Me'])
    expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
});

async function newFriends() {
  const mei = await standIn.member();
  const hao = await standIn.member({ nickname: '阿豪', gender: 'male' });
  await standIn.api(mei, 'PUT', `/follows/${hao.id}`);
  await standIn.api(hao, 'PUT', `/follows/${mei.id}`);
  return { mei, hao, text: 'You and 阿豪 are now friends.' };
}

test('a notification missed while the app was closed asks for permission, and shows', async () => {
  const { mei, hao, text } = await newFriends();
  // What Android 13 says before it has ever asked.
  const neverAsked = { status: 'denied', granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValueOnce(neverAsked);
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await openApp(mei);

  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  const [{ content, trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content).toEqual({ body: text, data: { target: ['Member', { id: hao.id }] } });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [[trigger.channelId, { name: 'Messages and updates', importance: 'high' }]] : [],
  );

  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => tap({ notification: { request: { content: { data: { target: ['Inbox'] } } } } }));
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('with notifications refused, one shows in the app and opens its screen', async () => {
  const { mei, text } = await newFriends();
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await openApp(mei, 'settings');
  await press(text);
  expect(await screen.findByRole('button', { name: 'Favourite' })).toBeOnTheScreen();
});

test('a link opens after signing in, with tokens that a locked phone can renew', async () => {
  const member = await standIn.member();
  await openApp(null, 'me/card');
  await signIn(member);
  await screen.findByText('Member card');
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('tokens that outlived the app in the keychain do not sign a new install in', async () => {
  const tokens = await standIn.newSession(await standIn.member());
  await SecureStore.setItemAsync('session.v1', JSON.stringify(tokens));
  await openApp();
  await screen.findByRole('button', { name: 'Sign in' });
  expect(await SecureStore.getItemAsync('session.v1')).toBeNull();
});

test('the socket starts afresh on leaving Wi-Fi, and on returning after it died', async () => {
  const { socket } = require('../../src/services/backend');
  await openApp(await standIn.member(), 'settings');
  const isLive = () => waitFor(() => expect(socket.live.get()).toBe(true));
  await isLive();

  const [onNetwork] = NetInfo.addEventListener.mock.lastCall;
  act(() => onNetwork({ type: 'wifi', isConnected: true }));
  expect(socket.live.get()).toBe(true);
  act(() => onNetwork({ type: 'cellular', isConnected: true }));
  expect(socket.live.get()).toBe(false);
  await isLive();

  // Meanwhile the access token has run out, too.
  await standIn.advanceClock(HOUR);
  const onReady = jest.fn();
  const stop = socket.on('ready', onReady);
  await standIn.dropSockets();
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  stop();
});

test('signing out leaves no exported data, photo or link behind', async () => {
  const erased = ['clearDiskCache', 'clearMemoryCache'].map((name) =>
    jest.spyOn(Image, name).mockResolvedValue(true),
  );
  const member = await standIn.member();
  let shared;
  shareAsync.mockImplementation(async (uri) => (shared = { uri, text: new File(uri).textSync() }));
  await openApp(member, 'settings');
  await press('Download my data');
  await waitFor(() => expect(shared?.text).toContain(member.memberNo));
  await waitFor(() => expect(new File(shared.uri).exists).toBe(isAndroid));

  await press('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await waitFor(() => erased.forEach((erase) => expect(erase).toHaveBeenCalled()));
  expect(new File(shared.uri).exists).toBe(false);
  expect(clearInitialURL).toHaveBeenCalled();
});
