import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { LOOPBACK_HOST, PORTS } from '../addresses.js';
import { startAttachmentServer } from '../attachmentServer.js';
import { startPushGatewayFake } from '../push-gateway-fake.js';
import { seedDatabase } from '../seed/seedDatabase.js';
import { startSmtpServer } from '../smtpServer.js';
import { PUSH_GATEWAY_TOKEN, resolveHosts, writeBackendSettings } from './backendSettings.js';
import {
  getEmulatorPorts,
  ROOT_DIRECTORY,
  runWithoutTriggers,
  spawnEmulators,
} from './emulators.js';
import { printMail } from './output.js';
import { assertPortsFree } from './ports.js';
import { assertPrerequisites } from './prerequisites.js';

const INTERRUPTED_EXIT_CODE = 130;

/** The servers and child processes that `runWithBackend` closes when it ends. */
const resources = [];

/** Runs `command` on the terminal of this process, and resolves to its exit code. */
export function runCommand(command, commandArguments, spawnOptions) {
  const child = spawn(command, commandArguments, { stdio: 'inherit', ...spawnOptions });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode ?? INTERRUPTED_EXIT_CODE);
  resources.push({ close: () => child.kill('SIGTERM') && exited });
  return exited;
}

function waitForInterrupt() {
  return new Promise((resolve) => {
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signalName, () => resolve(INTERRUPTED_EXIT_CODE));
    }
  });
}

async function startLocalServers(listenHost) {
  const { smtp: smtpPort, mailInbox: inboxPort, pushGateway, attachments } = PORTS;
  resources.push(
    await startSmtpServer({ host: LOOPBACK_HOST, smtpPort, inboxPort, onMail: printMail }),
    await startPushGatewayFake({
      host: listenHost,
      port: pushGateway,
      bearerToken: PUSH_GATEWAY_TOKEN,
    }),
    await startAttachmentServer({ host: listenHost, port: attachments }),
  );
}

async function startBackendAndRun(task, { devHost, additionalPorts }) {
  const { host, listenHost } = resolveHosts(devHost);
  const { smtp, mailInbox, pushGateway, attachments } = PORTS;
  const serverPorts = { smtp, mailInbox, pushGateway, attachments };
  assertPrerequisites();
  await assertPortsFree({ ...getEmulatorPorts(), ...serverPorts, ...additionalPorts });
  writeBackendSettings(join(ROOT_DIRECTORY, 'backend'), host);
  await startLocalServers(listenHost);

  console.log('Starting the Firebase emulators…');
  const interrupted = waitForInterrupt();
  const emulators = spawnEmulators(listenHost);
  resources.push(emulators);
  const crashed = emulators.exited.then(([exitCode]) => {
    throw new Error(`The emulators exited with code ${exitCode}. See firebase-debug.log.`);
  });
  const seeded = emulators.ready.then(() => runWithoutTriggers(() => seedDatabase({ host })));
  if ((await Promise.race([seeded, interrupted, crashed])) === INTERRUPTED_EXIT_CODE) {
    return INTERRUPTED_EXIT_CODE;
  }
  console.log('Backend ready');
  return Promise.race([task({ host, interrupted }), interrupted, crashed]);
}

/**
 * Starts and seeds the backend, runs `task({ host, interrupted })`, stops everything, and exits
 * with the code to which `task` resolves. `devHost` is the LAN address to serve (default:
 * loopback only), and `additionalPorts` maps service names to other ports that must be free.
 */
export async function runWithBackend(task, options = {}) {
  const exitCode = await startBackendAndRun(task, options).catch((error) => {
    console.error(error.message);
    return 1;
  });
  if (resources.length > 0) console.log('Stopping the backend…');
  await Promise.allSettled(resources.map((resource) => resource.close()));
  process.exit(exitCode);
}
