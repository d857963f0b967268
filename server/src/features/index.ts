import type { Feature } from '../core/feature';
import { accountsFeature } from './accounts';
import { eventsFeature } from './events';
import { followsFeature } from './follows';
import { galleriesFeature } from './galleries';
import { mediaFeature } from './media';
import { moderationFeature } from './moderation';
import { notificationsFeature } from './notifications';
import { placesFeature } from './places';
import { postsFeature } from './posts';
import { promotersFeature } from './promoters';
import { sharingFeature } from './sharing';
import { systemFeature } from './system';
import { teamsFeature } from './teams';
import { ticketingFeature } from './ticketing';
import { venuesFeature } from './venues';

/** Reactions run in this order, so teams and uploads still stand while the others read them. */
export const features: Feature[] = [
  postsFeature,
  venuesFeature,
  followsFeature,
  placesFeature,
  promotersFeature,
  eventsFeature,
  ticketingFeature,
  galleriesFeature,
  moderationFeature,
  sharingFeature,
  notificationsFeature,
  teamsFeature,
  mediaFeature,
  accountsFeature,
  systemFeature,
];
