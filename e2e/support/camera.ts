import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { launchOptions } from './chromium';

const FEED = join(tmpdir(), `nightlife-camera-${process.pid}.y4m`);
const [WIDTH, HEIGHT] = [640, 480];

/** For `test.use`: Chromium's camera shows whatever `holdUpToCamera` was last given. */
export const fakeCamera = {
  launchOptions: launchOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${FEED}`,
  ),
};

/** Films the code that a ticket screen draws. A camera that starts afterwards sees it, held still. */
export async function holdUpToCamera(page) {
  const brightness = await sharp(
    await page.getByRole('img', { name: 'Ticket QR code' }).screenshot(),
  )
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'gray' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(FEED, Buffer.concat([Buffer.from(header), brightness, noColour]));
}

export const GREEN = 'rgb(23, 128, 61)';
export const AMBER = 'rgb(168, 91, 0)';
export const RED = 'rgb(200, 35, 26)';

/** The colour that floods the scanner, with these words on it. */
export const flood = (page, words) =>
  page.getByRole('alert').filter({ has: page.getByRole('heading', { name: words }) });
