import * as z from 'zod';
import { endpoint } from '../endpoint';
import { idField, pageOf, pageQuery } from '../fields';
import { notificationSchema } from './notification';

export const notificationEndpoints = {
  listNotifications: endpoint({
    method: 'GET',
    path: '/me/notifications',
    summary: 'Your notifications, newest first',
    query: pageQuery,
    reply: pageOf(notificationSchema).extend({ unreadCount: z.int() }),
  }),
  markNotificationsRead: endpoint({
    method: 'PUT',
    path: '/me/notifications/read',
    summary: 'Mark a notification and all older ones as read',
    body: z.object({ upTo: idField }),
  }),
  registerPush: endpoint({
    method: 'PUT',
    path: '/me/push',
    summary: 'Send pushes to this device until this sign-in ends',
    body: z.object({ token: z.string().regex(/^[!-~]{1,1024}$/) }),
  }),
};
