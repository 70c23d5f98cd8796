// A real `serve` process, whose heap is smaller than what it is sent.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import http from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { JSON_BODY_BYTES, PHOTO_BYTES } from '#rules/limits.js';
import { createPostgresDatabase } from './support/database.js';
import { PASSWORD } from './support/people.js';
import { startServerProcess } from './support/process.js';
import { scratchFolder } from './support/server.js';
import { openSocket } from './support/socket.js';

const HEAP_MB = 192;
const MEGABYTE = Buffer.alloc(1024 ** 2, 'x');
let server, dataDir, accessToken, silentSocket;

/** Stops sending once it has the answer, as a client would. */
async function post(path, headers, chunks) {
  const request = http.request(server.address + path, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${accessToken}`, connection: 'keep-alive', ...headers },
  });
  const answered = once(request, 'response');
  request.on('error', () => {});
  Readable.from(chunks).pipe(request);
  const [response] = await answered;
  const body = await json(response);
  request.destroy();
  return { status: response.statusCode, ...body };
}

const JSON_TYPE = { 'content-type': 'application/json' };
const megabytes = (count) => Array(count).fill(MEGABYTE);
async function* formWith(chunks) {
  yield '--edge\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n';
  yield* chunks;
  yield '\r\n--edge--\r\n';
}
const upload = (chunks) =>
  post('/photos', { 'content-type': 'multipart/form-data; boundary=edge' }, formWith(chunks));

before(async () => {
  dataDir = await scratchFolder();
  server = await startServerProcess({
    DATA_DIR: dataDir,
    DATABASE_URL: process.env.TEST_POSTGRES_URL ? await createPostgresDatabase() : '',
    LOG_LEVEL: '',
    NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}`,
  });
  silentSocket = await openSocket(server.address);
  const account = { login: 'mei@example.com', password: PASSWORD, acceptTerms: true };
  ({ accessToken } = await post('/auth/register', JSON_TYPE, [JSON.stringify(account)]));
});
after(async () => {
  await server.kill('SIGKILL');
  await rm(dataDir, { recursive: true, force: true });
});

async function* justOverThenStalled(limit) {
  yield Buffer.alloc(limit + 1024, 'x');
  await new Promise(() => {});
}

test('an oversize JSON body or upload is refused without waiting for its end', async () => {
  for (const length of [{}, { 'content-length': 2 * HEAP_MB * MEGABYTE.length }]) {
    const { status, code } = await post(
      '/tickets',
      { ...JSON_TYPE, ...length },
      justOverThenStalled(JSON_BODY_BYTES),
    );
    assert.deepEqual([status, code], [413, 'bodyTooLarge']);
  }
  const { status, code } = await upload(justOverThenStalled(PHOTO_BYTES));
  assert.deepEqual([status, code], [413, 'photoTooLarge']);
});

// A sender who is still writing when the server hangs up may see that before it reads the answer.
test('a flood larger than the heap is cut off, and the server lives', async () => {
  for (const send of [(chunks) => post('/tickets', JSON_TYPE, chunks), upload]) {
    const outcome = await send(megabytes(2 * HEAP_MB)).then(
      ({ status }) => status,
      ({ code }) => code,
    );
    assert.ok([413, 'EPIPE', 'ECONNRESET'].includes(outcome), String(outcome));
    assert.equal((await fetch(`${server.address}/health`)).status, 200);
  }
});

test('small files that would unpack to more than the heap are refused', async () => {
  const create = { width: 8000, height: 8000, channels: 4, background: 'white' };
  const bomb = await sharp({ create }).png({ compressionLevel: 3 }).toBuffer();
  for (const { status, message } of await Promise.all([1, 2, 3, 4].map(() => upload([bomb])))) {
    assert.equal(status, 413);
    assert.match(message, /50 megapixels/);
  }
});

test('a huge frame closes its socket, signed in or not', async () => {
  for (const token of [accessToken, undefined]) {
    const { socket, closed } = await openSocket(server.address, token);
    for (const part of megabytes(32)) socket.send(part, { fin: false });
    assert.equal(await closed, 1009);
  }
});

test('a socket that never signs in is closed', async () => {
  assert.equal(await silentSocket.closed, 4401);
});

test('the server is still well, and has logged only JSON since it started', async () => {
  assert.equal((await fetch(`${server.address}/health`)).status, 200);
  const lines = server.output.split('/app/\n')[1].split('\n').slice(0, -1);
  assert.ok(lines.map((line) => JSON.parse(line)).some(({ res }) => res?.statusCode === 413));
  for (const secret of [PASSWORD, accessToken]) assert.ok(!server.output.includes(secret));
});
