import * as z from 'zod';
import { endpoint } from '../endpoint';
import { mediaSchema } from '../entities';
import { idParams } from '../fields';

export const mediaFileNames = ['photo.jpg', 'video.mp4', 'display.jpg', 'thumb.jpg'] as const;
export type MediaFileName = (typeof mediaFileNames)[number];

export const mediaEndpoints = {
  uploadMedia: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload one photo or video, to attach within 7 days',
    upload: true,
    status: 201,
    reply: mediaSchema,
  }),
  getMedia: endpoint({
    method: 'GET',
    path: '/media/:id',
    summary: 'One of your own uploads, to learn when its conversion has ended',
    params: idParams,
    reply: mediaSchema,
  }),
  getMediaFile: endpoint({
    method: 'GET',
    path: '/files/:fileKey/:name',
    summary: 'The file behind a media URL, whole or by range',
    access: 'public',
    params: z.object({ fileKey: z.string().regex(/^[0-9a-f]{32}$/), name: z.enum(mediaFileNames) }),
    produces: '*/*',
  }),
};
