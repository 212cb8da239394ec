import { join } from 'node:path';
import { LOOPBACK_HOST, PORTS } from '../addresses.js';
import { runCommand, runWithBackend } from './backendRunner.js';
import { ROOT_DIRECTORY } from './emulators.js';
import { printBackendSummary, printSection } from './output.js';

const EXPO_CLI_PATH = join(ROOT_DIRECTORY, 'node_modules/.bin/expo');

function runMetro({ host }) {
  printBackendSummary(host);
  printSection('App', {
    'Development build': `http://${host}:${PORTS.metro}`,
    'Browser preview': `http://localhost:${PORTS.metro}`,
  });
  console.log('\nFor a phone on this network: DWIRA_DEV_HOST=<LAN address> npm run dev\n');
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const expoArguments = ['start', '--dev-client', '--port', String(PORTS.metro), hostOption];
  return runCommand(EXPO_CLI_PATH, expoArguments, {
    cwd: join(ROOT_DIRECTORY, 'dev'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_DEV_HOST: host,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
}

await runWithBackend(runMetro, {
  devHost: process.env.DWIRA_DEV_HOST,
  additionalPorts: { metro: PORTS.metro },
});
