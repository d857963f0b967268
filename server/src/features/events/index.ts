import type { Feature } from '../../core/feature';

export const eventsFeature: Feature = {};
