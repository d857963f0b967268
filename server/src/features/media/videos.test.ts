import { eq } from 'drizzle-orm';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  Output,
  VideoSampleSink,
  WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { signUp } from '../../../test/builders/accounts';
import { makeVideo, uploadFile, uploadVideo } from '../../../test/builders/media';
import { download, filesOnDisk, requestFile, settled } from '../../../test/mediaFiles';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { media } from '../../core/database/schema';
import { startConverter } from './video/converter';
import { claimConversion, endConversion, LEASE, renewLease } from './video/leases';

const server = await startTestServer();
const account = await signUp(server);
const { storage } = server.context().ports;
server.app.log.level = 'silent';
afterEach(() => vi.restoreAllMocks());

const RED = { r: 200, g: 30, b: 40 };
const nearRed = Object.values(RED).map((value) => expect.closeTo(value, -1.1));

const posterColour = async ({ thumbUrl }) => [
  ...(
    await sharp(await download(server, thumbUrl))
      .raw()
      .toBuffer()
  ).subarray(0, 3),
];
const read = (bytes) => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
const rowOf = async ({ id }) => (await server.db.select().from(media).where(eq(media.id, id)))[0];

async function storedNames({ url }) {
  const prefix = `${url.split('/').at(-2)}/`;
  const paths = (await filesOnDisk(server)).filter((path) => path.startsWith(prefix));
  return paths.map((path) => path.slice(prefix.length));
}

async function asWebm(bytes) {
  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  await (
    await Conversion.init({ input: read(bytes), output, tags: { comment: 'At home' } })
  ).execute();
  return Buffer.from(output.target.buffer);
}

describe('an H.264 video', async () => {
  const video = await uploadVideo(account, { seconds: 2, colour: RED });
  const whole = await download(server, video.url);

  test('is ready at once, with a poster in its true colours', async () => {
    expect(await posterColour(video)).toEqual(nearRed);
    expect(video).toMatchObject({ kind: 'video', status: 'ready', width: 64, durationMs: 2000 });
    expect(await storedNames(video)).toEqual(['display.jpg', 'thumb.jpg', 'video.mp4']);
  });

  test.each([
    ['bytes=0-1', 0, 1],
    ['bytes=100-', 100, whole.length - 1],
    ['bytes=-10', whole.length - 10, whole.length - 1],
    ['bytes=5-99999999', 5, whole.length - 1],
  ])('answers %s with just those bytes', async (range, start, end) => {
    const { statusCode, headers, rawPayload } = await requestFile(server, video.url, { range });
    expect(statusCode).toBe(206);
    expect(headers['content-range']).toBe(`bytes ${start}-${end}/${whole.length}`);
    expect(rawPayload).toEqual(whole.subarray(start, end + 1));
  });

  test.each([
    ['bytes=99999999-', 416],
    ['bytes=0-1,9-10', 200],
    ['nonsense', 200],
  ])('answers %s with %i', async (range, status) => {
    expect((await requestFile(server, video.url, { range })).statusCode).toBe(status);
  });
});

test.each([
  ['over 5 minutes', () => makeVideo({ seconds: 301 }), 'video_over_limit'],
  ['cut short', async () => (await makeVideo({ seconds: 9 })).subarray(0, -40), 'damaged_file'],
  [
    'that is half a WebM',
    async () => (await asWebm(await makeVideo({ codec: 'vp9', seconds: 60 }))).subarray(0, 2000),
    'damaged_file',
  ],
  ['with no index', async () => (await makeVideo()).subarray(0, 100), 'damaged_file'],
])('a video %s is refused, and leaves nothing behind', async (_, make, code) => {
  const before = await filesOnDisk(server);
  expect((await refusalOf(uploadFile(account, await make()))).code).toBe(code);
  expect(await filesOnDisk(server)).toEqual(before);
});

