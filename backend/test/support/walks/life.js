// Mei has used every feature. Each text is a tag, such as «mei.ticket», that says who wrote it and where.
import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { taiwanInstant } from '#rules/time.js';
import { setStatus } from '../../../app/services/standing.js';
import { befriend, sideOf } from '../chat.js';
import { saturday } from '../introductions.js';
import { saveTables } from './snapshot.js';

export const HERE = { lat: 25.033964, lng: 121.564468, radiusKm: 5 };
export const nextSaturday = (time) => taiwanInstant('2027-03-13', time);

export const EVENT = {
  title: '«editor.event»',
  description: '«editor.description»',
  theme: '«editor.theme»',
  indoor: true,
  venue: '«editor.venue»',
  startAt: '2027-03-20T14:00:00+08:00',
  endAt: '2027-03-20T17:00:00+08:00',
  feeTwd: 500,
  capacityMale: 5,
  capacityFemale: 5,
  state: 'open',
};
export const PERK = {
  vendorName: '山嵐咖啡',
  title: '«editor.perk»',
  body: '«editor.offer»',
  validUntil: '2027-12-31',
};
export const NEWS = { title: '«editor.news»', body: '«editor.article»' };

const uploadOf = async (actor) => (await actor.upload()).body;

async function addCast(world) {
  const member = (name, fields) =>
    world.member({
      nickname: `«${name}.name»`,
      bio: `«${name}.bio»`,
      settings: { showNearby: true },
      ...fields,
    });
  const man = (name) => member(name, { gender: 'male', verified: true, birthDate: '1993-02-17' });
  const cast = {
    mei: await member('mei', { birthDate: '1996-11-23' }),
    hao: await man('hao'), // her friend, whom she has met
    jun: await man('jun'), // invited to meet her
    kai: await man('kai'), // will meet her
    ren: await man('ren'), // sent her a chat request, and she asked her matchmaker about him
    tao: await man('tao'), // she passed him
    wei: await man('wei'), // on her blacklist
    outsider: await member('outsider', { verified: true }),
    booked: await member('booked'),
    unverified: await member('unverified'),
    suspended: await member('suspended'),
    unfinished: await world.account(),
    staff: await world.employee('staff'),
    agent: await world.employee('agent'),
    vendor: await world.employee('agent', { vendorName: PERK.vendorName }),
    otherVendor: await world.employee('agent', { vendorName: '海風書店' }),
    editor: await world.employee('editor'),
  };
  await setStatus(world.ctx, cast.suspended.id, 'suspended');
  return cast;
}

async function getVerified({ mei, staff }) {
  const { id } = await mei.ok.post('/bookings', { centreId: 'taipei', slotStart: saturday() });
  await staff.ok.post(`/staff/bookings/${id}/confirm`, { staffNote: '«staff.visitNote»' });
  await staff.ok.post(`/staff/members/${mei.id}/verify`, { document: 'idCard' });
}

async function beIntroduced(world, { mei, hao, jun, kai, ren, staff }) {
  const request = await mei.ok.post('/match-requests', {
    centreId: 'taipei',
    notes: '«mei.wishes»',
  });
  await staff.ok.post(`/staff/members/${mei.id}/match-notes`, { text: '«staff.matchNote»' });
  async function propose(partner, at, accepting) {
    const { id } = await staff.ok.post('/staff/introductions', {
      ...{ requestId: request.id, partnerId: partner.id, centreId: 'taipei', at, room: 'A' },
      note: '«staff.whyThisPair»',
    });
    for (const member of accepting) {
      const reason = member === mei ? '«mei.answer»' : '«partner.answer»';
      await member.ok.post(`/introductions/${id}/answer`, { answer: 'accept', version: 1, reason });
    }
    return { id };
  }

  const met = await propose(hao, saturday(), [mei, hao]);
  world.clock.set(saturday('15:10'));
  await staff.ok.post(`/staff/introductions/${met.id}/held`);
  await hao.ok.post(`/introductions/${met.id}/feedback`, {
    tookPlace: true,
    meetAgain: true,
    comments: '«partner.feedback»',
  });
  const invited = await propose(jun, nextSaturday('14:00'), [jun]);
  const confirmed = await propose(kai, nextSaturday('17:00'), [mei, kai]);
  await mei.ok.put(`/match-requests/asked/${ren.id}`);
  await ren.ok.put(`/match-requests/asked/${mei.id}`);
  const { calendarUrl } = await mei.ok.get(`/introductions/${confirmed.id}`);
  return { request, met, invited, confirmed: { ...confirmed, calendarUrl } };
}

