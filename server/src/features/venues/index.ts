import type { Feature } from '../../core/feature';

export const venuesFeature: Feature = {};
