import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** Sends on an open socket and gives the ack. `content` is text, or the frame's other fields. */
export function send(socket, conversationId, content) {
  const fields = typeof content === 'string' ? { text: content } : content;
  const frame = { type: 'message.send', conversationId, clientId: randomUUID(), ...fields };
  socket.send(frame);
  return socket.next('message.ack', ({ clientId }) => clientId === frame.clientId);
}

/** A member's side of a conversation, on a socket of its own. */
export async function sideOf(member, id) {
  const socket = await member.connect();
  const side = {
    ...member,
    socket,
    attempt: (content) => send(socket, id, content),
    async say(content) {
      const ack = await side.attempt(content);
      assert.equal(ack.state, 'sent', JSON.stringify(ack));
      return ack.message;
    },
    async read(seq) {
      socket.send({ type: 'message.read', conversationId: id, seq });
      await socket.next('message.read', (frame) => frame.readerId === member.id);
    },
    history: async (query = '') =>
      (await member.ok.get(`/conversations/${id}/messages${query}`)).items,
    box: async (box = 'chats') => (await member.ok.get(`/conversations?box=${box}`)).items,
    badge: async () => (await member.ok.get('/chat/unread')).total,
    catchUp: async (revision) =>
      (await member.ok.post('/chat/catch-up', { conversations: [{ id, revision }] })).items[0],
    /** The frames that have come since it was last called. */
    async heard() {
      await socket.settle();
      return socket.frames.splice(0);
    },
  };
  return side;
}

export async function befriend(one, other) {
  await one.ok.put(`/follows/${other.id}`);
  await other.ok.put(`/follows/${one.id}`);
}

/** Hao has opened a conversation with Mei, and both are connected. */
export async function chatting(world, { friends = true } = {}) {
  const mei = await world.member({ nickname: '小美' });
  const hao = await world.member({ nickname: '阿豪', gender: 'male' });
  if (friends) await befriend(mei, hao);
  const { id } = await hao.ok.post('/conversations', { memberId: mei.id });
  return {
    id,
    url: `/conversations/${id}`,
    mei: await sideOf(mei, id),
    hao: await sideOf(hao, id),
  };
}

export const texts = (messages) => messages.map((message) => message.text);
export const seqs = (messages) => messages.map((message) => message.seq);
export const types = (frames) => frames.map((frame) => frame.type);
