import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import WebSocket, { WebSocketServer } from 'ws';
import { SECOND } from '#rules/time.js';
import { dropSilentSockets } from '../app/realtime/socket.js';

test('a socket that stops answering pings is dropped, and one that answers stays', async (t) => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  t.after(() => {
    server.clients.forEach((socket) => socket.terminate());
    server.close();
  });
  t.mock.timers.enable({ apis: ['setInterval'] });
  dropSilentSockets(server);

  async function connect(autoPong) {
    const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`, { autoPong });
    const [[served]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
    return served;
  }
  const [alive, dead] = [await connect(true), await connect(false)];
  t.mock.timers.tick(30 * SECOND);
  await once(alive, 'pong');
  t.mock.timers.tick(30 * SECOND);
  await once(dead, 'close');
  assert.equal(alive.readyState, WebSocket.OPEN);
});
