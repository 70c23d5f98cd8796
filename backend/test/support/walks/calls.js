// Every walk takes its routes from /openapi.json, and fails on one that has no call in the two tables.
import assert from 'node:assert/strict';
import frameHandlers from '../../../app/frames/index.js';
import { startSession } from '../../../app/services/sessions.js';
import { plainPhoto } from '../people.js';
import { serverForTests } from '../world.js';
import { consoleCalls } from './consoleCalls.js';
import { lifeIn } from './life.js';
import { framesOf, memberCalls } from './memberCalls.js';

export const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

async function publishedRoutes(world) {
  const { paths } = await world.guest.ok.get('/openapi.json');
  return new Map(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
        operation,
      ]),
    ),
  );
}

/** A call is { route, by, params, query, body, withPhoto, at, operation }. `at` is when it can succeed. */
async function callsFor(world, life) {
  const routes = await publishedRoutes(world);
  const calls = Object.entries({ ...memberCalls(life), ...consoleCalls(life) }).flatMap(
    ([by, table]) =>
      Object.entries(table).map(([route, { query, body, withPhoto, at, ...params }]) => ({
        ...{ route, by, params, query, body, withPhoto, at },
        operation: routes.get(route),
      })),
  );
  assert.deepEqual(
    calls.map(({ route }) => route).sort(),
    [...routes.keys()].sort(),
    'Each route needs one call in memberCalls.js or consoleCalls.js.',
  );
  // Last, since rewinding does not bring back the files that it erases.
  return calls.sort((one, other) => (one.route === 'DELETE /me') - (other.route === 'DELETE /me'));
}

async function photoForm() {
  const form = new FormData();
  form.append('file', new Blob([await plainPhoto()]), 'photo.jpg');
  return form;
}

async function request(world, actor, { route, params, query, body, withPhoto, at, headers }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  if (at) world.clock.set(at);
  const { accessToken } = at && actor.id ? await startSession(world.ctx, actor) : actor;
  const response = await world.app.inject({
    method,
    url: `${path}?${new URLSearchParams(query)}`,
    payload: withPhoto ? await photoForm() : body,
    headers: { ...headers, ...(accessToken && { authorization: `Bearer ${accessToken}` }) },
  });
  const isJson = /json/.test(response.headers['content-type']);
  return {
    status: response.statusCode,
    headers: response.headers,
    text: response.body,
    body: isJson ? response.json() : response.body,
  };
}

/**
 * A server with no rate limits to speak of. `begin()` gives Mei's `life`, the `calls` and the `frames`;
 * `perform(call)`; and `attempt(call, rewind?)`, which undoes whatever the call changed.
 */
export function serverForWalks(env, options) {
  const world = serverForTests({ RATE_LIMIT_SCALE: '1000', ...env }, options);

  async function begin() {
    const life = await lifeIn(world);
    const frames = framesOf(life);
    const types = (list) => list.map(({ type }) => type).sort();
    assert.deepEqual(types(frames), types(frameHandlers), 'Each frame needs one in framesOf.');

    const perform = (call) => request(world, life[call.by], call);
    async function attempt(call, rewind = life.rewind) {
      const response = await perform(call);
      if (call.at || (response.status < 300 && !call.route.startsWith('GET'))) await rewind();
      return response;
    }
    return { life, frames, calls: await callsFor(world, life), perform, attempt };
  }
  return { world, begin };
}

/** Sends a frame, and gives the frames that its handler answers with or publishes to this socket. */
export async function answersTo(socket, frame) {
  await socket.settle();
  socket.frames.length = 0;
  socket.send(frame);
  if (frame.type === 'message.send') return [await socket.next('message.ack')];
  socket.send({ type: 'ping' });
  await socket.next('pong');
  await socket.settle();
  return socket.frames.splice(0);
}
