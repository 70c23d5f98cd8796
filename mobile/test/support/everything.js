import { eventBody, PERK, TICKET } from '../../../backend/test/support/community';
import { sendMessage } from './chatFrames';

/** Gives a member and an employee who have something in each of their lists, and those things' ids. */
export async function addOneOfEverything(standIn) {
  const man = (nickname, verified) => standIn.member({ nickname, gender: 'male', verified });
  const [member, partner, peer, stranger, pest, staff] = await Promise.all([
    standIn.member({ nickname: '小美', verified: true }),
    man('阿豪', true),
    man('小杰', false),
    man('阿德', true),
    man('阿強', false),
    standIn.employee('staff'),
  ]);
  const post = async (account, url, body) => (await standIn.api(account, 'POST', url, body))?.id;
  const put = (account, url) => standIn.api(account, 'PUT', url);
  const firstOf = async (url) => (await standIn.api(staff, 'GET', url)).items[0].id;

  const ids = {
    me: member.id,
    peer: peer.id,
    event: await post(staff, '/staff/events', eventBody()),
    perk: await post(staff, '/staff/perks', PERK),
    news: await post(staff, '/staff/news', { title: 'Spring outings', body: 'Three walks.' }),
    ticket: await post(member, '/tickets', TICKET),
    request: await post(member, '/match-requests', { centreId: 'taipei' }),
    conversation: await post(peer, '/conversations', { memberId: member.id }),
  };
  ids.introduction = await post(staff, '/staff/introductions', {
    requestId: ids.request,
    partnerId: partner.id,
    centreId: 'taipei',
    room: 'A',
    at: '2027-03-02T15:00:00+08:00',
  });
  await put(member, `/follows/${peer.id}`);
  await put(peer, `/follows/${member.id}`);
  await put(member, `/favourites/${peer.id}`);
  await put(member, `/blocks/${pest.id}`);
  await post(member, `/events/${ids.event}/registrations`);
  await post(member, `/perks/${ids.perk}/questions`, { text: 'Is there decaf?' });
  await post(member, `/members/${stranger.id}/reports`, { reason: 'inappropriate' });
  await post(peer, '/bookings', { centreId: 'tainan', slotStart: '2027-03-01T14:00:00+08:00' });
  await sendMessage(standIn, peer, ids.conversation, { text: '週六一起去喝咖啡好嗎' });
  const request = await post(stranger, '/conversations', { memberId: member.id });
  await sendMessage(standIn, stranger, request, { text: '你好' });

  ids.question = await firstOf('/staff/perk-questions');
  ids.report = await firstOf('/staff/reports');
  return { member, partner, staff, ids };
}
