import { lazy } from 'react';
import { risesFromBottom, type Routes } from '../navigation/routes';
import type { FeedParams } from './params';

export const feedRoutes: Routes<FeedParams> = {
  Post: { screen: lazy(() => import('./PostScreen')), path: 'post/:id' },
  Compose: {
    screen: lazy(() => import('./ComposeScreen')),
    path: 'compose',
    parse: { special: (text) => text === 'true' },
    options: risesFromBottom,
  },
  Person: { screen: lazy(() => import('./PersonScreen')), path: 'person/:id' },
  Promoter: { screen: lazy(() => import('./PromoterScreen')), path: 'promoter/:id' },
  BarredPeople: { screen: lazy(() => import('./BarredPeopleScreen')), path: 'barred/:hostId' },
};
