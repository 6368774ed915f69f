import type { RoutePlugin } from './route-plugin';

/** The files by which iOS and Android open share links in the app. Empty until configured. */
export const appLinkRoutes: RoutePlugin = async (server, { settings }) => {
  const { iosAppId, androidPackage, androidCertFingerprints } = settings;

  server.get('/.well-known/apple-app-site-association', async () => ({
    applinks: { details: iosAppId ? [{ appIDs: [iosAppId], components: [{ '/': '/s/*' }] }] : [] },
  }));

  server.get('/.well-known/assetlinks.json', async () => {
    if (androidCertFingerprints.length === 0) return [];
    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidCertFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
};
