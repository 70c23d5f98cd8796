// One call that succeeds for each route outside the console. See calls.js.
import { randomUUID } from 'node:crypto';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { PASSWORD, PROFILE } from '../people.js';
import { HERE, nextSaturday } from './life.js';

const queryOf = (url) => Object.fromEntries(new URLSearchParams(url.split('?')[1]));
const REPORT = { reason: 'scam', details: '«mei.report»' };
export const MATCH_REQUEST = { centreId: 'taipei', notes: '«mei.wishes»', availability: [] };

const signedOut = ({ mei, upload, confirmed, resetCode }) => ({
  'GET /health': {},
  'GET /operator': {},
  'POST /auth/register': {
    body: { login: 'new@example.com', password: PASSWORD, acceptTerms: true },
  },
  'POST /auth/login': { body: { login: mei.login, password: PASSWORD } },
  'POST /auth/refresh': { body: { refreshToken: mei.refreshToken } },
  'POST /auth/reset': { body: { login: mei.login, code: resetCode.code, password: PASSWORD } },
  'GET /photos/:id/:size.jpg': { id: upload.id, size: 'full', query: queryOf(upload.url) },
  'GET /introductions/:id/meeting.ics': { id: confirmed.id, query: queryOf(confirmed.calendarUrl) },
});

const account = ({ mei, upload, notification }) => ({
  'POST /auth/logout': {},
  'GET /me': {},
  'PUT /me/profile': { body: { ...PROFILE, birthDate: mei.birthDate, photos: [upload.url] } },
  'PUT /me/criteria': { body: OPEN_CRITERIA },
  'PATCH /me/settings': { body: { showInRanking: false } },
  'PUT /me/password': { body: { password: PASSWORD, newPassword: 'battery staple' } },
  'DELETE /me/other-sessions': {},
  'GET /me/export': {},
  'DELETE /me': { body: { password: PASSWORD } },
  'POST /photos': { withPhoto: true },
  'GET /me/photos/:id': { id: upload.id },
  'GET /notifications': {},
  'GET /notifications/unread': {},
  'POST /notifications/read': { body: { ids: [notification.id] } },
});

const browsing = ({ hao, ren, tao, wei }) => ({
  'GET /members': { query: { gender: 'male' } },
  'GET /members/new': {},
  'GET /members/ranking': { query: { gender: 'male' } },
  'GET /members/:id': { id: hao.id },
  'POST /nearby': { body: HERE },
  'GET /me/visitors': {},
  'GET /me/followers': {},
  'GET /me/following': {},
  'GET /me/favourites': {},
  'GET /me/blocks': {},
  'PUT /follows/:id': { id: ren.id },
  'DELETE /follows/:id': { id: hao.id },
  'PUT /favourites/:id': { id: ren.id },
  'DELETE /favourites/:id': { id: hao.id },
  'PUT /blocks/:id': { id: hao.id },
  'DELETE /blocks/:id': { id: wei.id },
  'POST /members/:id/reports': { id: hao.id, body: REPORT },
  'GET /suggestions': {},
  'GET /suggestions/progress': {},
  'POST /suggestions/seen': { body: { memberIds: [ren.id] } },
  'GET /suggestions/counts': { query: { ageMin: 18, ageMax: 40, heightMin: 150, heightMax: 190 } },
  'GET /passes': {},
  'PUT /passes/:id': { id: ren.id },
  'DELETE /passes/:id': { id: tao.id },
});

const chatting = ({ hao, chat: { id }, chatRequest }) => ({
  'GET /conversations': {},
  'POST /conversations': { body: { memberId: hao.id } },
  'GET /members/:id/conversation': { id: hao.id },
  'PATCH /conversations/:id': { id, body: { muted: true } },
  'POST /conversations/:id/accept': { id: chatRequest.id },
  'POST /conversations/:id/dismiss': { id: chatRequest.id },
  'GET /conversations/:id/messages': { id },
  'DELETE /conversations/:id/messages/:seq': { id, seq: 1 },
  'PUT /conversations/:id/messages/:seq/reaction': { id, seq: 2, body: { emoji: '😂' } },
  'DELETE /conversations/:id/messages/:seq/reaction': { id, seq: 2 },
  'POST /conversations/:id/reports': { id, body: { ...REPORT, seqs: [2, 4] } },
  'POST /chat/catch-up': { body: { conversations: [{ id, revision: 1 }] } },
  'GET /chat/search': { query: { q: 'message', conversationId: id } },
  'GET /chat/unread': {},
  'GET /chat/contacts': {},
  'POST /chat/contacts/:id/reports': { id: hao.id, body: REPORT },
  'GET /friends': {},
});

const matchmaking = ({ ren, tao, request, met, invited, confirmed }) => ({
  'GET /match-requests': {},
  'PUT /match-requests/:id': { id: request.id, body: MATCH_REQUEST },
  'DELETE /match-requests/:id': { id: request.id },
  'PUT /match-requests/asked/:id': { id: tao.id },
  'DELETE /match-requests/asked/:id': { id: ren.id },
  'GET /introductions': {},
  'GET /introductions/:id': { id: met.id },
  'POST /introductions/:id/answer': { id: invited.id, body: { answer: 'accept', version: 1 } },
  'POST /introductions/:id/ask-to-move': { id: confirmed.id, body: { version: 1 } },
  'POST /introductions/:id/cancel': { id: confirmed.id, body: {} },
  'POST /introductions/:id/feedback': {
    id: met.id,
    body: { tookPlace: true, meetAgain: true, comments: '«mei.feedback»' },
  },
});

const community = ({ event, registration, perk, news, ticket, upload }) => ({
  'GET /centres': {},
  'GET /centres/:id/slots': { id: 'taipei', query: { date: '2027-03-13' } },
  'GET /bookings': {},
  'GET /events': {},
  'GET /events/:id': { id: event.id },
  'POST /events/:id/registrations': { id: event.id },
  'GET /registrations': {},
  'DELETE /registrations/:id': { id: registration.id },
  'GET /perks': {},
  'GET /perks/:id': { id: perk.id },
  'POST /perks/:id/questions': { id: perk.id, body: { text: '«mei.question»' } },
  'GET /news': {},
  'GET /news/carousel': {},
  'GET /news/:id': { id: news.id },
  'GET /tickets': {},
  'POST /tickets': {
    body: { subject: '«mei.subject»', body: '«mei.ticket»', screenshotUrl: upload.url },
  },
  'GET /tickets/:id': { id: ticket.id },
  'POST /tickets/:id/messages': { id: ticket.id, body: { text: '«mei.followUp»' } },
});

export const memberCalls = (life) => ({
  guest: signedOut(life),
  mei: Object.assign(
    ...[account, browsing, chatting, matchmaking, community].map((calls) => calls(life)),
  ),
  outsider: { 'POST /match-requests': { body: MATCH_REQUEST } },
  booked: { 'DELETE /bookings/:id': { id: life.booking.id } },
  unverified: {
    'POST /bookings': { body: { centreId: 'taipei', slotStart: nextSaturday('15:00') } },
  },
});

/** One frame of each type that Mei may send. */
export const framesOf = ({ chat: { id: conversationId } }) => [
  { type: 'message.send', conversationId, clientId: randomUUID(), text: '«mei.message»' },
  { type: 'message.read', conversationId, seq: 4 },
  { type: 'typing', conversationId },
  { type: 'ping' },
];
