import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK_HOST } from '../addresses.js';
import { startSmtpServer } from '../smtpServer.js';

test.each(['smtpPort', 'inboxPort'])('a busy %s rejects the start', async (portName) => {
  const options = { host: LOOPBACK_HOST, smtpPort: 0, inboxPort: 0 };
  const server = await startSmtpServer(options);
  onTestFinished(server.close);

  const secondStart = startSmtpServer({ ...options, [portName]: server[portName] });

  await expect(secondStart).rejects.toMatchObject({ code: 'EADDRINUSE' });
});
