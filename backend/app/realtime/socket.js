import websocket from '@fastify/websocket';
import { FRAME_BYTES } from '#rules/limits.js';
import { SECOND } from '#rules/time.js';
import { CLOSE, Connection } from './connection.js';
import { CHANNEL } from './publish.js';

const HEARTBEAT = 30 * SECOND;

function deliver(hub, { to, frame, recheck }) {
  for (const address of to) {
    for (const connection of hub.connectionsAt(address)) {
      if (recheck) connection.recheck();
      else connection.send(frame);
    }
  }
}

/** An envelope may instead be { origin, relay, news }: a handler's own news, already shown at its origin. */
function openEnvelopes(ctx, handlers) {
  const ownOpening = `{"origin":"${ctx.hub.id}"`;
  return (payload) => {
    if (payload.startsWith(ownOpening)) return;
    const envelope = JSON.parse(payload);
    if (envelope.relay) handlers.get(envelope.relay).relay(ctx, envelope.news);
    else deliver(ctx.hub, envelope);
  };
}

export function dropSilentSockets(server) {
  const silent = new WeakSet();
  function heard() {
    silent.delete(this);
  }
  server.on('connection', (socket) => socket.on('pong', heard));
  return setInterval(() => {
    for (const socket of server.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
    }
  }, HEARTBEAT);
}

/**
 * A frame handler is { type, access, schema, handle(ctx, connection, frame), refuse?(frame, refusal),
 * relay?(ctx, news) }.
 */
export async function serveSocket(app, ctx, frames) {
  await app.register(websocket, {
    options: { maxPayload: FRAME_BYTES },
    errorHandler(err, socket, request) {
      // The library is already closing over a bad frame, with a code that cutting it off could lose.
      if (err.code?.startsWith('WS_ERR_')) return request.log.info({ code: err.code }, 'bad frame');
      request.log.error({ err }, 'socket failed');
      socket.terminate();
    },
  });
  const server = app.websocketServer;
  const handlers = new Map(frames.map((handler) => [handler.type, handler]));

  app.get('/ws', { websocket: true, schema: { hide: true } }, (socket) => {
    new Connection(ctx, socket, handlers);
  });

  const heartbeat = dropSilentSockets(server);
  const stopListening = await ctx.database.listen(CHANNEL, {
    onMessage: openEnvelopes(ctx, handlers),
    // Apps catch up whenever they reconnect.
    onGap: () => server.clients.forEach((socket) => socket.close(CLOSE.tryAgain)),
  });
  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    await stopListening();
  });
}
