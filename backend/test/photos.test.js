import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { PHOTO_BYTES } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { plainPhoto } from './support/people.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

async function storedAs(member, bytes, size = 'full') {
  const { body } = await member.upload(bytes);
  return sharp((await world.guest.get(body.url.replace('full', size))).bytes);
}

async function isDarkAt(image, left, top) {
  const [red] = await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return red < 128;
}

// Where a camera's top left corner belongs, for each EXIF orientation.
const UPRIGHT_CORNERS = [
  'top left',
  'top right',
  'bottom right',
  'bottom left',
  'top left',
  'top right',
  'bottom right',
  'bottom left',
];

test('a photo in every orientation comes out upright, with no metadata', async () => {
  const member = await world.account();
  const mark = await plainPhoto({ width: 20, height: 20, background: 'black' });
  const marked = await sharp(await plainPhoto({ width: 80, height: 60, background: 'white' }))
    .composite([{ input: mark, left: 0, top: 0 }])
    .toBuffer();

  for (const [index, corner] of UPRIGHT_CORNERS.entries()) {
    const taken = await sharp(marked)
      .withExif({ IFD3: { GPSLatitude: '25/1 2/1 0/1' } })
      .withMetadata({ orientation: index + 1 })
      .toBuffer();
    assert.ok((await sharp(taken).metadata()).exif);
    const image = await storedAs(member, taken);
    const { width, height, exif, icc, xmp } = await image.metadata();
    assert.deepEqual([width, height], index < 4 ? [80, 60] : [60, 80]);
    assert.deepEqual([exif, icc, xmp], [undefined, undefined, undefined]);
    assert.ok(
      await isDarkAt(
        image,
        corner.endsWith('left') ? 5 : width - 5,
        corner.startsWith('top') ? 5 : height - 5,
      ),
      `orientation ${index + 1}`,
    );
  }
});

test('a transparent PNG does not turn black', async () => {
  const clear = await sharp({
    create: { width: 40, height: 40, channels: 4, background: '#00000000' },
  })
    .png()
    .toBuffer();
  assert.equal(await isDarkAt(await storedAs(await world.account(), clear), 20, 20), false);
});

test('a large photo is stored in list and full sizes', async () => {
  const [member, large] = [await world.account(), await plainPhoto({ width: 4000, height: 3000 })];
  assert.equal((await (await storedAs(member, large, 'full')).metadata()).width, 1440);
  assert.equal((await (await storedAs(member, large, 'list')).metadata()).width, 400);
});

test('each kind of bad file gets a refusal that names the cause', async () => {
  const member = await world.account();
  const jpeg = await plainPhoto({ width: 800, height: 800 });
  const padded = (length) => Buffer.concat([jpeg], length);
  assertRefused(
    await member.upload(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')),
    400,
    'notAPhoto',
  );
  assertRefused(await member.upload(await sharp(jpeg).webp().toBuffer()), 400, 'notAPhoto');
  assertRefused(await member.upload(jpeg.subarray(0, jpeg.length / 2)), 400, 'photoDamaged');
  assertRefused(
    await member.upload(await plainPhoto({ width: 10_000, height: 5001 })),
    413,
    'photoTooManyPixels',
  );
  assertRefused(await member.upload(padded(PHOTO_BYTES + 1)), 413, 'photoTooLarge');
  assertRefused(await member.post('/photos', { file: 'text' }), 400, 'invalidInput');
  assert.equal((await member.upload(padded(PHOTO_BYTES))).status, 201);
});

test('an address needs its own signature, lasts under two days, and only its owner can renew it', async () => {
  const [member, other] = [await world.account(), await world.account()];
  const [{ id, url }, { id: otherId }] = [
    (await member.upload()).body,
    (await other.upload()).body,
  ];
  for (const forged of [
    url.split('?')[0],
    url.replace(id, otherId),
    url.replace('expires=1', 'expires=2'),
  ]) {
    assertRefused(await world.guest.get(forged), 404, 'notFound');
  }
  world.clock.advance(2 * DAY);
  assertRefused(await world.guest.get(url), 404, 'notFound');
  assertRefused(await other.get(`/me/photos/${id}`), 404, 'notFound');
  assert.equal((await world.guest.get((await member.ok.get(`/me/photos/${id}`)).url)).status, 200);
});
