import { lazy } from 'react';
import type { Routes } from '../navigation/routes';
import type { MediaParams } from './params';

export const mediaRoutes: Routes<MediaParams> = {
  BlockedPeople: { screen: lazy(() => import('./BlockedPeopleScreen')), path: 'profile/blocked' },
};
