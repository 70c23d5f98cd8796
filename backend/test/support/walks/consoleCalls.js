// One call that succeeds for each of the console's routes. See calls.js.
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { photoIdIn } from '../../../app/services/photoAddresses.js';
import { EVENT, NEWS, nextSaturday, PERK } from './life.js';
import { MATCH_REQUEST } from './memberCalls.js';

const because = { reason: '«staff.reason»' };

export const CENTRE = {
  phone: '02-0000-0000',
  address: '«staff.address»',
  hours: [{ weekday: 6, open: '13:30', close: '21:30' }],
  closedDates: ['2027-04-05'],
  rooms: ['A', 'B'],
  slotCapacity: 2,
};

const desk = ({ mei, booked, unverified, suspended, booking, report }) => ({
  'PUT /staff/centres/:id': { id: 'taipei', body: CENTRE },
  'GET /staff/bookings': { query: { view: 'unconfirmed' } },
  'POST /staff/bookings/:id/confirm': { id: booking.id, body: {} },
  'POST /staff/bookings/:id/cancel': { id: booking.id, body: {} },
  'POST /staff/bookings/:id/no-show': { id: booking.id, body: {}, at: nextSaturday('14:30') },
  'GET /staff/members': { query: { q: 'mei' } },
  'GET /staff/members/:id': { id: mei.id },
  'POST /staff/members/:id/walk-in': { id: unverified.id, body: { centreId: 'taipei' } },
  'POST /staff/members/:id/verify': { id: booked.id, body: { document: 'idCard' } },
  'POST /staff/members/:id/reject': { id: booked.id, body: because },
  'POST /staff/members/:id/revoke': { id: mei.id, body: because },
  'POST /staff/members/:id/correct': {
    id: mei.id,
    body: { ...because, nickname: '小美', gender: 'female', birthDate: '1996-11-24' },
  },
  'POST /staff/members/:id/suspend': { id: mei.id, body: because },
  'POST /staff/members/:id/reinstate': { id: suspended.id, body: because },
  'POST /staff/members/:id/remove-photo': {
    id: mei.id,
    body: { ...because, photoId: photoIdIn(mei.photos[0]) },
  },
  'POST /staff/members/:id/reset-code': { id: mei.id },
  'GET /staff/audit': {},
  'GET /staff/reports': {},
  'GET /staff/reports/:id': { id: report.id },
  'POST /staff/reports/:id/decision': { id: report.id, body: { ...because, action: 'dismiss' } },
});

const requests = ({ mei, tao, outsider, staff, request: { id } }) => ({
  'GET /staff/match-queue': {},
  'GET /staff/matchmakers': {},
  'POST /staff/match-requests': { body: { ...MATCH_REQUEST, memberId: outsider.id } },
  'GET /staff/match-requests/:id': { id },
  'PUT /staff/match-requests/:id': { id, body: MATCH_REQUEST },
  'POST /staff/match-requests/:id/claim': { id },
  'POST /staff/match-requests/:id/hand-over': { id, body: { ownerId: staff.id } },
  'POST /staff/match-requests/:id/close': { id, body: { reason: 'matched' } },
  'GET /staff/match-requests/:id/shortlist': { id },
  'PUT /staff/match-requests/:id/saved/:memberId': { id, memberId: tao.id },
  'DELETE /staff/match-requests/:id/saved/:memberId': { id, memberId: tao.id },
  'GET /staff/match-requests/:id/slots': { id, query: { partnerId: tao.id } },
  'GET /staff/members/:id/match-file': { id: mei.id },
  'POST /staff/members/:id/match-notes': { id: mei.id, body: { text: '«staff.matchNote»' } },
  'PUT /staff/members/:id/criteria': { id: mei.id, body: { ...OPEN_CRITERIA, ageMin: 25 } },
});

function meetings({ mei, kai, ren, request, confirmed: { id } }) {
  const place = { centreId: 'taipei', at: nextSaturday('19:30'), room: 'B' };
  const underWay = { id, at: nextSaturday('17:10') };
  return {
    'POST /staff/introductions': { body: { ...place, requestId: request.id, partnerId: ren.id } },
    'GET /staff/introductions/:id': { id },
    'GET /staff/introductions/:id/slots': { id },
    'POST /staff/introductions/:id/move': { id, body: place },
    'POST /staff/introductions/:id/keep-time': { id },
    'POST /staff/introductions/:id/arrived': { ...underWay, body: { memberId: mei.id } },
    'POST /staff/introductions/:id/held': underWay,
    'POST /staff/introductions/:id/no-show': { ...underWay, body: { memberIds: [kai.id] } },
    'POST /staff/introductions/:id/cancel': { id, body: because },
    'GET /staff/day-board': { query: { centreId: 'taipei', date: '2027-03-13' } },
    'GET /staff/introduction-outcomes': {},
  };
}

const publishing = (url, { id }, body) => ({
  [`GET ${url}`]: {},
  [`GET ${url}/:id`]: { id },
  [`POST ${url}`]: { body },
  [`PUT ${url}/:id`]: { id, body },
});

export function consoleCalls(life) {
  const { event, perk, news, registration, ticket, question } = life;
  return {
    staff: { ...desk(life), ...requests(life), ...meetings(life) },
    editor: {
      ...publishing('/staff/events', event, EVENT),
      ...publishing('/staff/perks', perk, PERK),
      ...publishing('/staff/news', news, NEWS),
      'GET /staff/events/:id/registrations': { id: event.id },
      'PUT /staff/registrations/:id/attendance': {
        id: registration.id,
        body: { attended: true },
        at: EVENT.startAt,
      },
    },
    agent: {
      'GET /staff/tickets': {},
      'GET /staff/tickets/:id': { id: ticket.id },
      'POST /staff/tickets/:id/messages': { id: ticket.id, body: { text: '«agent.reply»' } },
      'POST /staff/tickets/:id/close': { id: ticket.id },
    },
    vendor: {
      'GET /staff/perk-questions': {},
      'GET /staff/perk-questions/:id': { id: question.id },
      'POST /staff/perk-questions/:id/reply': { id: question.id, body: { text: '«vendor.reply»' } },
    },
  };
}
