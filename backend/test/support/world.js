import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, before, beforeEach } from 'node:test';
import { MINUTE } from '#rules/time.js';
import { seedCentres } from '../../app/models/centres.js';
import { publish } from '../../app/realtime/publish.js';
import { runDueJobs } from '../../app/scheduler.js';
import { startSession } from '../../app/services/sessions.js';
import { TEST_START, testClock } from './clock.js';
import { emptyTables } from './database.js';
import { addAccount, addEmployee, addMember, plainPhoto } from './people.js';
import { startTestServer } from './server.js';
import { openSocket } from './socket.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

export function assertRefused(response, status, code) {
  assert.deepEqual(
    { status: response.status, code: response.body?.code },
    { status, code },
    JSON.stringify(response.body),
  );
}

/**
 * One server for the test file, emptied before each test. An actor has `get`, `post`, `put`, `patch` and
 * `delete`, which give { status, body, headers, bytes }; the same under `ok`, which insist on success and
 * give the body; `upload(bytes?)`; and `connect()`. Actors stay signed in when the clock moves.
 */
export function serverForTests(env, { logStream } = {}) {
  const clock = testClock();
  const sockets = [];
  let server;

  function actor(account = {}) {
    let signedInAt = clock.now();
    const self = { ...account, ok: {} };

    async function accessToken() {
      if (self.id && Math.abs(clock.now() - signedInAt) > 10 * MINUTE) {
        signedInAt = clock.now();
        const { accessToken: renewed, refreshToken } = await startSession(world.ctx, self);
        Object.assign(self, { accessToken: renewed, refreshToken });
      }
      return self.accessToken;
    }

    for (const method of METHODS) {
      self[method] = async (url, payload, more) => {
        const token = await accessToken();
        const headers = { ...more, ...(token && { authorization: `Bearer ${token}` }) };
        const response = await server.app.inject({ method, url, payload, headers });
        const body = /json/.test(response.headers['content-type'])
          ? response.json()
          : response.body;
        return {
          status: response.statusCode,
          body,
          headers: response.headers,
          bytes: response.rawPayload,
        };
      };
      self.ok[method] = async (url, payload) => {
        const { status, body } = await self[method](url, payload);
        assert.ok(status < 300, `${method} ${url} gave ${status} ${JSON.stringify(body)}`);
        return body;
      };
    }

    self.upload = async (bytes) => {
      const form = new FormData();
      form.append('file', new Blob([bytes ?? (await plainPhoto())]), 'photo.jpg');
      return self.post('/photos', form);
    };

    self.connect = async () => {
      const client = await openSocket(server.address, await accessToken());
      sockets.push(client);
      /** Resolves once everything published so far has arrived, so that a test can show that something did not. */
      client.settle = async () => {
        const marker = randomUUID();
        await publish(world.ctx, [self.id], { type: 'marker', marker });
        await client.next('marker', (frame) => frame.marker === marker);
      };
      return client;
    };
    return self;
  }

  const world = {
    clock,
    actor,
    guest: actor(),
    account: async (values) => actor(await addAccount(world.ctx, values)),
    member: async (fields) => actor(await addMember(world.ctx, fields)),
    employee: async (role, values) => actor(await addEmployee(world.ctx, role, values)),
    runDueJobs: () => runDueJobs(world.ctx),
  };

  before(async () => {
    server = await startTestServer({ clock, env, logStream });
    Object.assign(world, { app: server.app, ctx: server.app.ctx, address: server.address });
  });
  beforeEach(async () => {
    clock.set(TEST_START);
    await emptyTables(world.ctx);
    await seedCentres(world.ctx);
  });
  afterEach(() => sockets.splice(0).forEach((client) => client.close()));
  after(() => server.stop());
  return world;
}
