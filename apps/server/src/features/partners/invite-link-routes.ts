import { getInvitePath, inviteCodeSchema } from '@pcos/core';
import { z } from 'zod';
import type { App } from '../../http/app';
import type { AppLinks } from './app-links';
import { renderInvitePage } from './invite-page';

const INVITE_PATH_PATTERN = getInvitePath('*');
const UNDOCUMENTED = { schema: { hide: true } };

const INVITE_PAGE_OPTIONS = {
  schema: { hide: true, params: z.object({ '*': z.string() }) },
  // The request log, at level `info`, would record the code in the URL.
  logLevel: 'warn',
} as const;

/** Registers the public routes behind an invite link: the association files and the fallback page. */
export function registerInviteLinkRoutes(app: App, appLinks: AppLinks = {}): void {
  const { appleAppId, android } = appLinks;

  // The page never reads the database, so it neither redeems a code nor reveals whether one exists.
  app.get(INVITE_PATH_PATTERN, INVITE_PAGE_OPTIONS, (request, reply) => {
    const { data: code, success } = inviteCodeSchema.safeParse(request.params['*']);
    return reply
      .code(success ? 200 : 404)
      .header('cache-control', 'no-store')
      .type('text/html; charset=utf-8')
      .send(renderInvitePage(code, appLinks));
  });

  if (appleAppId) {
    app.get('/.well-known/apple-app-site-association', UNDOCUMENTED, () => ({
      applinks: { details: [{ appIDs: [appleAppId], components: [{ '/': INVITE_PATH_PATTERN }] }] },
    }));
  }

  if (android) {
    app.get('/.well-known/assetlinks.json', UNDOCUMENTED, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.certificateFingerprints,
        },
      },
    ]);
  }
}
