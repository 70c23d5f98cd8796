import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

/** Sends a message as `account` would from a device of their own. `content` has text or photoUrl. */
export async function sendMessage(standIn, account, conversationId, content) {
  const { accessToken } = await standIn.newSession(account);
  const socket = new WebSocket(`${standIn.address.replace('http', 'ws')}/ws`);
  await once(socket, 'open');
  for (const frame of [
    { type: 'auth', accessToken },
    { type: 'message.send', conversationId, clientId: randomUUID(), ...content },
  ]) {
    socket.send(JSON.stringify(frame));
    await once(socket, 'message');
  }
  socket.close();
}
