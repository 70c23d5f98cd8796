import { earlier, HOUR } from '#rules/time.js';
import { storePhoto } from '../../app/services/photos.js';
import {
  closeTicket,
  openTicket,
  replyAsAgent,
  replyAsMember,
} from '../../app/services/tickets.js';
import { at } from '../cast.js';
import { drawPortrait } from '../portraits.js';

export default async function addTickets(ctx, { woman, man, unverified, others, agent }) {
  const hoursAgo = (hours) => at(ctx, earlier(ctx.clock.now(), hours * HOUR));
  const open = async (hours, member, subject, body, screenshotUrl) =>
    (await openTicket(hoursAgo(hours), member.id, { subject, body, screenshotUrl })).id;
  const answer = (hours, id, text) => replyAsAgent(hoursAgo(hours), agent, id, text);

  const receipt = await open(240, woman, '活動費用可以開收據嗎？', '想請問現場繳費有沒有收據。');
  await answer(238, receipt, '可以的，報到時告訴工作人員就好。');
  await closeTicket(hoursAgo(200), agent, receipt);

  const diet = await open(30, woman, '小旅行有素食餐點嗎？', '我報名了平溪的活動，平常吃蛋奶素。');
  await answer(27, diet, '有的，已經幫你備註蛋奶素。祝你玩得開心！');

  const papers = await open(26, unverified, '認證要帶什麼證件？', '身分證正在補發，還能認證嗎？');
  await answer(24, papers, '可以改帶戶籍謄本，我們只會當面核對，不會留存。');
  await replyAsMember(hoursAgo(5), unverified.id, papers, '謝謝！電子戶籍謄本也可以嗎？');

  const picture = await drawPortrait({ seed: 1, gender: man.gender, pose: 4 });
  const { url } = await storePhoto(ctx, man.id, picture);
  await open(9, man, '這張照片適合當主照嗎？', '怕裁切之後看不清楚，想先請你們幫忙看看。', url);
  await open(2, others[5], '想更換登入的手機號碼', '下個月要換門號，請問該怎麼處理？');
}
