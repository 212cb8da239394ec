import { runWithBackend } from './backendRunner.js';
import { printBackendSummary } from './output.js';

await runWithBackend(
  ({ host, interrupted }) => {
    printBackendSummary(host);
    console.log('\nPress Ctrl-C to stop.');
    return interrupted;
  },
  { devHost: process.env.DWIRA_DEV_HOST },
);
