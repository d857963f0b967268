import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { signUp } from '../../../test/builders/accounts';
import { uploadFile } from '../../../test/builders/media';
import { download, settled } from '../../../test/mediaFiles';
import { refusalOf, startTestServer } from '../../../test/testServer';

const folder = process.env.MEDIA_SAMPLES;

describe.runIf(folder)('files from real phones and cameras', async () => {
  if (!folder) return test.skip('MEDIA_SAMPLES names no folder');
  const server = await startTestServer();
  const account = await signUp(server);
  const upload = async (name) => uploadFile(account, await readFile(join(folder, name)));

  test.concurrent.each([
    ['Landscape_1.jpg', 1800, 1200],
    ['Landscape_3.jpg', 1800, 1200],
    ['Landscape_5.jpg', 1800, 1200],
    ['Landscape_8.jpg', 1800, 1200],
    ['Portrait_6.jpg', 1200, 1800],
    ['HMD_Nokia_8.3_5G.jpg', 4096, 1756],
    ['empty_gps.jpg', 4096, 3065],
    ['IMG_2682.heic', 4032, 3024],
    ['arrow.heic', 3024, 4032],
    ['8bit-sRGB.avif', 1617, 1080],
    ['denali.webp', 600, 315],
    ['density_plot.png', 800, 800],
  ])('%s comes out as a bare %i by %i JPEG', async (name, width, height) => {
    const photo = await upload(name);
    expect(photo).toMatchObject({ kind: 'photo', status: 'ready', width, height });
    for (const url of [photo.url, photo.displayUrl, photo.thumbUrl]) {
      const served = await sharp(await download(server, url)).metadata();
      expect(served).toMatchObject({ format: 'jpeg', space: 'srgb', hasProfile: false });
      expect(served.width / served.height).toBeCloseTo(width / height, 1);
      expect(served.exif ?? served.xmp ?? served.iptc).toBeUndefined();
    }
  });

  test.concurrent.each([
    'IMG_2682.heic',
    '8bit-sRGB.avif',
    'empty_gps.jpg',
    'meta.mov',
    'meta.mp4',
  ])('half of %s is refused', async (name) => {
    const whole = await readFile(join(folder, name));
    const refusal = await refusalOf(uploadFile(account, whole.subarray(0, whole.length / 2)));
    expect(refusal.code).toBe('damaged_file');
  });

  test.concurrent.each([
    ['meta.mov', 720, 1280, 500, true],
    ['meta.mp4', 1080, 1920, 1060, true],
    ['video-h265.mp4', 1920, 1080, 10_000, true],
    ['len-60s.mp4', 160, 120, 60_000, false],
    ['len-61s.mp4', 160, 120, 61_000, false],
  ])('%s comes out as a bare %i by %i MP4', async (name, width, height, durationMs, hasSound) => {
    const video = await settled(account, await upload(name));
    expect(video).toMatchObject({ kind: 'video', status: 'ready', width, height });
    expect(Math.abs(video.durationMs - durationMs)).toBeLessThan(100);

    const bytes = await download(server, video.url);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
    expect(bytes.toString('latin1')).not.toMatch(/\+27\.\d{4}|ISO6709|©xyz|iPhone/);
    const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
    const codecs = await Promise.all((await input.getTracks()).map((track) => track.getCodec()));
    expect(codecs).toEqual(hasSound ? ['avc', 'aac'] : ['avc']);
    expect(await (await input.getPrimaryVideoTrack()).getDisplayWidth()).toBe(width);
    const poster = await sharp(await download(server, video.displayUrl)).metadata();
    expect(poster.width / poster.height).toBeCloseTo(width / height, 1);
  });
});
