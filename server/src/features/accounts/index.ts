import { endpoints } from '@nightlife/contract';
import { eq } from 'drizzle-orm';
import { sessions } from '../../core/database/schema';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { sweepCodes } from './codes';
import { claimOrganiserGrant, grantOrganiser, grantOrganiserCommand } from './organisers';
import { readUser } from './profile';
import { sendContactCode, updateProfile } from './profileChanges';
import { endSessions, sweepSessions } from './sessions';
import { sendSignInCode, signIn } from './signIn';
import { deactivate, setSuspension, sweepAccounts } from './standing';

const standInRoutes = [
  route(endpoints.grantOrganiser, (ctx, { body }) => grantOrganiser(ctx, body.mobile)),
];

export const accountsFeature: Feature = {
  routes: [
    route(endpoints.requestCode, (ctx, { body }, { request }) =>
      sendSignInCode(ctx, body.mobile, request.ip),
    ),
    route(endpoints.verifyCode, (ctx, { body }) => signIn(ctx, body)),
    route(endpoints.signOut, (ctx) => endSessions(ctx, eq(sessions.id, ctx.viewer.sessionId))),
    route(endpoints.getMe, (ctx) => readUser(ctx, ctx.viewer.id)),
    route(endpoints.requestContactCode, (ctx, { body }, { request }) =>
      sendContactCode(ctx, body, request.ip),
    ),
    route(endpoints.updateMe, (ctx, { body }) => updateProfile(ctx, body)),
    route(endpoints.deactivate, deactivate),
  ],
  reactions: { mobileClaimed: claimOrganiserGrant, suspensionSet: setSuspension },
  sweeps: [sweepCodes, sweepSessions, sweepAccounts],
  commands: [grantOrganiserCommand],
  start: (runtime) => (runtime.context().settings.mode === 'stand-in' ? standInRoutes : []),
};
