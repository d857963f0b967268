import { accountEndpoints } from './accounts';
import { eventEndpoints } from './events';
import { feedEndpoints } from './feed';
import { galleryEndpoints } from './galleries';
import { mediaEndpoints } from './media';
import { moderationEndpoints } from './moderation';
import { notificationEndpoints } from './notifications';
import { sharingEndpoints } from './sharing';
import { systemEndpoints } from './system';
import { teamEndpoints } from './teams';
import { ticketingEndpoints } from './ticketing';
import { venueEndpoints } from './venues';

export const endpointGroups = {
  accounts: accountEndpoints,
  teams: teamEndpoints,
  notifications: notificationEndpoints,
  media: mediaEndpoints,
  moderation: moderationEndpoints,
  sharing: sharingEndpoints,
  feed: feedEndpoints,
  venues: venueEndpoints,
  galleries: galleryEndpoints,
  events: eventEndpoints,
  ticketing: ticketingEndpoints,
  system: systemEndpoints,
};

export const endpoints = {
  ...accountEndpoints,
  ...teamEndpoints,
  ...notificationEndpoints,
  ...mediaEndpoints,
  ...moderationEndpoints,
  ...sharingEndpoints,
  ...feedEndpoints,
  ...venueEndpoints,
  ...galleryEndpoints,
  ...eventEndpoints,
  ...ticketingEndpoints,
  ...systemEndpoints,
};

export type Endpoints = typeof endpoints;
