// The three deep features, as the sample sign-ins find them. Rarer states have a file a feature.
import { screens, shot } from '../shots.js';
import chatTours from './chat.js';
import introductionTours from './introductions.js';
import suggestionTours from './suggestions.js';

const MAIN = screens(`
  discover chats chats?pane=requests chats/with/:peer introductions introductions/:introduction`);

export default {
  dating: {
    as: 'woman',
    shots: [
      ...MAIN,
      ...screens('chats?pane=friends chats/search chats/report match-request'),
      shot('chats', 'menu', ({ press }) => press('common.more')),
      shot('chats/with/:peer', 'menu', ({ press }) => press('common.more')),
      shot('chats/search', 'found', async ({ fill, page }) => {
        await fill('common.search', '咖啡');
        await page.getByText('咖啡', { exact: true }).first().waitFor();
      }),
    ],
  },
  'dating-unverified': { as: 'unverified', shots: screens('introductions') },
  'dating-empty': {
    arrange: async ({ standIn }) => ({ account: await standIn.member({ verified: true }) }),
    shots: screens(`
      chats chats?pane=friends chats?pane=requests chats/archive chats/report introductions passes`),
  },
  'dating-error': { as: 'woman', trouble: 'error', shots: MAIN },
  'dating-offline': { as: 'woman', trouble: 'offline', shots: MAIN },
  'dating-large': {
    as: 'woman',
    largeText: true,
    shots: [...MAIN, ...screens('match-request')],
  },
  ...chatTours,
  ...introductionTours,
  ...suggestionTours,
};
