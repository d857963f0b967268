import type { Feature } from '../../core/feature';

export const teamsFeature: Feature = {};
