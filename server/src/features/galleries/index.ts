import type { Feature } from '../../core/feature';

export const galleriesFeature: Feature = {};
