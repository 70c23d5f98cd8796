import { sql } from 'drizzle-orm';
import { screens, shot } from '../shots.js';
import { arrangeDesk, arrangeLongNames } from './consoleData.js';

const SATURDAY = 'console/day-board?date=2027-03-06';
const QUEUE_FILE = 'console/matchmaking/:request';
const VISITOR = 'console/bookings/:visitor';

/** The screen at `path` after pressing each of `presses`: a button's words, or [words, role]. */
const after = (path, name, ...presses) =>
  shot(path, name, async ({ press, settle }) => {
    for (const words of presses) {
      await press(...[words].flat());
      await settle();
    }
  });

const fileMenu = (name, item) => after(QUEUE_FILE, name, 'matchmaking.file.actions', item);
const FILE_TAB = ['matchmaking.pane.profile', 'tab'];
const FIRST_TIME = [/\d\d:\d\d$/, 'radio'];

const MATCHMAKING = [
  ...screens(`
    console/matchmaking ${QUEUE_FILE} console/match-files/:me console/introductions/:due
    console/introductions/:mutual console/day-board ${SATURDAY} console/outcomes notifications`),
  shot('console/matchmaking/:movingRequest?meeting=:moving'),
  after(QUEUE_FILE, 'propose', 'matchmaking.shortlist.propose', FIRST_TIME),
  after(QUEUE_FILE, 'filters', 'matchmaking.shortlist.filters'),
  after(QUEUE_FILE, 'criteria', FILE_TAB, 'matchmaking.criteria.record'),
  after(QUEUE_FILE, 'menu', 'matchmaking.file.actions'),
  fileMenu('note', 'matchmaking.notes.add'),
  fileMenu('request', 'matchmaking.request.edit'),
  fileMenu('hand-over', 'matchmaking.request.handOver'),
  fileMenu('close', 'matchmaking.request.close'),
  after(
    'console/introductions/:moving',
    'move',
    'matchmaking.meeting.move',
    'matchmaking.slots.pickDate',
  ),
  after('console/introductions/:moving', 'room', 'matchmaking.meeting.changeRoom'),
  after('console/introductions/:moving', 'cancel', 'matchmaking.meeting.cancel'),
  after('console/introductions/:due', 'held', 'matchmaking.meeting.hold'),
  after('console/introductions/:due', 'no-show', 'matchmaking.meeting.noShow'),
  after(SATURDAY, 'list', 'dayBoard.glance'),
  after(SATURDAY, 'dates', 'matchmaking.date'),
];

const FRONT_DESK = [
  ...screens(`
    console console/members console/members/:me console/bookings ${VISITOR} console/reports
    console/reports/:report console/centres console/centres/taipei console/audit`),
  after('console', 'account', 'role.staff'),
  after('console', 'password', 'role.staff', 'settings.changePassword'),
  after('console/bookings', 'to-confirm', ['visits.view.unconfirmed', 'tab']),
  ...['verify', 'reject', 'walk-in', 'correct', 'suspend'].map((action) =>
    after(VISITOR, action, `records.${action}.title`),
  ),
  after(VISITOR, 'confirm', 'visits.confirm.title'),
  after(VISITOR, 'reset', 'records.reset.title', 'records.reset.send'),
  after('console/members/:suspended', 'reinstate', 'records.reinstate.title'),
  after('console/members/:me', 'revoke', 'records.revoke.title'),
  after('console/members/:me', 'remove-photo', 'common.remove'),
  after('console/reports/:report', 'dismiss', 'records.dismiss.title'),
  after('console/centres/taipei', 'closed-date', 'centreForm.addDate'),
];

const EDITOR = [
  ...screens(`
    console console/events console/events/:event console/edit-events/:event console/perks/:perk
    console/edit-perks console/news/:news console/edit-news`),
  after('console/events/:event', 'cancel', 'publishing.cancel'),
  after('console/edit-events', 'refused', 'common.save'),
];

const LISTS = 'console/matchmaking console/bookings console/tickets console/events';
const BUSIEST = `console/matchmaking ${QUEUE_FILE} console/introductions/:due ${SATURDAY} console/outcomes`;

const asStaff = (shots, more) => ({
  as: 'staff',
  wide: true,
  arrange: arrangeDesk,
  shots,
  ...more,
});

export default {
  matchmaker: asStaff(MATCHMAKING),
  'front-desk': asStaff(FRONT_DESK),
  editor: { as: 'editor', wide: true, shots: EDITOR },
  agent: {
    as: 'agent',
    wide: true,
    shots: screens('console console/tickets console/tickets/:ticket console/perk-questions'),
  },
  vendor: {
    as: 'vendor',
    wide: true,
    arrange: async ({ firstId }) => ({
      ids: {
        question: await firstId(sql`select perk_questions.id from perk_questions
          join perks on perks.id = perk_id join users using (vendor_name) order by reply desc`),
      },
    }),
    shots: screens('console console/perk-questions/:question'),
  },
  'console-longest': asStaff(
    screens(`
      console/matchmaking/:request console/matchmaking/:arranging console/match-files/:member
      console/day-board?date=2027-03-09 console/members/:member console/tickets/:ticket
      console/reports/:report`),
    { arrange: arrangeLongNames },
  ),
  'console-empty': asStaff(screens(`${LISTS} console/reports console/audit`), { trouble: 'empty' }),
  'console-error': asStaff(screens(`${LISTS} ${QUEUE_FILE} ${SATURDAY}`), { trouble: 'error' }),
  'console-offline': asStaff(screens(`console/matchmaking ${SATURDAY} ${VISITOR}`), {
    trouble: 'offline',
  }),
  'console-large': asStaff(
    [
      ...screens(`console ${BUSIEST} console/match-files/:me console/bookings ${VISITOR}
        console/reports/:report console/events console/centres/taipei`),
      after(QUEUE_FILE, 'propose', 'matchmaking.shortlist.propose'),
    ],
    { largeText: true },
  ),
};
