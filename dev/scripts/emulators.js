import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses.js';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const STARTUP_TIMEOUT_MS = 45_000;
const READY_MESSAGE = 'All emulators ready';

/** Warnings, errors and the Auth emulator's password reset links. */
const IMPORTANT_LINE = /⚠|⬢|error|fail|To reset the password|^>\s+at /i;

/** Warnings that every start prints and that need no action. */
const EXPECTED_WARNING =
  /drop support for Java|Env variable override|Emulator UI is not starting|requested "node" version|not currently authenticated/;

function readFirebaseConfig() {
  return JSON.parse(readFileSync(join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'));
}

/** Returns a map of emulator name to the port that firebase.json gives it. */
export function getEmulatorPorts() {
  const entries = Object.entries(readFirebaseConfig().emulators);
  return Object.fromEntries(
    entries.filter(([, { port }]) => port).map(([name, { port }]) => [name, port]),
  );
}

/** The CLI has no host option, and resolves paths from the directory of its configuration file. */
function writeEmulatorConfig(listenHost) {
  const config = readFirebaseConfig();
  for (const emulatorName of EMULATOR_NAMES) config.emulators[emulatorName].host = listenHost;
  const configPath = join(ROOT_DIRECTORY, '.env.emulators.json');
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

/**
 * Spawns the emulators. `ready` resolves when they accept requests, `exited` when the CLI has
 * ended, and `close()` stops them. The full output is in firebase-debug.log.
 */
export function spawnEmulators(listenHost) {
  const configPath = writeEmulatorConfig(listenHost);
  const options = [
    '--only',
    EMULATOR_NAMES.join(),
    '--project',
    PROJECT_ID,
    '--config',
    configPath,
  ];
  const child = spawn('firebase', ['emulators:start', ...options], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
    stdio: ['ignore', 'pipe', 'pipe'],
    // A second SIGINT makes the CLI exit without stopping Java. In a process group of its own it
    // receives only the one from close(), however often Ctrl-C is pressed.
    detached: true,
  });
  const exited = once(child, 'exit');
  // An uncaught exception ends this process without a call to close().
  process.once('exit', () => child.kill('SIGINT'));
  const ready = new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (line.includes(READY_MESSAGE)) resolve();
        if (IMPORTANT_LINE.test(line) && !EXPECTED_WARNING.test(line)) console.error(line);
      });
    }
  });

  async function close() {
    // The CLI stops Java only once it has registered that emulator, so startup must end first.
    await Promise.race([ready, exited, delay(STARTUP_TIMEOUT_MS)]);
    child.kill('SIGINT');
    await exited;
    rmSync(configPath, { force: true });
  }

  return { ready, exited, close };
}

async function callHub(actionName) {
  const url = `http://${LOOPBACK_HOST}:${PORTS.hub}/functions/${actionName}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`${actionName} returned HTTP ${response.status}`);
}

/** Runs `action` while Firestore writes fire no trigger. */
export async function runWithoutTriggers(action) {
  await callHub('disableBackgroundTriggers');
  try {
    return await action();
  } finally {
    await callHub('enableBackgroundTriggers');
  }
}
