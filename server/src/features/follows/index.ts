import type { Feature } from '../../core/feature';

export const followsFeature: Feature = {};
