import type { Feature } from '../../core/feature';

export const ticketingFeature: Feature = {};
