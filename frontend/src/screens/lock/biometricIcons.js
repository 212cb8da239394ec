export const ICON_BY_BIOMETRIC_KIND = { face: 'scan-outline', fingerprint: 'finger-print' };
