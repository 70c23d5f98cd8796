// From signing up to booking a visit.
import { drawPortraits } from '../../support/wizard.js';
import { screens, shot } from '../shots.js';

const newcomer = async ({ standIn }) => ({ account: await standIn.account() });
const unverified = async ({ standIn }) => ({ account: await standIn.member() });

async function addPhotos({ page, press }, count) {
  const chooser = page.waitForEvent('filechooser');
  await press('profileForm.addPhoto');
  await (await chooser).setFiles(await drawPortraits(count));
}

async function fillAbout({ press, fill }) {
  await fill('profileForm.nickname', '小安');
  await press('gender.female', 'radio');
  await fill('profileForm.birthDate', '1996-05-20');
  await fill('profileForm.heightCm', '165');
  await press('education.master', 'radio');
  await press('profileForm.city');
  await press('city.tainan', 'radio');
  await fill('profileForm.bio', '在台南教書，假日喜歡逛市場、騎腳踏車到海邊。');
}

// The wizard keeps its draft, so each of these goes on from the one before.
const WIZARD = [
  shot('welcome'),
  shot('welcome', 'refused', ({ press }) => press('wizard.next')),
  shot('welcome', 'city', ({ press }) => press('profileForm.city')),
  shot('welcome', 'menu', ({ press }) => press('common.more')),
  shot('welcome', 'no-photos', async (ui) => {
    await fillAbout(ui);
    await ui.press('wizard.next');
  }),
  shot('welcome', 'upload-failed', async (ui) => {
    await ui.page.route('**/photos', (route) => route.abort(), { times: 1 });
    await addPhotos(ui, 2);
    await ui.page.getByRole('alert').waitFor();
  }),
  shot('welcome', 'photos', async (ui) => {
    await addPhotos(ui, 3);
    await ui.page.getByLabel(ui.t('profileForm.photo', { number: 3 })).click({ trial: true });
  }),
  shot('welcome', 'photo-menu', ({ press, t }) => press(t('profileForm.photo', { number: 2 }))),
  shot('welcome', 'criteria', ({ press }) => press('wizard.next')),
  shot('welcome', 'preview', ({ press }) => press('wizard.next')),
  shot('welcome', 'finished', async ({ press }) => {
    await press('wizard.next');
    await press('wizard.finish');
  }),
];

const BOOKING = [
  ...screens('home me centres centres/tainan/book'),
  shot('centres/taipei/book', 'closed', ({ press, t }) =>
    press(new RegExp(t('centres.closedDay', { day: '' })), 'radio'),
  ),
  shot('centres/tainan/book', 'chosen', ({ press }) => press('14:30', 'radio')),
  shot('centres/tainan/book', 'booked', async ({ press }) => {
    await press('14:30', 'radio');
    await press(/14:30/);
  }),
  shot('centres', 'cancel', ({ press }) => press('centres.cancel')),
  shot('me', 'pending'),
];

const GUEST = screens('sign-in sign-up reset-password legal/terms');

export default {
  guest: {
    shots: [
      ...GUEST,
      ...screens('legal/rules legal/privacy'),
      shot('sign-up', 'refused', ({ press }) => press('auth.createAccount')),
      shot('sign-in', 'refused', async ({ press, fill }) => {
        await fill('auth.login', '0912 345 678');
        await fill('auth.password', 'not the password');
        await press('auth.signIn');
      }),
    ],
  },
  'guest-large': { largeText: true, shots: GUEST },
  newcomer: { arrange: newcomer, shots: WIZARD },
  'newcomer-large': {
    arrange: newcomer,
    largeText: true,
    shots: WIZARD.filter(({ name }) => !/refused|menu|failed/.test(name)),
  },
  unverified: { arrange: unverified, shots: BOOKING },
  'unverified-large': { arrange: unverified, largeText: true, shots: BOOKING },
  rejected: {
    async arrange({ standIn, api, sample }) {
      const account = await standIn.member();
      const visit = { centreId: 'tainan', slotStart: '2027-03-01T11:00:00Z' };
      await api(account, 'POST', '/bookings', visit);
      const reason = '證件影本無法查驗，請攜帶正本再來一趟。';
      await api(await sample('staff'), 'POST', `/staff/members/${account.id}/reject`, { reason });
      return { account };
    },
    shots: screens('me centres me/card'),
  },
};
