import { taiwanInstant } from '#rules/time.js';

/** A time on the Saturday after the tests' Monday. */
export const saturday = (time = '14:00') => taiwanInstant('2027-03-06', time);

/** Kinds of notification that matchmaking can cause, oldest first. */
export const inbox = async (actor) =>
  (await actor.ok.get('/notifications')).items
    .map(({ kind }) => kind)
    .filter((kind) => /^(introduction|match|criteria|becameFriends)/.test(kind))
    .reverse();

/** A verified woman with a request, a verified man, a matchmaker, and the steps that bring them together. */
export async function addPair(world, { staff, request: fields, mei: her, hao: his } = {}) {
  const mei = await world.member({ nickname: '小美', verified: true, ...her });
  const hao = await world.member({ nickname: '阿豪', gender: 'male', verified: true, ...his });
  const request = await mei.ok.post('/match-requests', { centreId: 'taipei', ...fields });
  const pair = { mei, hao, request, staff: staff ?? (await world.employee('staff')) };

  pair.proposal = (changes) => ({
    requestId: request.id,
    partnerId: hao.id,
    centreId: 'taipei',
    at: saturday(),
    room: 'A',
    note: '你們都喜歡爬山。',
    ...changes,
  });
  pair.propose = async (changes) => {
    const made = await pair.staff.ok.post('/staff/introductions', pair.proposal(changes));
    Object.assign(pair, {
      url: `/introductions/${made.id}`,
      staffUrl: `/staff/introductions/${made.id}`,
    });
    return made;
  };
  pair.answer = (member, answer, more) =>
    member.ok.post(`${pair.url}/answer`, { answer, version: 1, ...more });
  pair.confirm = async (changes) => {
    await pair.propose(changes);
    await pair.answer(mei, 'accept');
    return pair.answer(hao, 'accept');
  };
  pair.meet = async (changes) => {
    world.clock.set((await pair.confirm(changes)).at);
    return pair.staff.ok.post(`${pair.staffUrl}/held`);
  };
  return pair;
}
