import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { secureStorage } from '../../src/services/secureStorage';
import { phoneFaults } from './phoneFaults';
import { standInForTests } from './standIn';

configure({ asyncUtilTimeout: 60_000 });

/** The whole app against a stand-in server: `openApp(account, path)` starts it as a deep link would. */
export function appForTests() {
  const standIn = standInForTests();
  let errors;

  // With a cold cache, compiling the app takes minutes, which no one test should pay for.
  beforeAll(() => {
    process.env.EXPO_PUBLIC_API_URL = standIn.address;
    require('../../App');
    require('../../src/navigation/memberApp');
    require('../../src/navigation/consoleApp');
  }, 600_000);

  beforeEach(() => {
    errors = [];
    // A real server answers whenever it likes, which React's act() warning cannot allow for.
    jest
      .spyOn(console, 'error')
      .mockImplementation((...words) => /\bact\(/.test(words[0]) || errors.push(words));
  });

  afterEach(async () => {
    await act(() => require('../../src/services/backend').session.leave());
    await AsyncStorage.clear();
    expect(errors).toEqual([]);
  });

  async function openApp(account, path) {
    if (account)
      await secureStorage.setItem('session.v1', JSON.stringify(await standIn.newSession(account)));
    getLinkingURL.mockReturnValue(path ? `verifiedsingles://app/${path}` : null);
    const App = require('../../App').default;
    return render(<App />);
  }

  return { standIn, openApp };
}

// The handler's result is dropped: one that awaits a dialog's answer would never settle.
export async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  expect(phoneFaults(screen.toJSON())).toEqual([]);
  fireEvent.press(target);
}
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
