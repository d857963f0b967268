import { endpoints } from '@nightlife/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { readEvent } from '../../views/event';
import { cancelEvent, createEvent, updateEvent } from './editing';
import { listEvents, listManagedEvents, listSavedEvents } from './lists';
import { rsvp, saveEvent, shiftRsvpCounts, unsaveEvent, withdrawRsvp } from './marks';

export const eventsFeature: Feature = {
  routes: [
    route(endpoints.listEvents, (ctx, { query }) => listEvents(ctx, query)),
    route(endpoints.listSavedEvents, (ctx, { query }) => listSavedEvents(ctx, query)),
    route(endpoints.listManagedEvents, (ctx, { query }) => listManagedEvents(ctx, query)),
    route(endpoints.getEvent, (ctx, { params }) => readEvent(ctx, params.id)),
    route(endpoints.createEvent, (ctx, { body }) => createEvent(ctx, body)),
    route(endpoints.updateEvent, (ctx, { params, body }) => updateEvent(ctx, params.id, body)),
    route(endpoints.cancelEvent, (ctx, { params }) => cancelEvent(ctx, params.id)),
    route(endpoints.rsvp, (ctx, { params }) => rsvp(ctx, params.id)),
    route(endpoints.withdrawRsvp, (ctx, { params }) => withdrawRsvp(ctx, params.id)),
    route(endpoints.saveEvent, (ctx, { params }) => saveEvent(ctx, params.id)),
    route(endpoints.unsaveEvent, (ctx, { params }) => unsaveEvent(ctx, params.id)),
  ],
  reactions: {
    accountHidden: (tx, { userId }) => shiftRsvpCounts(tx, userId, -1),
    accountRestored: (tx, { userId }) => shiftRsvpCounts(tx, userId, 1),
  },
};
