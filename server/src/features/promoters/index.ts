import type { Feature } from '../../core/feature';

export const promotersFeature: Feature = {};
