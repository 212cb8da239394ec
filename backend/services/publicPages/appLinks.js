import { requireSetting } from '../../config/requiredSettings.js';

/** Only invitations open the app. The other pages stay in the browser. */
export function buildAppleAppSiteAssociation() {
  const appId = `${requireSetting('APPLE_TEAM_ID')}.${requireSetting('APPLICATION_ID')}`;
  return { applinks: { details: [{ appIDs: [appId], components: [{ '/': '/invite/*' }] }] } };
}

export function buildAndroidAssetLinks() {
  const fingerprints = requireSetting('ANDROID_CERTIFICATE_FINGERPRINTS').toUpperCase();
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: requireSetting('APPLICATION_ID'),
        sha256_cert_fingerprints: fingerprints.split(/[\s,]+/).filter(Boolean),
      },
    },
  ];
}
