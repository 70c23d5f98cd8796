import { DAY, earlier, HOUR, later, shiftDate, taiwanDate, taiwanInstant } from '#rules/time.js';
import { GENDERS } from '#rules/vocabulary.js';
import { takeSeat, updateRegistration } from '../../app/models/events/registrations.js';
import { saveEvent } from '../../app/services/events/organising.js';
import { at } from '../cast.js';

// `seats` is each gender's quota. `others` counts the men and women registered beside the `leads`.
const EVENTS = [
  {
    title: '桌遊小聚',
    theme: '桌遊',
    venue: '台北服務中心 交誼廳',
    description: '四人一桌，每二十分鐘換一次夥伴。規則現場教，不會玩也沒關係。',
    plan: { seats: 8, others: [5, 6], leads: ['man'] },
    feeTwd: 0,
  },
  {
    title: '手沖咖啡體驗午後',
    theme: '咖啡',
    venue: '台北市大安區 小日子咖啡',
    description: '兩人一組，從磨豆到注水，一起沖出今天的第一杯。\n\n費用包含三款單品豆與甜點。',
    plan: { daysAway: 4, time: '14:00', seats: 6, others: [3, 6] },
    feeTwd: 680,
  },
  {
    title: '平溪天燈小旅行',
    theme: '小旅行',
    venue: '瑞芳車站集合',
    description: '搭平溪線小火車走訪老街，傍晚一起寫下願望、放天燈。\n\n費用包含車票、天燈與保險。',
    plan: { daysAway: 9, time: '13:30', hours: 6, seats: 12, others: [7, 6], leads: ['woman'] },
    feeTwd: 1200,
    indoor: false,
  },
  {
    title: '老屋裡的雙人料理課',
    theme: '料理',
    venue: '台南市中西區 巷弄廚房',
    description: '跟著主廚完成三道家常菜，再坐下來一起吃晚餐。吃素的朋友請先告知客服。',
    plan: { daysAway: 12, time: '17:30', seats: 6, others: [2, 3] },
    feeTwd: 1500,
    verifiedOnly: true,
  },
  {
    title: '大坑步道輕健行',
    theme: '健行',
    venue: '台中市北屯區 大坑九號步道入口',
    description: '路線平緩，全程有領隊陪同。請穿好走的鞋，並自備飲用水。',
    plan: { daysAway: 16, time: '08:30', seats: 4, others: [4, 3], leads: ['unverified'] },
    feeTwd: 300,
    indoor: false,
  },
  {
    title: '陶藝手作午後',
    theme: '手作',
    venue: '新竹市東區 泥好工作室',
    description: '捏一只自己的杯子。材料已經備妥，因此提前截止報名。',
    plan: { daysAway: 19, time: '14:00', seats: 5, others: [4, 4], state: 'closed' },
    feeTwd: 900,
  },
  {
    title: '愛河夕陽野餐',
    theme: '野餐',
    venue: '高雄市 愛河之心',
    description: '因場地整修，本場次取消，敬請見諒。',
    plan: {
      daysAway: 6,
      time: '16:00',
      seats: 10,
      others: [2, 2],
      leads: ['woman'],
      state: 'cancelled',
    },
    feeTwd: 450,
    indoor: false,
  },
  {
    title: '爵士之夜',
    theme: '音樂',
    venue: '台北市中山區 藍調小館',
    description: '現場三重奏，中場休息時交換座位。',
    plan: { daysAway: -10, time: '19:30', seats: 8, others: [5, 5], leads: ['woman', 'man'] },
    feeTwd: 800,
  },
  {
    title: '海邊淨灘與烤肉',
    theme: '公益',
    venue: '地點確認中',
    description: '上午淨灘，中午一起烤肉。',
    plan: { daysAway: 40, time: '09:00', seats: 15, others: [0, 0], state: 'draft' },
    feeTwd: 500,
    indoor: false,
  },
];

/** With no `daysAway`, it is the next morning or evening: always too near to cancel. */
function startOf({ daysAway, time }, now) {
  const on = (days, clock) => taiwanInstant(shiftDate(taiwanDate(now), days), clock);
  if (daysAway) return on(daysAway, time);
  return [on(0, '10:00'), on(0, '19:00'), on(1, '10:00')].find((start) => start - now > 4 * HOUR);
}

export default async function addEvents(ctx, cast, random) {
  const now = ctx.clock.now();
  const verified = cast.others.filter((member) => member.verified);
  const announced = at(ctx, earlier(now, 20 * DAY));

  for (const { plan, ...facts } of EVENTS) {
    const { seats, others, leads = [], hours = 3, state = 'open' } = plan;
    const startAt = startOf(plan, now);
    const values = {
      ...{ indoor: true, verifiedOnly: false, capacityMale: seats, capacityFemale: seats },
      ...{ ...facts, startAt, endAt: later(startAt, hours * HOUR) },
    };
    const { id: eventId } = await saveEvent(announced, cast.editor, { ...values, state: 'draft' });

    const members = GENDERS.flatMap((gender, index) =>
      random.some(
        verified.filter((member) => member.gender === gender),
        others[index],
      ),
    );
    for (const { id: userId, gender } of [...leads.map((lead) => cast[lead]), ...members]) {
      const { id } = await takeSeat(announced, { eventId, userId, gender });
      if (startAt < now) await updateRegistration(ctx, id, { state: 'attended' });
    }
    const then = state === 'cancelled' ? at(ctx, earlier(now, 2 * DAY)) : announced;
    await saveEvent(then, cast.editor, { ...values, state }, eventId);
  }
}
