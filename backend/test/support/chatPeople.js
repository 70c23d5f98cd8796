import { SECOND } from '#rules/time.js';
import { chatting, sideOf } from './chat.js';
import { world } from './sharedWorld.js';

export const strangers = () => chatting(world, { friends: false });
export const names = (items) => items.map(({ member }) => member?.nickname ?? null);
export const leave = (member) => member.ok.delete('/me', { password: member.password });

export async function writeTo(recipient, fields) {
  const sender = await world.member(fields);
  const { id } = await sender.ok.post('/conversations', { memberId: recipient.id });
  world.clock.advance(SECOND);
  await (await sideOf(sender, id)).say('你好');
  return { ...sender, url: `/conversations/${id}` };
}
