import * as z from 'zod';
import { endpoint } from '../endpoint';

export const sharingEndpoints = {
  getSharePage: endpoint({
    method: 'GET',
    path: '/s/:kind/:id',
    summary: 'The page behind a shared post, venue, promoter, event, gallery or media link',
    access: 'public',
    // Any text, so that a mangled link also gets a page that a person can read.
    params: z.object({ kind: z.string(), id: z.string() }),
    produces: 'text/html',
  }),
  getShareFont: endpoint({
    method: 'GET',
    path: '/s/fonts/:name',
    summary: 'The typeface of those pages',
    access: 'public',
    params: z.object({ name: z.enum(['regular.ttf', 'bold.ttf']) }),
    produces: 'font/ttf',
  }),
  getAppleAppLinks: endpoint({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: 'Lets the iOS app open shared links, once its ids are configured',
    access: 'public',
    reply: z.object({
      applinks: z.object({
        details: z.array(
          z.object({
            appIDs: z.array(z.string()),
            components: z.array(z.object({ '/': z.string() })),
          }),
        ),
      }),
    }),
  }),
  getAndroidAppLinks: endpoint({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: 'Lets the Android app open shared links, once its package and keys are configured',
    access: 'public',
    reply: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.literal('android_app'),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string()),
        }),
      }),
    ),
  }),
};
