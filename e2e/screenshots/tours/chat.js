import { MESSAGE_LENGTH, REQUEST_MESSAGES } from '#rules/chat.js';
import { storePhoto } from '../../../backend/app/services/photos.js';
import { drawHills } from '../../../backend/sample/chat/hills.js';
import { deliver } from '../../support/chat.js';
import { screens, shot } from '../shots.js';

const LONGEST_MESSAGE = '週末想去走走，妳有推薦的地方嗎？'.repeat(100).slice(0, MESSAGE_LENGTH.max);
const HELLO = '妳好，很高興認識妳';

async function arrange(stage) {
  const { standIn, api, longest, widest } = stage;
  const me = await standIn.member({ verified: true });
  const man = (nickname, fields) => standIn.member({ nickname, gender: 'male', ...fields });
  const [stranger, scammer, follower, silent, left, fresh, archived] = await Promise.all([
    man('柏翰', {
      verified: true,
      bio: '在竹科當工程師，假日喜歡騎車、煮咖啡。想找能一起過日子的人。',
    }),
    man('Alex'),
    man('阿豪', { verified: true }),
    man('志明'),
    man('小傑'),
    man('家豪', { verified: true }),
    man('冠廷'),
  ]);
  const photoOf = async ({ id }) => ({
    photoUrl: (await storePhoto(standIn.ctx, id, await drawHills())).url,
  });
  async function accepted(member, contents) {
    const id = await deliver(stage, member, me, contents);
    await api(me, 'POST', `/conversations/${id}/accept`);
    return id;
  }

  await deliver(stage, scammer, me, [
    HELLO,
    await photoOf(scammer),
    '我跟著舅舅做虛擬貨幣，每個月穩定獲利，可以帶妳一起賺',
  ]);
  await deliver(stage, stranger, me, [HELLO]);
  await deliver(stage, longest, me, [LONGEST_MESSAGE]);
  await accepted(widest, ['WM'.repeat(60)]);
  await accepted(follower, [await photoOf(follower), HELLO]);
  await api(follower, 'PUT', `/follows/${me.id}`);
  await deliver(stage, me, silent, Array(REQUEST_MESSAGES).fill('在嗎？'));
  await accepted(left, [HELLO]);
  await api(left, 'DELETE', '/me', { password: left.password });
  const settings = { archived: true, muted: true };
  await api(me, 'PATCH', `/conversations/${await accepted(archived, [HELLO])}`, settings);

  const people = Object.entries({ stranger, scammer, follower, silent, fresh });
  return { account: me, ids: Object.fromEntries(people.map(([name, { id }]) => [name, id])) };
}

async function say({ fill, press }, words) {
  await fill('chat.message', words);
  await press('common.send');
}

const CROWDED = [
  ...screens(`
    chats chats?pane=requests chats/with/:stranger chats/with/:scammer chats/with/:follower
    chats/with/:fresh`),
  shot('chats/with/:scammer', 'report', ({ press }) => press('chat.request.blockAndReport')),
  shot('chats/with/:follower', 'message menu', ({ press }) => press(HELLO)),
  shot('chats/with/:silent', 'failed', (controls) => say(controls, '還在忙嗎？')),
];

export default {
  chat: {
    arrange,
    shots: [
      ...screens('chats/archive chats/with/:longest chats/with/:widest'),
      ...CROWDED,
      shot('chats/with/:follower', 'photo', ({ press }) => press('chat.kind.photo')),
      shot('chats/with/:follower', 'queued', async (controls) => {
        await controls.page.context().setOffline(true);
        await say(controls, '在捷運上，收訊不好');
      }),
      shot('chats/with/:follower', 'too long a reply', async (controls) => {
        await controls.press(HELLO);
        await controls.press('chat.action.reply');
        await say(controls, `${LONGEST_MESSAGE}！`);
      }),
      shot('chats', 'former member', ({ press, t }) => press(new RegExp(t('chat.formerMember')))),
      shot('chats', 'row menu', ({ press }) => press(/阿豪/, 'button', { delay: 700 })),
      shot('chats/report', 'sheet', ({ press }) => press(/阿豪/)),
      shot('chats/search', 'nothing', async ({ fill, page }) => {
        await fill('common.search', '火鍋');
        await page.getByText(/火鍋/).waitFor();
      }),
    ],
  },
  'chat-large': { arrange, largeText: true, shots: CROWDED },
};
