import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { appForTests, press, type } from '../support/app';

const { standIn, openApp } = appForTests();

const VISIT = { centreId: 'tainan', slotStart: '2027-03-01T14:00:00+08:00' };
const shows = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();

async function pendingMember() {
  const member = await standIn.member();
  await standIn.api(member, 'POST', '/bookings', VISIT);
  return { member, staff: await standIn.employee('staff') };
}

test('a rejected member reads why and books again', async () => {
  const { member, staff } = await pendingMember();
  await standIn.api(staff, 'POST', `/staff/members/${member.id}/reject`, { reason: '未帶證件' });
  await openApp(member, 'centres');
  await shows(/Reason: 未帶證件/);
  await press('Book visit: Taipei centre');
  await shows(/^Times on Tue 2 Mar/);
  await press('Mon 1 Mar, closed', 'radio');
  await shows(/The Taipei centre is closed on Mon 1 Mar/);
  await press('Tue 2 Mar', 'radio');
  await press('13:30', 'radio');
  await press('Book Tue 2 Mar 13:30');
  await shows('Requested');
});

test("staff verify a member from the day's bookings", async () => {
  const { member, staff } = await pendingMember();
  await openApp(staff, 'console/bookings');
  await press(/小晴/);
  await press('Verify');
  await shows('民國86年6月15日');
  await press('ID card', 'radio');
  await press('Mark as verified');
  await shows('Verified the member');
  expect((await standIn.api(member, 'GET', '/me')).profile.verification).toBe('verified');
  await press('Full log');
  await shows('Read the record');
});

test('staff find a member, and remove a reported photo', async () => {
  const { member, staff } = await pendingMember();
  const reporter = await standIn.member({ nickname: '阿豪', gender: 'male' });
  await standIn.api(reporter, 'POST', `/members/${member.id}/reports`, { reason: 'inappropriate' });
  await openApp(staff, 'console/members');
  await screen.findByText('阿豪');
  await type('Find a member', '小晴');
  await waitFor(() => expect(screen.queryByText('阿豪')).not.toBeOnTheScreen());
  await press(/小晴/);
  await press('Reports (1)');
  await press(/Inappropriate content/);
  await shows('The profile when reported');
  await press('Remove photo 1');
  await type('Reason', '含聯絡方式');
  await press('Remove this photo');
  await shows(/^Photo removed · 王美玲/);
});

test("a centre's form names a wrong phone number", async () => {
  await openApp(await standIn.employee('staff'), 'console/centres/tainan');
  await type('Phone', '06-000-0004 #12');
  await press('Save');
  await shows(/with no extension/);
  await type('Phone', '06-000-0004');
  await press('Save');
  await shows('Saved');
});

test("tapping a centre's number dials it", async () => {
  const staff = await standIn.employee('staff');
  const [taipei] = (await standIn.api(staff, 'GET', '/centres')).items;
  await standIn.api(staff, 'PUT', '/staff/centres/taipei', { ...taipei, phone: '02-0000-0001' });
  Linking.openURL.mockResolvedValue(true);
  await openApp(await standIn.member(), 'centres');
  await press(/02-0000-0001/);
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:0200000001'));
});
