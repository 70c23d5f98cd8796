import { searchForm } from '#rules/text.js';

const MOST_OPENERS = 3;

const INTERESTS = {
  coffee: /咖啡|coffee|\bcaf[eé]/,
  hiking: /爬山|登山|健行|步道|\bhik(e|es|ing)\b/,
  travel: /旅行|旅遊|自助|\btravel/,
  films: /電影|追劇|\b(films?|movies?|cinema)\b/,
  cooking: /下廚|料理|烘焙|做菜|\b(cook|bak(e|ing))/,
  food: /美食|夜市|小吃|\bfood|night market/,
  pets: /[貓狗]|毛孩|\b(cats?|dogs?|pets?)\b/,
  music: /音樂|吉他|鋼琴|演唱會|\b(music|guitar|piano|concert)/,
  books: /閱讀|看書|書店|小說|\b(reading|books?|novels?)\b/,
  sport: /運動|健身|跑步|慢跑|瑜[珈伽]|單車|羽球|\b(sports?|gym|running|yoga|cycling)\b/,
};

/** Keys under `chat.opener`: what two profiles share, then what the other's own profile offers. */
export function openersFor(mine, theirs) {
  const [myBio, theirBio] = [mine.bio, theirs.bio].map(searchForm);
  const theirInterests = Object.keys(INTERESTS).filter((name) => INTERESTS[name].test(theirBio));
  const shared = theirInterests.filter((name) => INTERESTS[name].test(myBio));
  const openers = [
    ...shared,
    mine.city === theirs.city && 'sameCity',
    mine.zodiac === theirs.zodiac && 'sameSign',
    ...theirInterests,
    mine.city !== theirs.city && 'theirCity',
    'weekend',
    'hello',
  ];
  return [...new Set(openers.filter(Boolean))].slice(0, MOST_OPENERS);
}
