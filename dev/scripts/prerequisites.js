import { spawnSync } from 'node:child_process';

const PREREQUISITES = [
  {
    command: 'java',
    versionFlag: '-version',
    hint: 'Install a Java runtime, version 17 or later.',
  },
  {
    command: 'firebase',
    versionFlag: '--version',
    hint: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  },
];

/** Throws an error that names each prerequisite that does not run in `environment`. */
export function assertPrerequisites(environment = process.env) {
  const messages = PREREQUISITES.filter(
    ({ command, versionFlag }) =>
      spawnSync(command, [versionFlag], { env: environment }).status !== 0,
  ).map(({ command, hint }) => `Missing prerequisite: \`${command}\` does not run. ${hint}`);
  if (messages.length > 0) throw new Error(messages.join('\n'));
}
