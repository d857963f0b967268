import { endpoints } from '@nightlife/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { announcing } from './announce';
import { deliverInBackground, deliverWaiting, sweepAnnouncements } from './delivery';
import { listNotifications, markRead, registerDevice } from './inbox';

export const notificationsFeature: Feature = {
  routes: [
    route(endpoints.listNotifications, (ctx, { query }) => listNotifications(ctx, query)),
    route(endpoints.markNotificationsRead, (ctx, { body }) => markRead(ctx, body.upTo)),
    route(endpoints.registerPush, (ctx, { body }) => registerDevice(ctx, body.token)),
  ],
  reactions: announcing,
  sweeps: [deliverWaiting, sweepAnnouncements],
  async start(runtime) {
    await deliverInBackground(runtime);
    return [];
  },
};