async function browse({ mei, hao, ren, tao, wei }) {
  for (const member of [hao, mei]) await member.ok.post('/nearby', HERE);
  for (const [one, other] of [
    [mei, hao],
    [hao, mei],
  ]) {
    await one.ok.get(`/members/${other.id}`);
    await one.ok.put(`/favourites/${other.id}`);
    await one.ok.get('/suggestions');
  }
  await befriend(mei, hao);
  await mei.ok.put(`/passes/${tao.id}`);
  await ren.ok.put(`/passes/${mei.id}`);
  await mei.ok.put(`/blocks/${wei.id}`);
}

async function talk({ mei, hao, ren }) {
  const chat = await hao.ok.post('/conversations', { memberId: mei.id });
  const [hers, his] = [await sideOf(mei, chat.id), await sideOf(hao, chat.id)];
  await hers.say('«mei.message»');
  await his.say({ text: '«hao.message»', replyToSeq: 1 });
  const chatPhoto = await uploadOf(mei);
  await hers.say({ photoUrl: chatPhoto.url });
  await his.say({ photoUrl: (await uploadOf(hao)).url });
  await mei.ok.put(`/conversations/${chat.id}/messages/2/reaction`, { emoji: '👍' });

  const chatRequest = await ren.ok.post('/conversations', { memberId: mei.id });
  await (await sideOf(ren, chatRequest.id)).say('«ren.message»');
  return { chat, chatRequest, chatPhoto };
}

async function useTheRest({ mei, hao, booked, staff, agent, vendor, editor }) {
  const event = await editor.ok.post('/staff/events', EVENT);
  const perk = await editor.ok.post('/staff/perks', PERK);
  const pictureUrl = (await uploadOf(editor)).url;
  const ticket = await mei.ok.post('/tickets', {
    subject: '«mei.subject»',
    body: '«mei.ticket»',
    screenshotUrl: (await uploadOf(mei)).url,
  });
  await agent.ok.post(`/staff/tickets/${ticket.id}/messages`, { text: '«agent.reply»' });
  await mei.ok.post(`/tickets/${ticket.id}/messages`, { text: '«mei.followUp»' });
  const ask = (text) => mei.ok.post(`/perks/${perk.id}/questions`, { text });
  const answered = await ask('«mei.question»');
  await vendor.ok.post(`/staff/perk-questions/${answered.id}/reply`, { text: '«vendor.reply»' });
  const report = (by, target, details) =>
    by.ok.post(`/members/${target.id}/reports`, { reason: 'other', details });
  await report(mei, booked, '«mei.report»');

  return {
    ...{ event, perk, ticket },
    news: await editor.ok.post('/staff/news', { ...NEWS, pictureUrl }),
    registration: await mei.ok.post(`/events/${event.id}/registrations`),
    question: await ask('«mei.question»'),
    report: await report(hao, mei, '«hao.report»'),
    booking: await booked.ok.post('/bookings', {
      centreId: 'taipei',
      slotStart: nextSaturday('14:00'),
    }),
    resetCode: await staff.ok.post(`/staff/members/${mei.id}/reset-code`),
    upload: await uploadOf(mei),
    notification: (await mei.ok.get('/notifications')).items[0],
  };
}

/** Gives a function that returns the tables, the clock and everyone's sign-in to this moment. */
async function checkpoint(world, cast) {
  const [restoreTables, now] = [await saveTables(world.ctx), world.clock.now()];
  const tokens = Object.values(cast).map((actor) => [actor, actor.accessToken]);
  return async () => {
    world.clock.set(now);
    await restoreTables();
    for (const [actor, accessToken] of tokens) Object.assign(actor, { accessToken });
  };
}

async function live(world) {
  const cast = await addCast(world);
  await getVerified(cast);
  const introductions = await beIntroduced(world, cast);
  await browse(cast);
  const things = { ...introductions, ...(await talk(cast)), ...(await useTheRest(cast)) };
  await world.runDueJobs();
  // The clock has moved, and this renews each sign-in.
  for (const actor of Object.values(cast)) assert.equal((await actor.get('/me')).status, 200);

  const folder = (name) => path.join(world.ctx.config.dataDir, name);
  await cp(folder('photos'), folder('savedPhotos'), { recursive: true });
  return {
    ...cast,
    ...things,
    guest: world.guest,
    checkpoint: () => checkpoint(world, cast),
    rewind: await checkpoint(world, cast),
    restorePhotos: () => cp(folder('savedPhotos'), folder('photos'), { recursive: true }),
  };
}

const lives = new WeakMap();

/** Lived once for each server, and afterwards put back as it was. */
export async function lifeIn(world) {
  if (!lives.has(world)) lives.set(world, live(world));
  const life = await lives.get(world);
  await Promise.all([life.rewind(), life.restorePhotos()]);
  return life;
}
