import { getFunctionsBaseUrl, LOOPBACK_HOST, PORTS } from '../addresses.js';
import { TEST_INVITATION, TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../testLogins.js';

export function printSection(title, valuesByLabel) {
  console.log(`\n${title}`);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    console.log(`  ${label.padEnd(22)}${value}`);
  }
}

export function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to.join(', ')}: ${subject}\n${text}`);
}

export function printBackendSummary(host) {
  const publicPagesUrl = `${getFunctionsBaseUrl(host)}/servePublicPages`;
  printSection('Addresses', {
    Auth: `http://${host}:${PORTS.auth}`,
    Firestore: `http://${host}:${PORTS.firestore}`,
    Functions: getFunctionsBaseUrl(host),
    'Sent mail': `http://${LOOPBACK_HOST}:${PORTS.mailInbox}/mails`,
    Invitation: `${publicPagesUrl}/invite/${TEST_INVITATION.token}`,
  });
  const logins = Object.values(TEST_LOGINS).map(({ email, description }) => [email, description]);
  printSection(`Test logins (password: ${TEST_LOGIN_PASSWORD})`, Object.fromEntries(logins));
}
