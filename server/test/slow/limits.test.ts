import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { limits } from '@nightlife/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { addComment, createPost } from '../builders/feed';
import { makePhoto, makeVideo, uploadFile, uploadPhoto, uploadVideo } from '../builders/media';
import { SAN_FRANCISCO } from '../builders/venues';
import { embeddedSettings, registerOrganiser, serve } from '../installation';

const MEMORY_CAP = 1.5 * 2 ** 30;
const MEGABYTE = Buffer.alloc(2 ** 20);

/** Pads a real file for as long as the server listens. Gives the refusal and the bytes it took. */
async function uploadWithoutEnd(server, { token }, start) {
  const call = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  });
  let refusal;
  const answered = once(call, 'response').then(
    async ([response]) => (refusal = await json(response)),
  );
  call.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="big"\r\n\r\n');
  call.write(start);
  let sent = 0;
  for (; !refusal && sent < 2 * limits.videoBytes; sent += MEGABYTE.length) {
    await Promise.race([new Promise((resolve) => call.write(MEGABYTE, resolve)), answered]);
  }
  call.on('error', () => {}).destroy();
  return { ...refusal, sent };
}

test.runIf(process.platform === 'linux')(
  'input past each limit is refused within 1.5 GB',
  async () => {
    const settings = await embeddedSettings();
    const server = await serve(settings);
    // The processes that it starts inherit the cap.
    execFileSync('prlimit', [`--pid=${server.pid}`, `--data=${MEMORY_CAP}`]);
    const sam = await registerOrganiser(() => server, settings);
    const post = await createPost(sam);
    const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

    const [photo, video] = [await makePhoto(), await makeVideo()];
    const endless = [photo, photo, photo, video].map((start) =>
      uploadWithoutEnd(server, sam, start),
    );
    for (const { code, details, sent } of await Promise.all(endless)) {
      expect(code).toBe('file_too_large');
      expect([limits.photoBytes, limits.videoBytes]).toContain(details.limit);
      expect(sent).toBeLessThan(2 * details.limit);
    }

    const canvas = (side) =>
      sharp({
        create: { width: side, height: side, channels: 3, background: 'black' },
        limitInputPixels: false,
      });
    const bombs = [
      await canvas(8100).png().toBuffer(),
      await canvas(8100).jpeg({ progressive: true }).toBuffer(),
      await canvas(14_600).jpeg({ optimiseCoding: false }).toBuffer(),
    ];
    await Promise.all(
      [...bombs, ...bombs].map((bomb) => refused(uploadFile(sam, bomb), 'too_many_pixels')),
    );
    await refused(uploadVideo(sam, { seconds: 302 }), 'video_over_limit');

    await refused(createPost(sam, { text: 'x'.repeat(limits.jsonBytes) }), 'too_large');
    await refused(createPost(sam, { text: `e${'\u0301'.repeat(100_000)}` }), 'invalid_input');
    await refused(createPost(sam, { text: 'x'.repeat(limits.postLength + 1) }), 'invalid_input');
    await refused(
      addComment(sam, post, { text: 'x'.repeat(limits.commentLength + 1) }),
      'invalid_input',
    );
    await refused(sam.api.getFeed({ query: { limit: limits.maxPage + 1 } }), 'invalid_input');
    await refused(
      sam.api.listVenues({ query: { ...SAN_FRANCISCO, radiusKm: 51 } }),
      'invalid_input',
    );

    expect(await uploadPhoto(sam)).toMatchObject({ status: 'ready' });
    const peakKb = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))[1];
    expect(peakKb * 1024).toBeLessThan(MEMORY_CAP);
  },
);
