import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { appForTests, press, type } from '../support/app';

const { standIn, openApp } = appForTests();

async function pickBirthDate(date) {
  await press(/^Birth date/);
  if (Platform.OS === 'android') {
    const [{ minimumDate, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    expect(minimumDate.getFullYear()).toBeLessThan(1965);
    return act(() => onValueChange({}, date));
  }
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  await press('Done');
}

test('a birth date picked just after midnight in 1965 is stored as picked', async () => {
  const member = await standIn.member();
  await openApp(member, 'me/profile');
  await pickBirthDate(new Date(1965, 0, 1, 0, 5));
  await press('Save');
  await screen.findByText('Saved');
  expect((await standIn.api(member, 'GET', '/me')).profile.birthDate).toBe('1965-01-01');
});

test('a new account lands in the wizard, which names what is missing', async () => {
  await openApp(null, 'sign-up');
  await type('Phone number or e-mail', '0912345678');
  await type('Password', 'correct horse');
  await press(/I agree/, 'checkbox');
  await press('Create account');
  await type('Nickname', '安');
  await press('Continue');
  expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
});

test.each([
  ['settings', 'Show me in Nearby'],
  ['me/criteria', 'Education'],
  ['legal/privacy', 'Your position'],
])('%s opens', async (path, words) => {
  await openApp(await standIn.member(), path);
  expect((await screen.findAllByText(words)).length).toBeGreaterThan(0);
});

test('a forgotten password shows whom to ask', async () => {
  await openApp();
  await press('Forgot your password?');
  expect(await screen.findByText('Tainan centre')).toBeOnTheScreen();
});
