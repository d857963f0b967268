import * as z from 'zod';
import { endpoint } from '../endpoint';
import { idField, idParams, pageFields, pageOf, textField } from '../fields';
import { limits } from '../limits';
import { promoterInputSchema, promoterSchema } from './promoter';
import {
  hostSchema,
  invitationInputSchema,
  myHostSchema,
  receivedInvitationSchema,
  sentInvitationSchema,
  teamSchema,
} from './team';

const approvalParams = idParams.extend({ promoterId: idField });

export const teamEndpoints = {
  createPromoter: endpoint({
    method: 'POST',
    path: '/promoters',
    summary: 'Create a promoter profile, as an organiser',
    body: promoterInputSchema,
    reply: promoterSchema,
    status: 201,
  }),
  listPromoters: endpoint({
    method: 'GET',
    path: '/promoters',
    summary: 'Promoters by name',
    query: z.object({ q: textField(limits.searchLength).optional(), ...pageFields }),
    reply: pageOf(promoterSchema),
  }),
  getPromoter: endpoint({
    method: 'GET',
    path: '/promoters/:id',
    summary: 'A promoter profile',
    params: idParams,
    reply: promoterSchema,
  }),
  updatePromoter: endpoint({
    method: 'PATCH',
    path: '/promoters/:id',
    summary: 'Change a promoter profile',
    params: idParams,
    body: promoterInputSchema.partial(),
    reply: promoterSchema,
  }),

  approvePromoter: endpoint({
    method: 'PUT',
    path: '/venues/:id/promoters/:promoterId',
    summary: 'Let a promoter put on events at a venue',
    params: approvalParams,
  }),
  withdrawApproval: endpoint({
    method: 'DELETE',
    path: '/venues/:id/promoters/:promoterId',
    summary: 'Stop a promoter from putting on new events at a venue',
    params: approvalParams,
  }),
  listApprovals: endpoint({
    method: 'GET',
    path: '/teams/:id/approvals',
    summary: 'The promoters that a venue approved, or the venues that approved a promoter',
    params: idParams,
    reply: pageOf(hostSchema),
  }),

  listMyHosts: endpoint({
    method: 'GET',
    path: '/me/hosts',
    summary: 'The venues and promoters that you run or shoot for',
    reply: pageOf(myHostSchema),
  }),
  getTeam: endpoint({
    method: 'GET',
    path: '/teams/:id',
    summary: 'The team of the venue or promoter with this id, for its managers',
    params: idParams,
    reply: teamSchema,
  }),
  inviteToTeam: endpoint({
    method: 'POST',
    path: '/teams/:id/invitations',
    summary: 'Invite a number to be a manager or photographer',
    params: idParams,
    body: invitationInputSchema,
    reply: sentInvitationSchema,
    status: 201,
  }),
  removeTeamMember: endpoint({
    method: 'DELETE',
    path: '/teams/:id/members/:userId',
    summary: 'Remove someone from a team, or leave it',
    params: idParams.extend({ userId: idField }),
  }),
  listMyInvitations: endpoint({
    method: 'GET',
    path: '/me/invitations',
    summary: 'Invitations that wait for your answer',
    reply: pageOf(receivedInvitationSchema),
  }),
  acceptInvitation: endpoint({
    method: 'POST',
    path: '/invitations/:id/accept',
    summary: 'Join the team that invited you',
    params: idParams,
  }),
  deleteInvitation: endpoint({
    method: 'DELETE',
    path: '/invitations/:id',
    summary: "Decline your invitation, or withdraw one of your team's",
    params: idParams,
  }),
};
