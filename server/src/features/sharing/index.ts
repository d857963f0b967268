import { endpoints } from '@nightlife/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { found } from '../../core/refusal';
import { sendFont } from './fonts';
import { sendSharePage } from './sharePage';

export const sharingFeature: Feature = {
  routes: [
    route(endpoints.getSharePage, (ctx, { params }, { reply }) =>
      sendSharePage(ctx, params, reply),
    ),
    route(endpoints.getShareFont, (_, { params }, { reply }) => sendFont(params.name, reply)),
    route(endpoints.getAppleAppLinks, async ({ settings }) => {
      const appIDs = found(settings.appleAppIds, 'iOS app');
      return { applinks: { details: [{ appIDs, components: [{ '/': '/s/*' }] }] } };
    }),
    route(endpoints.getAndroidAppLinks, async ({ settings }) => {
      const { packageName, fingerprints } = found(settings.androidApp, 'Android app');
      const target = {
        namespace: 'android_app' as const,
        package_name: packageName,
        sha256_cert_fingerprints: fingerprints,
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    }),
  ],
};
