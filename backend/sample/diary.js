// Plays introductions through the state machine in memory, then stores them all at once.
import { randomUUID } from 'node:crypto';
import { isLive, MEETING_MINUTES } from '#rules/introduction.js';
import { advance, historyEntry, propose } from '#rules/introductionMachine.js';
import { freeSlotsOn } from '#rules/introductionSlots.js';
import { DAY, earlier, HOUR, later, MINUTE } from '#rules/time.js';
import { insertEvents, insertIntroductions } from '../app/models/introductions/introductions.js';
import { noteWaits } from '../app/models/introductions/outcomes.js';
import { matchRequests } from '../app/models/tables/introductions.js';

const ROWS_A_STATEMENT = 500;
const minutes = MEETING_MINUTES.usual;

const answer = (side, given, reason) => (meeting) => [
  later(meeting.createdAt, (side + 1) * 20 * MINUTE),
  { type: 'answer', by: meeting.sides[side].userId, answer: given, reason },
];
const afterwards = (action) => (meeting) => [
  later(meeting.at, HOUR),
  { staffId: meeting.matchmakerId, ...action(meeting) },
];
const feedback = (side, meetAgain, comments) => (meeting) => [
  later(meeting.at, (side + 2) * HOUR),
  {
    type: 'feedback',
    by: meeting.sides[side].userId,
    feedback: { tookPlace: true, meetAgain, comments, safetyConcern: false },
  },
];

const accepted = [answer(0, 'accept'), answer(1, 'accept')];
const held = [...accepted, afterwards(() => ({ type: 'hold' }))];
const liked = [...held, feedback(0, true, '聊得很自在，時間一下就過了。')];

const PLOTS = {
  proposed: [],
  halfAccepted: [answer(0, 'accept')],
  anotherTime: [answer(0, 'accept'), answer(1, 'anotherTime', '那天要值班，平日晚上比較方便。')],
  declined: [answer(1, 'decline', '住得有點遠，想先認識同縣市的人。')],
  lapsed: [(meeting) => [meeting.lapsesAt, { type: 'lapse' }]],
  accepted,
  noShow: [
    ...accepted,
    afterwards(({ partnerId }) => ({ type: 'noShow', memberIds: [partnerId] })),
  ],
  held,
  liked,
  oneSided: [...liked, feedback(1, false, '人很好，但比較像朋友。')],
  mutual: [
    ...liked,
    feedback(1, true, '很有話聊，想再約。'),
    ({ at }) => [later(at, 3 * HOUR), { type: 'reveal' }],
  ],
};

export function openDiary(centres) {
  const [requests, meetings, events] = [[], [], []];
  return {
    meetings,

    addRequest(member, { createdAt, owner, ...fields }) {
      const claim = owner && { ownerId: owner.id, claimedAt: later(createdAt, HOUR) };
      const blank = { id: randomUUID(), state: 'open', notes: '', availability: [] };
      requests.push({
        ...blank,
        ...fields,
        ...claim,
        member,
        userId: member.id,
        createdAt,
        waitingSince: createdAt,
      });
      return requests.at(-1);
    },

    /** Takes the first free slot that day from `from` on. Gives nothing if there is none. */
    addMeeting(request, partner, { plot, date, from = 0, proposedAt, note = '' }) {
      const pair = [request.member, partner];
      const centre = centres.find(({ id }) => id === request.centreId);
      const people = pair.map(({ id }) => ({ id, availability: [] }));
      const slot = freeSlotsOn(
        { centre, minutes, booked: meetings, people },
        date,
        proposedAt ?? 0,
      ).find(({ at }) => at >= from);
      if (!slot) return undefined;
      const createdAt = proposedAt ?? earlier(slot.at, 5 * DAY);
      const matchmakerId = request.ownerId;
      const place = { centreId: centre.id, room: slot.rooms[0], at: slot.at, minutes };
      const parties = {
        requestId: request.id,
        memberId: request.userId,
        partnerId: partner.id,
        matchmakerId,
      };
      let meeting = propose({ id: randomUUID(), ...parties, ...place, note, createdAt }, createdAt);
      meeting.sides.forEach((side, index) => (side.nickname = pair[index].nickname));
      events.push(
        historyEntry(null, meeting, { type: 'propose', staffId: matchmakerId }, createdAt),
      );
      for (const next of PLOTS[plot]) {
        const [when, action] = next(meeting);
        const after = advance(meeting, action, when);
        if (after.refused) throw new Error(`The sample plot ${plot} was refused: ${after.refused}`);
        events.push(historyEntry(meeting, after, action, when));
        meeting = after;
      }
      meetings.push(meeting);
      if (isLive(meeting)) request.state = 'arranging';
      else request.waitingSince = new Date(Math.max(request.waitingSince, meeting.endedAt));
      return meeting;
    },

    async store(ctx) {
      const inBatches = async (rows, insert) => {
        for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT)
          await insert(rows.slice(start, start + ROWS_A_STATEMENT));
      };
      await inBatches(requests, (rows) => ctx.db.insert(matchRequests).values(rows));
      await inBatches(meetings, (rows) => insertIntroductions(ctx, rows));
      await inBatches(events, (rows) => insertEvents(ctx, rows));
      await noteWaits(
        ctx,
        meetings.map(({ requestId }) => requestId),
      );
    },
  };
}
