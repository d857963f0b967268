import * as z from 'zod';
import { endpoint } from '../endpoint';
import { authorSchema } from '../entities';
import { idField, idParams, pageOf, pageQuery, requiredTextField } from '../fields';
import { limits } from '../limits';

/** `media` is a gallery item. */
export const reportTargetTypes = ['post', 'comment', 'media', 'user'] as const;
export type ReportTargetType = (typeof reportTargetTypes)[number];

export const reportReasonField = requiredTextField(limits.reasonLength);

const reportFields = {
  targetType: z.enum(reportTargetTypes),
  targetId: idField,
  reason: reportReasonField,
};

export const moderationEndpoints = {
  createReport: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report a post, comment, gallery item or person, which also hides it from you',
    body: z.object(reportFields),
    status: 201,
    reply: z.object({ id: idField, ...reportFields }),
  }),
  blockUser: endpoint({
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Hide this person and yourself from each other',
    params: idParams,
  }),
  unblockUser: endpoint({
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Lift your block',
    params: idParams,
  }),
  listBlockedPeople: endpoint({
    method: 'GET',
    path: '/me/blocks',
    summary: 'The people you have blocked, latest first',
    query: pageQuery,
    reply: pageOf(authorSchema),
  }),
};
