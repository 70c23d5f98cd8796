import { openingOn } from '#rules/hours.js';
import { scoreOf } from '#rules/score.js';
import {
  DAY,
  earlier,
  HOUR,
  shiftDate,
  taiwanDate,
  taiwanInstant,
  weekdayOf,
} from '#rules/time.js';
import { listCentres } from '../../app/models/centres.js';
import { insertNote } from '../../app/models/introductions/files.js';
import { insertCandidate } from '../../app/models/introductions/requests.js';
import { findVisibleMembers } from '../../app/models/members.js';
import { openConversation } from '../../app/services/chat/conversations.js';
import { noticeOf } from '../../app/services/introductions/changes.js';
import { clientsById } from '../../app/services/introductions/staffView.js';
import { notifyEach } from '../../app/services/notifications.js';
import { makeFriends } from '../../app/services/relations.js';
import { at } from '../cast.js';
import { openDiary } from '../diary.js';
import { nearestCentre } from '../people.js';

const WISHES = [
  '希望對方不抽菸，個性穩定，假日願意一起出門走走。',
  '以結婚為前提，希望兩年內成家。外表順眼就好，聊得來最重要。',
  '我比較慢熟，麻煩安排健談一點的對象。',
  '家裡有養貓，希望對方也喜歡動物。',
  '工作需要輪班，希望對方能體諒。距離不是問題。',
];
const NOTES = [
  '你們都喜歡往戶外跑，對家庭的想法也很接近。面談時兩位都說想找能好好聊天的人，我第一個就想到彼此。',
  '兩位的生活步調很像，都喜歡自己下廚。第一次見面不用緊張，就從最近的一趟旅行聊起吧。',
  '一位細心、一位開朗，我覺得會很互補。當天我會先陪你們聊五分鐘，再把時間留給你們。',
];
const FILE_NOTES = [
  '電話面談 20 分鐘。本人比照片活潑，最在意生活習慣，年齡可以再放寬兩歲。',
  '平日白天不方便接電話，請在晚上七點後聯絡。',
];
const WEEKENDS = ['6-afternoon', '6-evening', '0-afternoon'];
const GRIDS = [[], WEEKENDS, [...WEEKENDS, '3-evening', '4-evening', '5-evening']];

const SATURDAY = [
  'accepted',
  'accepted',
  'halfAccepted',
  'accepted',
  'anotherTime',
  'accepted',
  'proposed',
];
const PAST = [
  'oneSided',
  'declined',
  'mutual',
  'lapsed',
  'liked',
  'declined',
  'oneSided',
  'noShow',
  'held',
];
const [OPEN_REQUESTS, UNCLAIMED, SATURDAY_MEETINGS] = [40, 12, 14];

/** The verified who take invitations and whom both sample sign-ins may see, after those two. */
async function findPlayers(ctx, { woman, man, others }) {
  const idsOf = (members) => members.map(({ id }) => id);
  const seenByWoman = await findVisibleMembers(ctx, woman.id, idsOf(others));
  const seenByBoth = await findVisibleMembers(ctx, man.id, idsOf(seenByWoman));
  const clients = await clientsById(ctx, idsOf([woman, man, ...seenByBoth]));
  return idsOf([woman, man, ...others])
    .flatMap((id) => clients.get(id) ?? [])
    .filter(({ verified, openToIntroductions }) => verified && openToIntroductions);
}

function setStage({ now, centres, players, cast, random }) {
  const diary = openDiary(centres);
  const withoutRequest = random.some(players, players.length);
  const neverInvited = [...players];

  /** The first day on which the centre opens, from `days` away and going further from today. */
  function openDay(centreId, days) {
    const date = shiftDate(taiwanDate(now), days);
    const centre = centres.find(({ id }) => id === centreId);
    return openingOn(centre, date) ? date : openDay(centreId, days + Math.sign(days));
  }

  const take = (pool, chosen) => pool.splice(pool.indexOf(chosen), 1)[0];
  const havePaired = (...pair) =>
    diary.meetings.some(({ sides }) =>
      pair.every(({ id }) => sides.some(({ userId }) => userId === id)),
    );
  const bestFor = (member, pool) =>
    pool
      .filter((one) => one.gender !== member.gender && !havePaired(one, member))
      .sort((one, other) => scoreOf(member, other) - scoreOf(member, one))[0];

  return {
    diary,
    partnerFor: (member) => take(neverInvited, bestFor(member, neverInvited)),
    requesterFor: (member) => take(withoutRequest, bestFor(member, withoutRequest)),
    ask: (fields, member = withoutRequest.pop()) =>
      diary.addRequest(member, {
        centreId: nearestCentre(member.city),
        notes: random.pick(WISHES),
        availability: random.pick(GRIDS),
        createdAt: earlier(now, random.between(9 * 24, 16 * 24) * HOUR),
        owner: random.pick([cast.staff, cast.staff, cast.colleague]),
        ...fields,
      }),
    arrange(request, plot, days, { partner = this.partnerFor(request.member), ...more } = {}) {
      const date = openDay(request.centreId, days);
      const proposedAt = days > 0 ? earlier(now, random.between(1, 60) * HOUR) : undefined;
      const from = taiwanInstant(date, more.time);
      return diary.addMeeting(request, partner, {
        plot,
        date,
        from,
        proposedAt,
        note: random.pick(NOTES),
        ...more,
      });
    },
  };
}

