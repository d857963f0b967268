import * as z from 'zod';
import { authorSchema, hostTypeSchema } from '../entities';
import { idField, instantSchema, mobileField } from '../fields';

export const MAX_PENDING_INVITATIONS = 50;

export const invitedRoles = ['manager', 'photographer'] as const;
export type InvitedRole = (typeof invitedRoles)[number];

export const teamRoleSchema = z.enum(['owner', ...invitedRoles]);
export type TeamRole = z.infer<typeof teamRoleSchema>;

/** The public face of a venue or promoter. */
export const hostSchema = authorSchema.extend({ type: hostTypeSchema });
export type Host = z.infer<typeof hostSchema>;

/** A venue or promoter that the viewer runs or shoots for. */
export const myHostSchema = hostSchema.extend({ role: teamRoleSchema, canManage: z.boolean() });
export type MyHost = z.infer<typeof myHostSchema>;

export const invitationInputSchema = z.object({ mobile: mobileField, role: z.enum(invitedRoles) });

/** The same whether or not the number has an account. */
export const sentInvitationSchema = z.object({
  id: idField,
  maskedMobile: z.string(),
  role: z.enum(invitedRoles),
  createdAt: instantSchema,
});
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

export const receivedInvitationSchema = z.object({
  id: idField,
  host: hostSchema,
  role: z.enum(invitedRoles),
  createdAt: instantSchema,
});
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

export const teamMemberSchema = z.object({
  person: authorSchema,
  role: teamRoleSchema,
  canRemove: z.boolean(),
});

export const teamSchema = z.object({
  host: hostSchema,
  members: z.array(teamMemberSchema),
  invitations: z.array(sentInvitationSchema),
});
export type Team = z.infer<typeof teamSchema>;
