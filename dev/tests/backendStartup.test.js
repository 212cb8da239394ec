import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK_HOST } from '../addresses.js';
import { resolveHosts, writeBackendSettings } from '../scripts/backendSettings.js';
import { assertPortsFree } from '../scripts/ports.js';
import { assertPrerequisites } from '../scripts/prerequisites.js';

function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'dwira-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

async function startServer() {
  const server = createServer();
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return { server, port: server.address().port };
}

test('a busy port is named with its service', async () => {
  const { server, port } = await startServer();
  onTestFinished(() => server.close());

  await expect(assertPortsFree({ metro: port })).rejects.toThrow(`${port} (metro)`);
});

test('a released port is accepted', async () => {
  const { server, port } = await startServer();
  await once(server.close(), 'close');

  await expect(assertPortsFree({ metro: port })).resolves.toBeUndefined();
});

test.each(['java', 'firebase'])('a missing %s is named', (command) => {
  const environment = { PATH: createTemporaryDirectory() };

  expect(() => assertPrerequisites(environment)).toThrow(`\`${command}\` does not run`);
});

test('the backend binds loopback by default', () => {
  expect(resolveHosts(undefined)).toEqual({ host: LOOPBACK_HOST, listenHost: LOOPBACK_HOST });
});

test('a LAN address selects every interface', () => {
  expect(resolveHosts('192.0.2.10')).toEqual({ host: '192.0.2.10', listenHost: '0.0.0.0' });
});

test.each(['http://192.0.2.10', '192.0.2.10:8081', '0.0.0.0'])(
  'DWIRA_DEV_HOST=%s is refused',
  (setting) => {
    expect(() => resolveHosts(setting)).toThrow('DWIRA_DEV_HOST must be the IPv4 address');
  },
);

test('only the addresses that the app opens follow the host', () => {
  const directory = createTemporaryDirectory();

  writeBackendSettings(directory, '192.0.2.10');

  expect(parseEnv(readFileSync(join(directory, '.env.local'), 'utf8'))).toMatchObject({
    FUNCTIONS_BASE_URL: 'http://192.0.2.10:5001/demo-dwira/europe-west1',
    PUSH_GATEWAY_URL: 'http://127.0.0.1:8088',
  });
});
