// Chat, introductions and suggestions.
import { screens, shot } from '../shots.js';

const MAIN = screens('discover chats introductions');

export default {
  dating: {
    as: 'woman',
    shots: [
      ...MAIN,
      ...screens(`
        chats?pane=friends chats?pane=requests chats/with/:peer chats/archive chats/search
        chats/report introductions/:introduction introductions/:met/feedback match-request passes`),
      shot('chats/with/:peer', 'menu', ({ press }) => press('common.more')),
    ],
  },
  'dating-unverified': { as: 'unverified', shots: screens('introductions') },
  'dating-empty': {
    arrange: async ({ standIn }) => ({ account: await standIn.member({ verified: true }) }),
    shots: screens('chats introductions'),
  },
  'dating-longest': { as: 'man', shots: screens('chats/with/:longest chats/with/:widest') },
  'dating-error': { as: 'woman', trouble: 'error', shots: MAIN },
  'dating-offline': { as: 'woman', trouble: 'offline', shots: MAIN },
  'dating-large': {
    as: 'woman',
    largeText: true,
    shots: [...MAIN, ...screens('chats/with/:peer introductions/:introduction')],
  },
};
