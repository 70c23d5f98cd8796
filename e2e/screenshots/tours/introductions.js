import { DAY, earlier, HOUR, shiftDate, taiwanDate } from '#rules/time.js';
import { listCentres } from '../../../backend/app/models/centres.js';
import { openDiary } from '../../../backend/sample/diary.js';
import { screens, shot } from '../shots.js';

const NOTE = '你們都喜歡往戶外跑，對家庭的想法也很接近。第一次見面不用緊張，就從旅行聊起吧。';
const AHEAD = {
  invited: 'proposed',
  waiting: 'halfAccepted',
  rearranging: 'anotherTime',
  meet: 'accepted',
  ended: 'declined',
};
const BEHIND = { due: 'held', answered: 'oneSided', mutual: 'mutual' };

/** A member with an introduction at every step, `daysAway` from the sample's and other tours' rooms. */
const atEveryStep =
  (daysAway) =>
  async ({ standIn, sample, longest, widest }) => {
    const { ctx } = standIn;
    const now = ctx.clock.now();
    const me = await standIn.member({ verified: true });
    const diary = openDiary(await listCentres(ctx));
    const request = diary.addRequest(me, {
      centreId: 'tainan',
      owner: await sample('staff'),
      createdAt: earlier(now, 120 * DAY),
    });

    const ids = {};
    for (const [name, plot] of Object.entries({ ...AHEAD, ...BEHIND })) {
      const isAhead = name in AHEAD;
      const partner = await standIn.member({
        nickname: { invited: longest, due: widest }[name]?.nickname ?? '阿豪',
        gender: 'male',
        heightCm: 176,
        verified: true,
      });
      ids[name] = diary.addMeeting(request, partner, {
        plot,
        date: shiftDate(taiwanDate(now), isAhead ? daysAway : -daysAway),
        proposedAt: isAhead ? earlier(now, 3 * HOUR) : undefined,
        note: NOTE,
      }).id;
    }
    await diary.store(ctx);
    return { account: me, ids };
  };

const EVERY_STEP = Object.keys({ ...AHEAD, ...BEHIND }).map((name) =>
  shot(`introductions/:${name}`),
);
const pressing = (path, name) => shot(path, name, ({ press }) => press(`introductions.${name}`));

export default {
  introductions: {
    arrange: atEveryStep(60),
    shots: [
      ...screens('introductions introductions/:due/feedback'),
      ...EVERY_STEP,
      pressing('introductions/:invited', 'anotherTime'),
      pressing('introductions/:invited', 'decline'),
      pressing('introductions/:meet', 'askToMove'),
      pressing('introductions/:meet', 'cancel'),
      pressing('introductions', 'request.withdraw'),
      shot('introductions/:due/feedback', 'unfinished', async ({ press }) => {
        await press('introductions.feedback.safety', 'checkbox');
        await press('introductions.feedback.send');
      }),
    ],
  },
  'introductions-large': {
    arrange: atEveryStep(61),
    largeText: true,
    shots: [
      ...screens(`
        introductions introductions/:invited introductions/:meet introductions/:answered
        introductions/:due/feedback`),
      pressing('introductions/:invited', 'anotherTime'),
    ],
  },
};
