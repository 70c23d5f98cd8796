// The member's app, apart from joining it and the parts in dating.js.
import { screens, shot } from '../shots.js';

const LISTS = screens(`
  home members ranking new-this-week discover?pane=search events registrations notifications
  me/visitors me/favourites me/blacklist news perks support`);

const EVERY_SCREEN = [
  ...LISTS,
  ...screens(`
    discover?pane=nearby members/:peer events/:event me me/card me/visitors?list=followers
    me/profile me/criteria centres news/:news perks/:perk settings support/new
    support/tickets/:ticket`),
  shot('discover?pane=search', 'filters', ({ press }) => press('memberSearch.filters')),
  shot('members/:peer', 'report', async ({ press }) => {
    await press('people.report');
    await press('people.sendReport');
  }),
  shot('settings', 'delete', ({ press }) => press('settings.deleteAccount')),
  shot('discover?pane=nearby', 'found', async ({ page, press }) => {
    await page.context().setGeolocation({ latitude: 25.04, longitude: 121.54 });
    await page.context().grantPermissions(['geolocation']);
    await press('nearby.allow');
  }),
];

const TROUBLED = screens(`
  home discover?pane=search events notifications members/:peer me/criteria centres
  centres/tainan/book events/:event support`);

/** A man whom the members with the hardest names have looked at and followed. */
async function admired({ standIn, api, longest, widest }) {
  const account = await standIn.member({ nickname: '阿哲', gender: 'male', verified: true });
  for (const member of [longest, widest]) {
    await api(member, 'GET', `/members/${account.id}`);
    await api(member, 'PUT', `/follows/${account.id}`);
    await api(account, 'PUT', `/favourites/${member.id}`);
  }
  await api(account, 'PUT', `/follows/${widest.id}`);
  return { account };
}

export default {
  member: {
    as: 'woman',
    shots: [
      ...screens('me/visitors?list=following members/:me'),
      shot('registrations', 'past', ({ press }) => press('events.box.past', 'tab')),
      shot('registrations', 'cancel', ({ press }) => press('events.cancel')),
      shot('settings', 'password', async ({ press }) => {
        await press('settings.changePassword');
        await press('common.save');
      }),
      shot('settings', 'sign-out', ({ press }) => press('common.signOut')),
      shot('support/new', 'refused', ({ press }) => press('common.send')),
      shot('me/profile', 'discard', async ({ press, fill }) => {
        await fill('profileForm.heightCm', '170');
        await press('common.back');
      }),
      ...EVERY_SCREEN,
    ],
  },
  large: { as: 'woman', largeText: true, shots: EVERY_SCREEN },
  empty: {
    as: 'woman',
    trouble: 'empty',
    shots: [...LISTS, shot('discover?pane=nearby', 'denied', ({ press }) => press('nearby.allow'))],
  },
  error: { as: 'woman', trouble: 'error', shots: TROUBLED },
  offline: { as: 'woman', trouble: 'offline', shots: TROUBLED },
  suspended: {
    audience: 'suspended',
    arrange: async ({ standIn }) => ({ account: await standIn.account({ status: 'suspended' }) }),
    shots: screens('support'),
  },
  longest: {
    arrange: ({ longest }) => ({ account: longest }),
    shots: screens('me me/card me/profile'),
  },
  widest: { arrange: ({ widest }) => ({ account: widest }), shots: screens('me me/card') },
  'longest-seen': {
    arrange: admired,
    shots: [
      ...screens(`
        home members/:longest members/:widest members new-this-week notifications me/visitors
        me/visitors?list=followers me/favourites`),
      shot('members/:widest', 'report', ({ press }) => press('people.report')),
      shot('members/:widest', 'block', ({ press }) => press('people.block')),
      shot('me/blacklist', 'unblock', async ({ stage, account, ids, visit, press }) => {
        for (const id of [ids.longest, ids.widest])
          await stage.api(account, 'PUT', `/blocks/${id}`);
        await visit('me');
        await visit('me/blacklist');
        await press('me.blocks.unblock');
      }),
      shot('me/blacklist'),
    ],
  },
};
