import { screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { appForTests, press } from '../support/app';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 25.04, longitude: 121.54 },
  })),
}));

const { standIn, openApp } = appForTests();

let hao;
let mei;
beforeEach(async () => {
  hao = await standIn.member({ nickname: '阿豪', gender: 'male' });
  mei = await standIn.member({ nickname: '小美', verified: true, settings: { showNearby: true } });
});

const shows = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();

test('Home leads to each whole list, and to a profile', async () => {
  await openApp(hao);
  for (const list of ['Members', 'Popularity ranking', 'New this week']) {
    await press(`See all: ${list}`);
    await press(/小美/);
    await shows('Popularity 0');
    await press('Back');
    await press('Back');
  }
});

test('Nearby asks for permission, and explains a denial', async () => {
  await standIn.api(mei, 'POST', '/nearby', { lat: 25.067, lng: 121.54, radiusKm: 5 });
  Location.requestForegroundPermissionsAsync
    .mockResolvedValueOnce({ status: 'denied' })
    .mockResolvedValueOnce({ status: 'granted' });
  await openApp(hao, 'discover?pane=nearby');
  await press('Use my location');
  await press('Open settings', 'link');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Retry');
  await shows('about 3 km away');

  await press('Search', 'tab');
  await press('Filters');
  await press('Men', 'radio');
  await press('Show members');
  await shows('Nobody matches');
});

test('with location turned off, only Retry offers to turn it on', async () => {
  const granted = { status: 'granted' };
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(granted);
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce(granted);
  const read = Location.getCurrentPositionAsync
    .mockClear()
    .mockRejectedValueOnce(new Error('Off.'));
  await openApp(hao, 'discover?pane=nearby');
  await press('Retry');
  await waitFor(() => expect(read).toHaveBeenCalledTimes(2));
  expect(read.mock.calls.map(([options]) => options.mayShowUserSettingsDialog)).toEqual([
    false,
    true,
  ]);
});

test('a follower is followed back and kept as a favourite', async () => {
  await standIn.api(mei, 'PUT', `/follows/${hao.id}`);
  await openApp(hao, 'me');
  await press('Who followed me');
  await press('Follow back');
  await shows('Friends');
  await press(/^小美/);
  await press('Favourite');
  await screen.findByRole('button', { name: 'Remove from favourites' });
  await press('Back');
  await press('Back');

  const screens = {
    Favourites: '小美',
    Blacklist: /You have blocked nobody/,
    'Member card': hao.memberNo,
  };
  for (const [link, words] of Object.entries(screens)) {
    await press(link);
    await shows(words);
    await press('Back');
  }
});
