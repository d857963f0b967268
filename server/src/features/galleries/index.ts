import { endpoints } from '@nightlife/contract';
import { eq } from 'drizzle-orm';
import { galleryItems } from '../../core/database/schema';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { addItem, findFiles } from './delivery';
import { creditItem, deleteItem, dropItems, hideItem, setCredit, updateGallery } from './editing';
import { listItems, readItem } from './items';
import { readOutline } from './outline';
import { listHostPastEvents, listOwnPastEvents } from './pastEvents';
import { keepItem, keepMediaCommand, listRemovalRequests, requestRemoval } from './removalRequests';

export const galleriesFeature: Feature = {
  routes: [
    route(endpoints.listPastEvents, (ctx, { query }) => listOwnPastEvents(ctx, query)),
    route(endpoints.listVenuePastEvents, (ctx, input) => listHostPastEvents(ctx, 'venue', input)),
    route(endpoints.listPromoterPastEvents, (ctx, input) =>
      listHostPastEvents(ctx, 'promoter', input),
    ),
    route(endpoints.getGalleryOutline, (ctx, { params }) => readOutline(ctx, params.id)),
    route(endpoints.listGallery, listItems),
    route(endpoints.addGalleryItem, addItem),
    route(endpoints.updateGallery, updateGallery),
    route(endpoints.findGalleryFiles, (ctx, { params, body }) =>
      findFiles(ctx, params.id, body.hashes),
    ),
    route(endpoints.getGalleryItem, (ctx, { params }) => readItem(ctx, params.id)),
    route(endpoints.updateGalleryItem, (ctx, { params, body }) =>
      creditItem(ctx, params.id, body.credit),
    ),
    route(endpoints.deleteGalleryItem, (ctx, { params }) => deleteItem(ctx, params.id)),
    route(endpoints.hideGalleryItem, (ctx, { params }) => hideItem(ctx, params.id)),
    route(endpoints.requestRemoval, (ctx, { params, body }) =>
      requestRemoval(ctx, params.id, body.note),
    ),
    route(endpoints.listRemovalRequests, listRemovalRequests),
    route(endpoints.keepGalleryItem, (ctx, { params }) => keepItem(ctx, params.id)),
  ],
  reactions: {
    async contentTakenDown(tx, { targetType, targetId }) {
      if (targetType === 'media') await dropItems(tx, eq(galleryItems.id, targetId), { bar: true });
    },
    mediaFailed: (tx, { mediaId }) => dropItems(tx, eq(galleryItems.mediaId, mediaId)),
    // The gallery stays up, but a credit may well be the person's name.
    accountErased: (tx, { userId }) => setCredit(tx, eq(galleryItems.uploaderId, userId), ''),
  },
  commands: [keepMediaCommand],
};