function fillTheDesk(stage, { now, random }, daysToSaturday) {
  for (let index = 0; index < SATURDAY_MEETINGS; index += 1)
    stage.arrange(
      stage.ask({ centreId: 'taipei' }),
      SATURDAY[index % SATURDAY.length],
      daysToSaturday,
    );
  stage.arrange(stage.ask(), 'proposed', 3, { proposedAt: earlier(now, 58 * HOUR) });
  stage.arrange(stage.ask({ centreId: 'taipei' }), 'accepted', -1);
  stage.arrange(stage.ask({ centreId: 'tainan' }), 'accepted', 1);

  for (let index = 0; index < UNCLAIMED; index += 1)
    stage.ask({ owner: null, createdAt: earlier(now, random.between(1, 90) * HOUR) });
  return Array.from({ length: OPEN_REQUESTS - UNCLAIMED }, (_, index) => {
    const days = random.between(4, 55);
    const request = stage.ask({ createdAt: earlier(now, (days + random.between(9, 20)) * DAY) });
    const meeting = stage.arrange(request, PAST[index % PAST.length], -days);
    if (meeting.mutualAt)
      Object.assign(request, {
        state: 'closed',
        closedAt: meeting.mutualAt,
        closedReason: 'matched',
      });
    return request;
  });
}

export default async function introductions(ctx, cast, random) {
  const now = ctx.clock.now();
  const [woman, man, ...players] = await findPlayers(ctx, cast);
  const setting = { now, centres: await listCentres(ctx), players, cast, random };
  const stage = setStage(setting);
  const daysToSaturday = 6 - weekdayOf(taiwanDate(now)) || 7;

  const inTaipei = { centreId: 'taipei', owner: cast.staff, createdAt: earlier(now, 30 * DAY) };
  const hers = stage.ask({ ...inTaipei, notes: WISHES[0], availability: GRIDS[2] }, woman);
  stage.arrange(hers, 'lapsed', -18);
  stage.arrange(hers, 'oneSided', -10);
  const confirmed = stage.arrange(hers, 'accepted', daysToSaturday, { time: '15:00' });
  const invitation = stage.arrange(hers, 'proposed', daysToSaturday + 7, {
    partner: man,
    time: '15:00',
    note: NOTES[0],
    proposedAt: earlier(now, 3 * HOUR),
  });
  // She has already said yes, so his yes shows what a mutual one does.
  const his = stage.arrange(stage.ask(inTaipei, stage.requesterFor(man)), 'liked', -2, {
    partner: man,
  });
  const older = fillTheDesk(stage, setting, daysToSaturday);
  await stage.diary.store(ctx);

  for (const { mutualAt, memberId, partnerId } of stage.diary.meetings.filter(
    (one) => one.mutualAt,
  )) {
    await makeFriends(at(ctx, mutualAt), memberId, partnerId);
    await openConversation(at(ctx, mutualAt), memberId, partnerId);
  }
  for (const { id, member, ownerId, claimedAt } of [hers, ...older.slice(0, 2)]) {
    const note = { memberId: member.id, authorId: ownerId, text: random.pick(FILE_NOTES) };
    await insertNote(at(ctx, claimedAt), note);
    await insertCandidate(ctx, {
      requestId: id,
      kind: 'asked',
      memberId: stage.partnerFor(member).id,
    });
  }
  await notifyEach(at(ctx, invitation.createdAt), [
    noticeOf(confirmed, woman.id, 'introductionConfirmed'),
    noticeOf(his, man.id, 'introductionFeedbackDue'),
    ...[woman, man].map(({ id }) => noticeOf(invitation, id, 'introductionProposed')),
  ]);
}
