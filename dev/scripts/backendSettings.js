import { writeFileSync } from 'node:fs';
import { isIPv4 } from 'node:net';
import { join } from 'node:path';
import { getFunctionsBaseUrl, LOOPBACK_HOST, PORTS } from '../addresses.js';

const ALL_INTERFACES_HOST = '0.0.0.0';

export const PUSH_GATEWAY_TOKEN = 'development-gateway-token';

/**
 * Returns the `host` at which the app reaches the backend, and the `listenHost` to bind. With a
 * LAN address the servers bind every interface, because the tools still connect over loopback.
 */
export function resolveHosts(devHostSetting) {
  const host = devHostSetting?.trim() || LOOPBACK_HOST;
  if (!isIPv4(host) || host === ALL_INTERFACES_HOST) {
    throw new RangeError(
      `DWIRA_DEV_HOST must be the IPv4 address of this computer, such as 192.168.1.20, received "${host}"`,
    );
  }
  return { host, listenHost: host === LOOPBACK_HOST ? LOOPBACK_HOST : ALL_INTERFACES_HOST };
}

function writeDotenvFile(filePath, variables) {
  const lines = Object.entries(variables).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(filePath, lines.join(''));
}

/** Writes the two Git-ignored files from which the Functions emulator reads its settings. */
export function writeBackendSettings(backendDirectory, host) {
  writeDotenvFile(join(backendDirectory, '.env.local'), {
    METADATA_SERVER_DETECTION: 'none',
    FUNCTIONS_BASE_URL: getFunctionsBaseUrl(host),
    PUBLIC_BASE_URL: `${getFunctionsBaseUrl(host)}/servePublicPages`,
    // Only the functions call the gateway and the SMTP server, and they require TLS off loopback.
    PUSH_GATEWAY_URL: `http://${LOOPBACK_HOST}:${PORTS.pushGateway}`,
    MAIL_FROM: 'Dwira <no-reply@example.com>',
    OPERATOR_NAME: 'Dwira Development',
    OPERATOR_EMAIL: 'privacy@example.com',
    APPLICATION_ID: 'ma.dwira.app',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS:
      '00:11:22:33:44:55:66:77:88:99:AA:BB:CC:DD:EE:FF:00:11:22:33:44:55:66:77:88:99:AA:BB:CC:DD:EE:FF',
    APP_STORE_URL: 'https://example.com/app-store',
    PLAY_STORE_URL: 'https://example.com/play-store',
  });
  writeDotenvFile(join(backendDirectory, '.secret.local'), {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    PUSH_GATEWAY_TOKEN,
  });
}
