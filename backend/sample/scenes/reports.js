import { earlier, HOUR, MINUTE } from '#rules/time.js';
import { decideReport } from '../../app/services/moderation/queue.js';
import { fileReport } from '../../app/services/reports.js';
import { at } from '../cast.js';

const REPORTS = [
  {
    hoursAgo: 3,
    reason: 'scam',
    details: '才聊兩天就一直要我加 LINE 投資，感覺是詐騙。',
    lines: [
      [true, '我表哥在做虛擬貨幣，跟著他操作每個月穩賺三成。'],
      [false, '我對投資沒有興趣耶。'],
      [true, '先放五萬試試看就好，保證獲利，加我 LINE 我教你。'],
    ],
  },
  { hoursAgo: 9, reason: 'fakeProfile', details: '照片好像是從別人的社群帳號拿來的。' },
  {
    hoursAgo: 20,
    reason: 'harassment',
    lines: [
      [false, '謝謝你，但我覺得我們不太適合。'],
      [true, '為什麼不回我？你住哪一區？我去找你。'],
    ],
  },
  {
    hoursAgo: 60,
    reason: 'notSingle',
    details: '自我介紹提到小孩，是不是已婚？',
    dismissal: '已電話聯繫本人，提到的是姪子，查無不實。',
  },
];

export default async function reportsScene(ctx, cast, random) {
  const among = (test) => random.some(cast.others.filter(test), REPORTS.length);
  const targets = among(({ gender, verified }) => gender === 'male' && !verified);
  const reporters = among(({ gender }) => gender === 'female');
  for (const [index, { hoursAgo, lines = [], dismissal, ...words }] of REPORTS.entries()) {
    const filedAt = earlier(ctx.clock.now(), hoursAgo * HOUR);
    const { id } = await fileReport(at(ctx, filedAt), {
      ...words,
      reporterId: reporters[index].id,
      targetId: targets[index].id,
      source: lines.length > 0 ? 'chat' : 'profile',
      messages: lines.map(([fromReported, text], line) => ({
        fromReported,
        text,
        photo: null,
        sentAt: earlier(filedAt, (lines.length - line) * 4 * MINUTE),
      })),
    });
    if (dismissal)
      await decideReport(ctx, cast.staff, id, { action: 'dismiss', reason: dismissal });
  }
}
