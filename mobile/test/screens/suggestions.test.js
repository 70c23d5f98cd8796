import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { appForTests, press } from '../support/app';

const { standIn, openApp } = appForTests();

test('a member reads the reasons, asks the matchmaker, passes, and restores', async () => {
  const mei = await standIn.member({ verified: true, criteria: { cities: ['tainan'] } });
  await standIn.member({ nickname: '阿豪', gender: 'male', verified: true });
  await openApp(mei);
  await press(/Today’s suggestions/);
  expect(await screen.findByText('11/12')).toBeOnTheScreen();
  expect(screen.getByLabelText('Taipei: outside your criteria')).toBeOnTheScreen();

  await press('Ask my matchmaker');
  await screen.findByText('Matchmaker asked');
  await press('Pass');
  await waitFor(() => expect(screen.queryByText('11/12')).not.toBeOnTheScreen());
  await press('Passed members');
  await press('Restore');
  await screen.findByText('You have not passed on anyone');
  expect((await standIn.api(mei, 'GET', '/suggestions')).items).toHaveLength(1);
});

test('the criteria editor saves a range, a region and a must-have', async () => {
  const mei = await standIn.member();
  await openApp(mei, 'me/criteria');
  fireEvent(
    await screen.findByRole(Platform.OS === 'ios' ? 'adjustable' : 'slider', { name: 'Youngest' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'increment' },
      preventDefault() {},
    },
  );
  await press('East', 'checkbox');
  fireEvent.press(screen.getAllByRole('checkbox', { name: 'Must-have' })[0]);
  expect(await screen.findAllByText('Under 10')).toHaveLength(2);
  await press('Save');
  await waitFor(async () =>
    expect((await standIn.api(mei, 'GET', '/me')).criteria).toMatchObject({
      ageMin: 19,
      cities: ['yilan', 'hualien', 'taitung'],
      mustHaves: ['age'],
    }),
  );
});
