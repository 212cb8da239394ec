import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

async function parseMail(stream, session) {
  const { from, subject, text, html } = await simpleParser(stream);
  const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
  return { from: from?.value[0].address, to: recipients, subject, text, html: html || null };
}

function createInboxServer(mails) {
  return createServer((request, response) => {
    if (request.method !== 'GET' || request.url !== '/mails') {
      response.writeHead(404).end();
      return;
    }
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(mails));
  });
}

/**
 * Starts an SMTP server that delivers nothing. Each mail, `{ from, to: [address], subject, text,
 * html }`, goes to `onMail` and is listed by `GET /mails` on `inboxPort`. A port of 0 is
 * ephemeral; the result has the ports in use.
 */
export async function startSmtpServer({ host, smtpPort, inboxPort, onMail }) {
  const mails = [];
  const inboxServer = createInboxServer(mails);
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseMail(stream, session)
        .then((mail) => {
          mails.push(mail);
          onMail?.(mail);
        })
        .then(() => callback(), callback);
    },
  });
  // SMTPServer also emits the socket errors of its clients, which must not end the process.
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));

  async function close() {
    await Promise.all(
      [smtpServer, inboxServer].map((server) => new Promise((resolve) => server.close(resolve))),
    );
  }

  try {
    await once(smtpServer.listen(smtpPort, host), 'listening');
    await once(inboxServer.listen(inboxPort, host), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  return {
    smtpPort: smtpServer.server.address().port,
    inboxPort: inboxServer.address().port,
    close,
  };
}
