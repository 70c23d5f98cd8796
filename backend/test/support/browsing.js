import { MINUTE } from '#rules/time.js';
import { world } from './sharedWorld.js';

export const HERE = { lat: 25.0412, lng: 121.5437 };
export const northBy = (km) => ({ ...HERE, lat: HERE.lat + km / 111.2 });
export const names = ({ items }) => items.map((item) => (item.member ?? item).nickname);
export const listed = async (member, url) => names(await member.ok.get(url));
export const nearby = (member, { query = '', ...body } = {}) =>
  member.ok.post(`/nearby${query}`, { ...HERE, radiusKm: 5, ...body });
export const rowsOf = (table) => world.ctx.db.select().from(table);

/** Each joins a minute after the last. */
export async function join(people) {
  const members = [];
  for (const [nickname, fields] of Object.entries(people)) {
    world.clock.advance(MINUTE);
    members.push(await world.member({ nickname, ...fields }));
  }
  return members;
}

export async function placed(nickname, position, fields) {
  const member = await world.member({ nickname, settings: { showNearby: true }, ...fields });
  await nearby(member, position);
  return member;
}

export async function everyPage(fetchPage) {
  const all = [];
  let cursor = '';
  do {
    const page = await fetchPage(`limit=2${cursor && `&cursor=${cursor}`}`);
    all.push(...names(page));
    cursor = page.nextCursor;
  } while (cursor);
  return all;
}
