import { DAY, earlier, HOUR, shiftDate, taiwanDate } from '#rules/time.js';
import { insertUser } from '../../app/models/users.js';
import { answerQuestion, askQuestion, savePerk } from '../../app/services/perks.js';
import { at } from '../cast.js';
import { SAMPLE_LOGINS } from '../signIns.js';

const CAFE = '小日子咖啡';

// Vendor, title, text, days left, and whether it is published.
const PERKS = [
  [
    CAFE,
    '雙人下午茶八折',
    '平日 14:00–17:00，出示電子會員卡，雙人下午茶套餐享八折。\n\n不與其他優惠併用。',
    60,
  ],
  ['拾光攝影', '形象照折 NT$500', '一小時戶外拍攝，含五張精修照片。預約時請告知會員編號。', 90],
  ['花見花藝', '約會花束九折', '門市自取的花束一律九折，並附手寫卡片。請提前一天預訂。', 30],
  ['巷弄廚房', '料理課兩人同行一人半價', '適用平日晚間的所有課程。', -3],
  ['山嵐旅行', '一日遊會員價', '合約確認中。', 120, false],
];

export default async function addPerks(ctx, cast) {
  const now = ctx.clock.now();
  const hoursAgo = (hours) => at(ctx, earlier(now, hours * HOUR));
  const vendor = await insertUser(ctx, {
    login: SAMPLE_LOGINS.vendor,
    passwordHash: cast.passwordHash,
    role: 'agent',
    memberNo: null,
    staffName: '周以晨',
    vendorName: CAFE,
  });

  const perks = [];
  for (const [vendorName, title, body, daysLeft, published = true] of PERKS) {
    const validUntil = shiftDate(taiwanDate(now), daysLeft);
    const then = at(ctx, earlier(now, (10 + perks.length) * DAY));
    perks.push(
      await savePerk(then, cast.editor, { vendorName, title, body, validUntil, published }),
    );
  }

  const [tea, portraits, flowers] = perks;
  const ask = (hours, member, perk, text) => askQuestion(hoursAgo(hours), member.id, perk.id, text);
  const booking = await ask(52, cast.woman, tea, '請問需要先訂位嗎？');
  await answerQuestion(hoursAgo(50), vendor, booking.id, '平日不用訂位，直接過來就可以囉！');
  await ask(20, cast.man, portraits, '如果當天下雨，可以改期嗎？');
  await ask(6, cast.others[3], tea, '套餐有無咖啡因的飲料可以選嗎？');
  await ask(3, cast.unverified, flowers, '台南也有門市嗎？');
  await ask(1, cast.woman, tea, '國定假日也能使用嗎？');
}
