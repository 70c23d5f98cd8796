import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { DeviceEventEmitter, Modal, Platform, ScrollView, TextInput, View } from 'react-native';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import ListCell from '../../src/components/layout/listCell';
import ShrinkingScrollView from '../../src/components/layout/shrinkingScrollView';
import { asFormFile } from '../../src/services/formFile';
import { appForTests, press, type } from '../support/app';
import { PIXEL } from '../support/chatDevice';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));
// On a phone React Native reads the file. Here Node's FormData needs its bytes.
jest.mock('../../src/services/formFile', () => ({
  asFormFile: jest.fn(async ({ uri }) => {
    const { File } = require('expo-file-system');
    return new (require('node:buffer').Blob)([await new File(uri).bytes()]);
  }),
}));

const { standIn, openApp } = appForTests();

const isAndroid = Platform.OS === 'android';

/** By Android's button, or else the header's. */
const goBack = async () =>
  isAndroid ? act(() => void DeviceEventEmitter.emit('hardwareBackPress')) : press('Back');

function cachedPhoto(folder) {
  const file = new File(Paths.cache, folder, 'photo.png');
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(PIXEL));
  return file;
}

/** The library gives a 48-megapixel photo, which the resizer shrinks. */
function photoInLibrary(picker) {
  const original = cachedPhoto('ImagePicker');
  const image = {
    saveAsync: async () => ({
      uri: cachedPhoto('ImageManipulator').uri,
      width: 1600,
      height: 1200,
    }),
    release: jest.fn(),
  };
  const editor = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(editor);
  picker.mockResolvedValueOnce({
    assets: [{ uri: original.uri, width: 8064, height: 6048, mimeType: 'image/heic' }],
  });
  return { original, editor, image };
}

test('a chat photo is shrunk, outlives the cache while it waits, and opens over the screen', async () => {
  const mei = await standIn.member();
  const hao = await standIn.member({ nickname: '阿豪', gender: 'male' });
  await standIn.api(mei, 'PUT', `/follows/${hao.id}`);
  await standIn.api(hao, 'PUT', `/follows/${mei.id}`);
  await openApp(mei, `chats/with/${hao.id}`);
  await screen.findByText('阿豪');
  asFormFile.mockImplementationOnce(async () => {
    new Directory(Paths.cache, 'ImageManipulator').delete();
    throw { status: 0, code: 'offline' };
  });
  const { original, editor, image } = photoInLibrary(launchImageLibraryAsync);
  await press('Add a photo');
  await screen.findByText('Sent');
  expect(asFormFile).toHaveBeenCalledTimes(2);
  expect(editor.resize).toHaveBeenCalledWith({ width: 1600 });
  expect([original.exists, editor.release.mock.calls, image.release.mock.calls]).toEqual([
    false,
    [[]],
    [[]],
  ]);
  expect(new Directory(Paths.document, 'queued-photos').list()).toEqual([]);

  await press('Photo');
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test.each([
  ['profile', 2],
  ['', 1],
])(
  'after Android closed the app, a photo picked for "%s" leaves %i in the profile',
  async (purpose, count) => {
    const member = await standIn.member();
    await AsyncStorage.setItem('pickingPhotosFor', `${member.id}:${purpose}`);
    getPendingResultAsync.mockReset();
    // The app empties these folders as it starts, and the picker then makes its copy.
    getPendingResultAsync.mockImplementation(() => {
      photoInLibrary(getPendingResultAsync);
      return getPendingResultAsync();
    });
    await openApp(member, 'me/profile');
    await screen.findByRole('button', { name: `Photo ${count}` });
    await screen.findByRole('button', { name: /Add photo/ });
    expect(getPendingResultAsync.mock.calls.length > 0).toBe(count === 2);
  },
);

test('going back from a changed form asks first', async () => {
  await openApp(await standIn.member(), 'support/new');
  await type('Subject', 'Half written');
  await goBack();
  await press('Keep editing');
  expect(screen.getByDisplayValue('Half written')).toBeOnTheScreen();
});

test('going back closes a screen over the wizard, and then returns to the step before', async () => {
  const account = await standIn.account();
  await AsyncStorage.setItem(
    `wizard.v1:${account.id}`,
    JSON.stringify({ step: 1, profile: {}, criteria: OPEN_CRITERIA }),
  );
  await openApp(account);
  await screen.findByRole('button', { name: /Add photo/ });
  act(() => require('../../src/navigation/screenStack').navigationRef.navigate('Support'));
  await screen.findByRole('button', { name: 'New ticket' });
  await goBack();
  await screen.findByRole('button', { name: /Add photo/ });
  await goBack();
  expect(await screen.findByLabelText('Nickname')).toBeOnTheScreen();
});

test("a finished member's leftover draft is erased", async () => {
  const member = await standIn.member();
  const key = `wizard.v1:${member.id}`;
  await AsyncStorage.setItem(key, JSON.stringify({ step: 2 }));
  await openApp(member);
  await waitFor(async () => expect(await AsyncStorage.getItem(key)).toBeNull());
});

test('iOS never stacks or swaps Modals, from a menu to a sheet to a question', async () => {
  const modals = () => screen.UNSAFE_queryAllByType(Modal).length;
  const member = await standIn.member({ verified: true });
  await openApp(await standIn.employee('staff'), `console/match-files/${member.id}`);
  await press('More actions');
  expect(modals()).toBe(isAndroid ? 1 : 0);
  fireEvent.press(screen.getAllByRole('button', { name: 'Add a note' }).at(-1));
  await type('Note', '喜歡爬山');
  act(() => void screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await screen.findByRole('button', { name: 'Discard' });
  expect(modals()).toBe(isAndroid ? 2 : 1);
  await press('Discard');
  await waitFor(() => expect(modals()).toBe(0));
});

test('a row that reports its size after its list has shrunk does not close the app', () => {
  const list = (data) => (
    <FlashList
      data={data}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <View testID={item} />}
    />
  );
  render(list(['first', 'second']));
  const cell = screen.UNSAFE_getAllByType(ListCell).at(-1);
  const reports = [cell, cell.children[0]].map(({ props }) => props.onLayout);
  screen.rerender(list(['first']));
  const [unguarded, guarded] = reports.map(
    (report) => () => report({ nativeEvent: { layout: {} } }),
  );
  expect(unguarded).toThrow();
  expect(guarded).not.toThrow();
});

test('a sheet that the keyboard shortens scrolls to its focused field', () => {
  const field = { measureLayout: (_, measured) => measured(0, 500, 300, 100) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
  render(<ShrinkingScrollView />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 300 } } });
  expect(scroller.instance.scrollTo).toHaveBeenLastCalledWith({ y: 324, animated: false });
});
