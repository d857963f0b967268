import { createHash } from 'node:crypto';
import { limits } from '@nightlife/contract';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, test } from 'vitest';
import { signUp, signUpOrganiser } from '../../../test/builders/accounts';
import { makePhoto, uploadFile, uploadPhoto } from '../../../test/builders/media';
import { addTeamMember, createPromoter } from '../../../test/builders/teams';
import { download, filesOnDisk, requestFile } from '../../../test/mediaFiles';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { HOUR, MINUTE } from '../../core/clock';
import { media, uploadLog } from '../../core/database/schema';

const server = await startTestServer();
const account = await signUp(server);

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

const rowOf = async ({ id }) => (await server.db.select().from(media).where(eq(media.id, id)))[0];

async function pixelAt(url, left, top) {
  const image = sharp(await download(server, url), { ignoreIcc: true });
  return [...(await image.extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

const near = (...channels) => channels.map((value) => expect.closeTo(value, -1));

/** A JPEG whose header claims another size than its data has. */
async function jpegClaiming(width, height, { progressive }) {
  const jpeg = await plain(16, 16, 'red').jpeg({ progressive }).toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return jpeg;
}

describe('a photo', () => {
  test('comes in three sizes, with a thumbhash of its colours', async () => {
    const photo = await uploadPhoto(account, { width: 5000, height: 1000, colour: '#ff0000' });
    expect(photo).toMatchObject({ kind: 'photo', status: 'ready', width: 4096, height: 819 });
    const widths = [photo.url, photo.displayUrl, photo.thumbUrl].map(
      async (url) => (await sharp(await download(server, url)).metadata()).width,
    );
    expect(await Promise.all(widths)).toEqual([4096, 1600, 640]);
    const { r, g } = thumbHashToAverageRGBA(Buffer.from(photo.thumbhash, 'base64'));
    expect(r - g).toBeGreaterThan(0.9);
  });

  test('is turned upright once, and loses its location and camera', async () => {
    const leftHalfRed = await plain(60, 40, 'blue')
      .composite([{ input: await plain(30, 40, 'red').png().toBuffer(), left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Make: 'Pinhole' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(leftHalfRed.includes('Pinhole')).toBe(true);
    const photo = await uploadFile(account, leftHalfRed);
    expect(photo).toMatchObject({ width: 40, height: 60 });
    for (const url of [photo.url, photo.displayUrl, photo.thumbUrl]) {
      expect(await pixelAt(url, 20, 5)).toEqual(near(253, 2, 2));
      expect((await sharp(await download(server, url)).metadata()).exif).toBeUndefined();
    }
  });

  test('keeps its colours when it comes in a wider space', async () => {
    const wide = await plain(32, 32, 'rgb(220,60,40)').withIccProfile('p3').jpeg().toBuffer();
    expect(await pixelAt((await uploadFile(account, wide)).url, 9, 9)).toEqual(near(220, 60, 40));
  });

  test.each(['png', 'webp', 'gif', 'avif'])(
    'may be a clear %s, whatever its name',
    async (type) => {
      const clear = await plain(32, 32, '#0000').toFormat(type).toBuffer();
      const photo = await uploadFile(account, clear, '../ночь.mp4');
      expect(await pixelAt(photo.url, 9, 9)).toEqual(near(255, 255, 255));
    },
  );

  test.each([
    ['2027-03-05T23:10:00', '2027-03-05T23:10:00'],
    ['2027-03-05T23:10:00+05:30', '2027-03-05T23:10:00+05:30'],
    ['0000-00-00T00:00:00', null],
    ['', null],
  ])('taken at "%s" is recorded as %s, with its hash', async (takenAt, capturedAt) => {
    const bytes = await makePhoto({ takenAt });
    const contentHash = createHash('sha256').update(bytes).digest('hex');
    expect(await rowOf(await uploadFile(account, bytes))).toMatchObject({
      capturedAt,
      contentHash,
    });
  });

  test('can be looked up only by its uploader', async () => {
    const photo = await uploadPhoto(account);
    const params = { id: photo.id };
    expect(await account.api.getMedia({ params })).toEqual(photo);
    expect((await refusalOf((await signUp(server)).api.getMedia({ params }))).status).toBe(404);
  });

  test('is kept out of shared caches, and cannot be guessed from its id', async () => {
    const { id, url } = await uploadPhoto(account);
    const { headers } = await requestFile(server, url);
    expect(headers).toMatchObject({ 'content-type': 'image/jpeg' });
    expect(headers['cache-control']).toMatch(/^private,/);
    const again = await requestFile(server, url, { 'if-none-match': headers.etag });
    expect(again.statusCode).toBe(304);
    const guess = url.replace(/[0-9a-f]{32}/, id.replaceAll('-', ''));
    expect((await requestFile(server, guess)).statusCode).toBe(404);
  });
});

describe('a refusal is clear and leaves nothing behind', () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const cutInHalf = (type) => async () => {
    const create = { width: 300, height: 300, channels: 3, background: 'grey', noise };
    const whole = await sharp({ create }).toFormat(type, { effort: 1 }).toBuffer();
    return whole.subarray(0, whole.length / 2);
  };
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect/></svg>';
  const oversized = async () => Buffer.concat([await makePhoto()], limits.photoBytes + 1);

  test.each([
    ['an empty file', () => '', 415, 'unsupported_file'],
    ['renamed text', () => 'Guest list\n'.repeat(50), 415, 'unsupported_file'],
    ['an SVG', () => svg, 415, 'unsupported_file'],
    ['a TIFF', () => plain(9, 9, 'red').tiff().toBuffer(), 415, 'unsupported_file'],
    ['half a JPEG', cutInHalf('jpeg'), 415, 'damaged_file'],
    ['half a PNG', cutInHalf('png'), 415, 'damaged_file'],
    ['half a GIF', cutInHalf('gif'), 415, 'damaged_file'],
    ['half an AVIF', cutInHalf('avif'), 415, 'damaged_file'],
    ['half a WebP', cutInHalf('webp'), 415, 'damaged_file'],
    ['one byte over 60 MB', oversized, 413, 'file_too_large', limits.photoBytes],
    [
      'a 225-megapixel JPEG',
      () => jpegClaiming(15_000, 15_000, { progressive: false }),
      413,
      'too_many_pixels',
      210e6,
    ],
    [
      'a progressive one of 81',
      () => jpegClaiming(9000, 9000, { progressive: true }),
      413,
      'too_many_pixels',
      64e6,
    ],
  ])('%s', async (_, make, status, code, limit?) => {
    const before = [await filesOnDisk(server), await server.db.$count(media)];
    const refusal = await refusalOf(uploadFile(account, await make(), 'photo.jpg'));
    expect(refusal).toEqual({ status, code, details: limit && { limit } });
    expect([await filesOnDisk(server), await server.db.$count(media)]).toEqual(before);
  });

  const opening = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
  test.each([
    ['JSON', 'application/json', '{}'],
    ['a form with no boundary', 'multipart/form-data', 'x'],
    ['an empty form', 'multipart/form-data; boundary=b', '--b--\r\n'],
    ['a form that is cut short', 'multipart/form-data; boundary=b', `${opening}GIF89a`],
    [
      'a part of another name',
      'multipart/form-data; boundary=b',
      `${opening.replace('"file"', '"x"')}GIF89a\r\n--b--\r\n`,
    ],
  ])('%s', async (_, type, payload) => {
    const headers = { authorization: `Bearer ${account.token}`, 'content-type': type };
    const response = await server.app.inject({ method: 'POST', url: '/media', headers, payload });
    expect(response.json()).toMatchObject({ details: { fields: { file: 'required' } } });
  });
});

describe('allowances', () => {
  const havingUploaded = ({ id }, count, bytes = 1) =>
    server.db
      .insert(uploadLog)
      .values(
        Array.from({ length: count }, () => ({ userId: id, bytes, createdAt: server.clock.now() })),
      );

  test('a socialite gets 100 an hour, however many are sent at once', async () => {
    const socialite = await signUp(server);
    await havingUploaded(socialite, 98);
    const before = await filesOnDisk(server);
    const outcomes = await Promise.allSettled([1, 2, 3, 4, 5].map(() => uploadPhoto(socialite)));
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
    expect(await filesOnDisk(server)).toHaveLength(before.length + 2 * 4);

    await server.advanceClock(45 * MINUTE);
    expect(await refusalOf(uploadPhoto(socialite))).toEqual({
      status: 429,
      code: 'too_many_uploads',
      details: { limit: 100, retryAfterSeconds: 15 * 60 },
    });
    await server.advanceClock(15 * MINUTE);
    expect((await uploadPhoto(socialite)).status).toBe('ready');
  });

  test('and 2 GB a day', async () => {
    const socialite = await signUp(server);
    await havingUploaded(socialite, 2, limits.socialiteUploadBytesPerDay / 2 - 10);
    await server.advanceClock(23 * HOUR);
    expect((await refusalOf(uploadPhoto(socialite))).code).toBe('upload_allowance_used');
    await server.advanceClock(HOUR);
    expect((await uploadPhoto(socialite)).status).toBe('ready');
  });

  test('an organiser and their photographer get 2,000 an hour, of any size', async () => {
    const [organiser, photographer] = [await signUpOrganiser(server), await signUp(server)];
    const promoter = await createPromoter(organiser);
    await addTeamMember(organiser, promoter.id, photographer, 'photographer');
    for (const member of [organiser, photographer]) {
      await havingUploaded(member, 1999, limits.photoBytes);
      await uploadPhoto(member);
      expect((await refusalOf(uploadPhoto(member))).details.limit).toBe(2000);
    }
  });
});