describe('conversion', () => {
  test('makes a 1080p fast-start H.264 MP4 of a large WebM, and keeps no original', async () => {
    const webm = await asWebm(
      await makeVideo({ codec: 'vp9', width: 2400, height: 100, colour: RED }),
    );
    const upload = await uploadFile(account, webm);
    expect(upload).toMatchObject({ status: 'processing', width: 1920, height: 80 });
    expect((await requestFile(server, upload.thumbUrl)).statusCode).toBe(200);

    expect(await settled(account, upload)).toEqual({ ...upload, status: 'ready' });
    const bytes = await download(server, upload.url);
    const track = await read(bytes).getPrimaryVideoTrack();
    expect([await track.getCodec(), await track.getDisplayWidth()]).toEqual(['avc', 1920]);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
    const frame = await new VideoSampleSink(track).getSample(0);
    const pixels = Buffer.alloc(frame.allocationSize({ format: 'RGBA' }));
    await frame.copyTo(pixels, { format: 'RGBA' }).finally(() => frame.close());
    expect([...pixels.subarray(0, 3)]).toEqual(nearRed);
    expect(bytes.includes('At home')).toBe(false);
    await expect.poll(() => storedNames(upload)).toEqual(['display.jpg', 'thumb.jpg', 'video.mp4']);
  });

  test('brings HDR into the ordinary range, in the video and its poster', async () => {
    const colorSpace = { primaries: 'bt2020', transfer: 'hlg', matrix: 'rgb', fullRange: true };
    // Pure red as HLG has it, which is a muddy brown when it is shown as it is.
    const colour = { r: 163, g: 74, b: 42 };
    const hdr = { codec: 'hevc', width: 2000, height: 64, colour, colorSpace };
    const video = await settled(account, await uploadVideo(account, hdr));
    const track = await read(await download(server, video.url)).getPrimaryVideoTrack();
    expect(await track.getColorSpace()).toMatchObject({ primaries: 'bt709', transfer: 'bt709' });
    const [red, green] = await posterColour(video);
    expect(red - green).toBeGreaterThan(150);
  });

  /** A video whose first conversion met a storage outage, so that it waits for the next. */
  async function waitingVideo() {
    const outage = vi.spyOn(storage, 'read').mockRejectedValueOnce(new Error('The store is down'));
    const upload = await uploadVideo(account, { codec: 'vp9' });
    const isHandedBack = async () =>
      outage.mock.calls.length && !(await rowOf(upload)).conversionTries;
    await vi.waitUntil(isHandedBack, { timeout: 60_000 });
    await server.advanceClock(LEASE);
    return upload;
  }

  /** Another server on the same database and storage. */
  const startAnotherServer = () =>
    startConverter({ ...server, app: { log: server.app.log, addHook() {} } }).wake();

  test('outlasts an outage and a killed server, and only one server has it at a time', async () => {
    const upload = await waitingVideo();
    expect((await requestFile(server, upload.url)).statusCode).toBe(404);
    const source = upload.url.replace('video.mp4', 'source');
    expect((await requestFile(server, source)).statusCode).toBe(404);

    const claims = await Promise.all([1, 2, 3, 4].map(() => claimConversion(server.context())));
    const [killed, ...others] = claims.filter(Boolean);
    expect([killed.id, others]).toEqual([upload.id, []]);

    await server.advanceClock(LEASE);
    startAnotherServer();
    expect((await settled(account, upload)).status).toBe('ready');
    expect(await renewLease(server.context(), killed)).toBe(false);
    await endConversion(server.context(), killed, 'failed');
    expect((await requestFile(server, upload.url)).statusCode).toBe(200);
  });

  test('gives up on a video that keeps taking its server down', async () => {
    const upload = await waitingVideo();
    for (let kills = 0; kills < 5; kills++) {
      await claimConversion(server.context());
      await server.advanceClock(LEASE);
    }
    startAnotherServer();
    expect((await settled(account, upload)).status).toBe('failed');
    await expect.poll(() => storedNames(upload)).not.toContain('source');
  });
});
