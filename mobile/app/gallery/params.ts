export type GalleryParams = {
  PastEvents: { venueId?: string; promoterId?: string } | undefined;
  Gallery: { eventId: string };
  GalleryItem: { id: string };
  GalleryUpload: { eventId: string };
  RemovalRequests: undefined;
};
