import * as z from 'zod';
import { endpoint } from '../endpoint';
import { moodSchema } from '../entities';
import { areaFields, idField, idParams, pageFields, pageOf, pageQuery, queryList } from '../fields';
import { eventChangesSchema, eventSchema, newEventSchema, whenField } from './event';

const hostFields = { venueId: idField.optional(), promoterId: idField.optional() };

const onEvent = <const Method extends 'GET' | 'POST' | 'PUT' | 'DELETE'>(
  method: Method,
  subPath: string,
  summary: string,
) =>
  endpoint({
    method,
    path: `/events/:id${subPath}`,
    summary,
    params: idParams,
    reply: eventSchema,
  });

export const eventEndpoints = {
  listEvents: endpoint({
    method: 'GET',
    path: '/events',
    summary: 'Published events by start time; without `when`, those yet to start',
    query: z.object({
      ...areaFields,
      ...hostFields,
      ...pageFields,
      mood: queryList(moodSchema).optional(),
      when: whenField.optional(),
    }),
    reply: pageOf(eventSchema),
  }),
  listSavedEvents: endpoint({
    method: 'GET',
    path: '/me/favourites/events',
    summary: 'Events you saved: the soonest first, then those that are over',
    query: pageQuery,
    reply: pageOf(eventSchema),
  }),
  listManagedEvents: endpoint({
    method: 'GET',
    path: '/me/managed-events',
    summary: "Your teams' events with their drafts: the soonest first, then those that are over",
    query: z.object({ ...hostFields, ...pageFields }),
    reply: pageOf(eventSchema),
  }),
  createEvent: endpoint({
    method: 'POST',
    path: '/events',
    summary: "Create an event, as the venue's manager or a promoter whom it approved",
    body: newEventSchema,
    reply: eventSchema,
    status: 201,
    idempotent: true,
  }),
  updateEvent: endpoint({
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Edit or publish an event',
    params: idParams,
    body: eventChangesSchema,
    reply: eventSchema,
  }),
  getEvent: onEvent('GET', '', 'One event; a draft only for its team'),
  cancelEvent: onEvent('POST', '/cancel', 'Cancel an event, void its tickets, refund its orders'),
  rsvp: onEvent('PUT', '/rsvp', 'Say that you are going'),
  withdrawRsvp: onEvent('DELETE', '/rsvp', 'Take back your RSVP'),
  saveEvent: onEvent('PUT', '/save', 'Keep an event in Favourites'),
  unsaveEvent: onEvent('DELETE', '/save', 'Take an event out of Favourites'),
};
