import { lazy } from 'react';
import type { Routes } from '../navigation/routes';
import type { GalleryParams } from './params';

export const galleryRoutes: Routes<GalleryParams> = {
  PastEvents: { screen: lazy(() => import('./PastEventsScreen')), path: 'past-events' },
  Gallery: { screen: lazy(() => import('./GalleryScreen')), path: 'gallery/:eventId' },
  GalleryItem: { screen: lazy(() => import('./GalleryItemScreen')), path: 'media/:id' },
  GalleryUpload: {
    screen: lazy(() => import('./GalleryUploadScreen')),
    path: 'gallery/:eventId/upload',
  },
  RemovalRequests: {
    screen: lazy(() => import('./RemovalRequestsScreen')),
    path: 'removal-requests',
  },
};
