import { screens } from '../shots.js';

const MAIN = screens('home events me notifications');

export default {
  member: {
    as: 'woman',
    shots: screens(`
      home discover?pane=nearby discover?pane=search members/:peer me events events/:event
      registrations members ranking new-this-week notifications me/card me/visitors me/favourites
      me/blacklist me/profile me/criteria centres news news/:news perks perks/:perk settings support
      support/new support/tickets/:ticket`),
  },
  guest: { shots: screens('sign-in sign-up reset-password legal/terms') },
  newcomer: {
    arrange: async ({ standIn }) => ({ account: await standIn.account() }),
    shots: screens('welcome'),
  },
  unverified: { as: 'unverified', shots: screens('me centres centres/taipei/book') },
  suspended: {
    arrange: async ({ standIn }) => ({ account: await standIn.account({ status: 'suspended' }) }),
    shots: screens('support'),
  },
  error: { as: 'woman', trouble: 'error', shots: MAIN },
  offline: { as: 'woman', trouble: 'offline', shots: MAIN },
  large: { as: 'woman', largeText: true, shots: MAIN },
};
