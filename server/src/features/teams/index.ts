import { endpoints } from '@nightlife/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { approvePromoter, listApprovals, withdrawApproval } from './approvals';
import { listMyHosts } from './hosts';
import {
  acceptInvitation,
  claimInvitations,
  deleteInvitation,
  invite,
  listMyInvitations,
} from './invitations';
import { dropSuccessors, readTeam, removeMember } from './members';

export const teamsFeature: Feature = {
  routes: [
    route(endpoints.listMyHosts, listMyHosts),
    route(endpoints.getTeam, (ctx, { params }) => readTeam(ctx, params.id)),
    route(endpoints.removeTeamMember, (ctx, { params }) =>
      removeMember(ctx, params.id, params.userId),
    ),
    route(endpoints.inviteToTeam, (ctx, { params, body }) => invite(ctx, params.id, body)),
    route(endpoints.listMyInvitations, listMyInvitations),
    route(endpoints.acceptInvitation, (ctx, { params }) => acceptInvitation(ctx, params.id)),
    route(endpoints.deleteInvitation, (ctx, { params }) => deleteInvitation(ctx, params.id)),
    route(endpoints.listApprovals, (ctx, { params }) => listApprovals(ctx, params.id)),
    route(endpoints.approvePromoter, (ctx, { params }) =>
      approvePromoter(ctx, params.id, params.promoterId),
    ),
    route(endpoints.withdrawApproval, (ctx, { params }) =>
      withdrawApproval(ctx, params.id, params.promoterId),
    ),
  ],
  reactions: { mobileClaimed: claimInvitations, accountErased: dropSuccessors },
};
