import { isLoopbackUrl } from '../../config/loopback.js';
import { requireSetting } from '../../config/requiredSettings.js';

const SMTP_TIMEOUT_MS = 15_000;

/**
 * Sends a plain-text mail through the server at SMTP_URL, over TLS unless it is on loopback.
 * The error of a refused mail has the server's `responseCode`.
 */
export async function sendMail({ recipientAddress, subject, text }) {
  const smtpUrl = requireSetting('SMTP_URL');
  // The error of `new URL` quotes its input, which holds the password.
  if (!URL.canParse(smtpUrl)) throw new Error('SMTP_URL must be an smtp:// or smtps:// URL');
  const from = requireSetting('MAIL_FROM');
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopbackUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({ from, to: { address: recipientAddress }, subject, text });
  } catch ({ code, command, responseCode }) {
    // The server's reply can quote the recipient's address, which must stay out of the log.
    const message = `SMTP delivery failed: code=${code} command=${command} responseCode=${responseCode}`;
    throw Object.assign(new Error(message), { responseCode });
  }
}
