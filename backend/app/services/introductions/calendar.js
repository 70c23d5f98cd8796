// A phone's calendar cannot send our token, so the address is signed. The file names neither member.
import { createEvent } from 'ics';
import { notFound } from '../../errors.js';
import { isSameSignature, keyedHash } from '../../keys.js';
import { findCentre } from '../../models/centres.js';
import { findIntroduction } from '../../models/introductions/introductions.js';

const CITY_NAMES = {
  taipei: '台北',
  hsinchu: '新竹',
  taichung: '台中',
  tainan: '台南',
  kaohsiung: '高雄',
};

const WORDS = {
  'zh-TW': {
    title: '排約見面',
    place: (id, room) => `${CITY_NAMES[id]}中心 包廂 ${room}`,
    advice: '請提早 10 分鐘到櫃檯報到。',
  },
  en: {
    title: 'Introduction',
    place: (id, room) => `${id[0].toUpperCase()}${id.slice(1)} centre, room ${room}`,
    advice: 'Please check in at the desk 10 minutes early.',
  },
};
export const CALENDAR_LANGUAGES = Object.keys(WORDS);

const sign = (ctx, id) => keyedHash(ctx.keys.calendar, id);

export const calendarUrl = (ctx, id) =>
  `/introductions/${id}/meeting.ics?signature=${sign(ctx, id)}`;

export async function calendarFile(ctx, id, { signature, language }) {
  const meeting = isSameSignature(signature, sign(ctx, id)) && (await findIntroduction(ctx, id));
  if (meeting?.state !== 'accepted') throw notFound();
  const { address, phone } = await findCentre(ctx, meeting.centreId);
  const { title, place, advice } = WORDS[language];
  const location = [place(meeting.centreId, meeting.room), address].filter(Boolean).join(', ');
  const { error, value } = createEvent({
    productId: 'verified-singles',
    uid: `${id}@verified-singles`,
    sequence: meeting.version,
    classification: 'PRIVATE',
    status: 'CONFIRMED',
    title,
    start: meeting.at.getTime(),
    duration: { minutes: meeting.minutes },
    // The library escapes a line feed, but would let a lone carriage return end the line.
    location: location.replace(/\r\n?/g, '\n'),
    description: [advice, phone].filter(Boolean).join('\n'),
    alarms: [{ action: 'display', description: title, trigger: { hours: 2, before: true } }],
  });
  if (error) throw error;
  return value;
}
