import { once } from 'node:events';
import WebSocket from 'ws';

/** A real socket to /ws. With an `accessToken` it is signed in by the time you get it. */
export async function openSocket(address, accessToken) {
  const socket = new WebSocket(`${address.replace(/^http/, 'ws')}/ws`);
  socket.setMaxListeners(0);
  const frames = [];
  socket.on('message', (data) => {
    frames.push(JSON.parse(data));
    socket.emit('frame');
  });
  socket.on('error', () => {});

  const client = {
    socket,
    /** Those that `next` has not taken. */
    frames,
    closed: new Promise((resolve) => socket.once('close', resolve)),
    send: (frame) => socket.send(JSON.stringify(frame)),
    close: () => socket.terminate(),
    async next(type, matches = () => true) {
      const signal = AbortSignal.timeout(15_000);
      for (;;) {
        const index = frames.findIndex((frame) => frame.type === type && matches(frame));
        if (index >= 0) return frames.splice(index, 1)[0];
        await once(socket, 'frame', { signal }).catch(() => {
          throw new Error(`No ${type} frame came. Unread: ${JSON.stringify(frames)}`);
        });
      }
    },
  };

  await once(socket, 'open');
  if (accessToken) {
    client.send({ type: 'auth', accessToken });
    await client.next('ready');
  }
  return client;
}
