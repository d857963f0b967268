import { createEvent } from './events';
import { uploadPhoto, uploadVideo } from './media';

/** A published event that began `hoursAgo` hours before the world's present and lasted six. */
export const createPastEvent = (organiser, { hoursAgo = 24, ...overrides }) =>
  createEvent(organiser, { inHours: -hoursAgo, ticketTypes: [], ...overrides });

export const addToGallery = (account, event, upload, body = {}) =>
  account.api.addGalleryItem({ params: { id: event.id }, body: { mediaId: upload.id, ...body } });

export const addPhoto = async (account, event, options?) =>
  addToGallery(account, event, await uploadPhoto(account, options));

export const addVideo = async (account, event, options?) =>
  addToGallery(account, event, await uploadVideo(account, options));

export const hide = (account, item) => account.api.hideGalleryItem({ params: { id: item.id } });

export const askToRemove = (account, item, note = '') =>
  account.api.requestRemoval({ params: { id: item.id }, body: { note } });

export const outlineOf = (account, event) =>
  account.api.getGalleryOutline({ params: { id: event.id } });

export async function itemsOf(account, event, query = {}) {
  const params = { id: event.id };
  return (await account.api.listGallery({ params, query: { limit: 100, ...query } })).items;
}
