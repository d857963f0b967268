import { addPhoto } from '../../server/test/builders/galleries';
import { setGalleryScene } from '../../server/test/galleryScene';
import { expect } from './index';

/** Last night's gallery, shot ten to the hour from 20:00 venue time. */
export async function galleryOf(world, count, size = {}) {
  const scene = await setGalleryScene(world);
  const event = await scene.pastEvent();
  const items = [];
  for (let index = 0; index < count; index++) {
    const takenAt = new Date(Date.UTC(2027, 2, 4, 20, index * 6)).toISOString().slice(0, 19);
    items.push(await addPhoto(scene.photographer, event, { takenAt, ...size }));
  }
  return { ...scene, event, items };
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const viewerOf = (page) => page.getByRole('dialog', { name: 'Viewer' });
export const pictureOf = (scope, url) => scope.locator(`img[src="${url}"]`);
export const thumbOf = (page, item) => pictureOf(page, item.thumbUrl);

export async function openTile(page, name) {
  await button(page, name).click();
  await expect(button(viewerOf(page), 'Save')).toBeVisible();
  return viewerOf(page);
}

/** Moves fingers in small steps: `fingersAt` gives their places, from 0 to 1 of the way. */
export async function touch(page, fingersAt) {
  const browser = await page.context().newCDPSession(page);
  const send = (type, fingers) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([x, y], id) => ({ x, y, id })),
    });
  await send('touchStart', fingersAt(0));
  for (let step = 1; step <= 30; step++) await send('touchMove', fingersAt((step / 30) ** 2));
  await send('touchEnd', []);
}

/** Gestures are told apart by their timing, which a busy machine can spoil, so one may repeat. */
export const untilRecognised = (gesture, check) =>
  expect(() => gesture().then(check)).toPass({ timeout: 45_000 });
export const SOON = { timeout: 3000 };
