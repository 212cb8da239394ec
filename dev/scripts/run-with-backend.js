import { runCommand, runWithBackend } from './backendRunner.js';

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node dev/scripts/run-with-backend.js <command> [arguments...]');
  process.exit(2);
}

await runWithBackend(() => runCommand(command, commandArguments));
