import { endpoints } from '@nightlife/contract';
import { eq } from 'drizzle-orm';
import { reports } from '../../core/database/schema';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { blockUser, listBlockedPeople, unblockUser } from './blocks';
import { createReport } from './reports';
import { reportsCommand } from './reportsCommand';

export const moderationFeature: Feature = {
  routes: [
    route(endpoints.createReport, (ctx, { body }) => createReport(ctx, body)),
    route(endpoints.blockUser, (ctx, { params }) => blockUser(ctx, params.id)),
    route(endpoints.unblockUser, (ctx, { params }) => unblockUser(ctx, params.id)),
    route(endpoints.listBlockedPeople, (ctx, { query }) => listBlockedPeople(ctx, query)),
  ],
  reactions: {
    accountErased: ({ db }, { userId }) => db.delete(reports).where(eq(reports.targetId, userId)),
  },
  commands: [reportsCommand],
};
