import { onTestFinished, vi } from 'vitest';
import { LOOPBACK_HOST } from '../../../dev/addresses.js';
import { startSmtpServer } from '../../../dev/smtpServer.js';

export const OPERATOR_EMAIL = 'operator@example.com';

/** Starts an SMTP server for the current test, and points the mail settings at it. */
export async function startMailServer({ host = LOOPBACK_HOST, onMail } = {}) {
  const mails = [];
  const server = await startSmtpServer({
    host,
    smtpPort: 0,
    inboxPort: 0,
    onMail: onMail ?? ((mail) => mails.push(mail)),
  });
  onTestFinished(server.close);
  vi.stubEnv('SMTP_URL', `smtp://${host}:${server.smtpPort}`);
  vi.stubEnv('MAIL_FROM', 'Dwira <no-reply@example.com>');
  vi.stubEnv('OPERATOR_EMAIL', OPERATOR_EMAIL);
  return { mails, close: server.close };
}
