import { DAY, earlier } from '#rules/time.js';
import { saveNews } from '../../app/services/news.js';
import { storePhoto } from '../../app/services/photos.js';
import { at } from '../cast.js';
import { drawNewsPicture } from '../newsPictures.js';

const NEWS = [
  {
    picture: 'lanterns',
    title: '平溪天燈小旅行，開放報名',
    body: '搭上平溪線小火車，沿著老街散步，傍晚兩人一組寫下願望、一起放天燈。\n\n名額有限，請到「活動」頁報名，費用於現場繳交。',
  },
  {
    picture: 'shield',
    title: '安心交友：談到錢，先停一停',
    body: '還沒見面就提到投資、借錢或代收包裹，都是常見的詐騙手法。\n\n我們的紅娘與客服不會向你索取密碼，也不會要求轉帳。遇到可疑的對象，請直接檢舉，或撥打 165 反詐騙專線。',
  },
  {
    picture: 'coffee',
    title: '第一次排約，可以聊些什麼？',
    body: '紅娘的三個小建議：\n\n一、從對方的自我介紹找一個你真的好奇的問題。\n二、多分享最近的生活，少一點身家調查。\n三、不必急著下結論，舒服地聊完一杯咖啡就很好。',
  },
  {
    title: '會員優惠新增合作店家',
    body: '咖啡、攝影與花藝店家加入會員優惠。結帳前出示電子會員卡即可使用，有問題也可以在優惠頁直接詢問店家。',
  },
  {
    picture: 'hike',
    title: '週末一起走步道',
    body: '戶外活動回來了！路線平緩、全程有領隊陪同，沒有登山經驗也能輕鬆參加。\n\n最新場次請見「活動」頁。',
  },
  {
    picture: 'skyline',
    title: '五個城市，都能完成單身認證',
    body: '台北、新竹、台中、台南與高雄的服務中心都可以線上預約。\n\n請攜帶身分證或戶籍謄本，我們只當面核對，不會留存影本或證號。',
  },
  { title: '年度會員見面會（草稿）', body: '日期與場地確認中。', published: false },
];

export default async function addNews(ctx, { editor }) {
  const upload = async ({ picture }) =>
    picture && (await storePhoto(ctx, editor.id, await drawNewsPicture(picture))).url;
  const pictureUrls = await Promise.all(NEWS.map(upload));
  for (const [index, { title, body, published = true }] of NEWS.entries()) {
    const then = at(ctx, earlier(ctx.clock.now(), (1 + index * 3) * DAY));
    await saveNews(then, editor, { title, body, published, pictureUrl: pictureUrls[index] });
  }
}
