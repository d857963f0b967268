import multipart from '@fastify/multipart';
import { endpoints } from '@nightlife/contract';
import { and, eq } from 'drizzle-orm';
import type { ViewerContext } from '../../core/context';
import { media } from '../../core/database/schema';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { found } from '../../core/refusal';
import { mediaView } from '../../views/media';
import { sweepUploadLog } from './allowance';
import { serveFile } from './files';
import { createLanes } from './lanes';
import { FORM_LIMITS } from './receive';
import { releaseUploads, releaseUploadsOf, sweepUnusedUploads } from './release';
import { sweepRemovals } from './removals';
import { sweepScratch } from './scratch';
import { uploadMedia } from './upload';
import { startConverter } from './video/converter';

async function readOwnUpload({ db, origin, viewer }: ViewerContext, id: string) {
  const [upload] = await db
    .select()
    .from(media)
    .where(and(eq(media.id, id), eq(media.uploaderId, viewer.id)));
  return mediaView(origin, found(upload, 'upload'));
}

export const mediaFeature: Feature = {
  routes: [
    route(endpoints.getMedia, (ctx, { params }) => readOwnUpload(ctx, params.id)),
    route(endpoints.getMediaFile, (ctx, { params }, http) => serveFile(ctx, params, http)),
  ],
  reactions: {
    mediaReleased: (tx, { mediaIds }) => releaseUploads(tx, mediaIds),
    accountErased: releaseUploadsOf,
  },
  sweeps: [sweepUnusedUploads, sweepRemovals, sweepUploadLog, sweepScratch],
  async start(runtime) {
    await runtime.app.register(multipart, { limits: FORM_LIMITS });
    const lanes = createLanes();
    const converter = startConverter(runtime);
    return [
      route(endpoints.uploadMedia, async (ctx, _, { request }) => {
        const upload = await uploadMedia(ctx, request, lanes);
        if (upload.status === 'processing') converter.wake();
        return upload;
      }),
    ];
  },
};
