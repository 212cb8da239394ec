import { expect, test } from 'vitest';
import * as functions from '../index.js';

// `__endpoint` is the manifest entry that the Firebase CLI deploys. The default concurrency is 80.
test.each([
  ['getStatementPdf', 1],
  ['getReceiptPdf', 4],
  ['uploadIncidentPhoto', 4],
])('an instance of %s has 512 MiB and a concurrency of %i', (functionName, concurrency) => {
  expect(functions[functionName].__endpoint).toMatchObject({ availableMemoryMb: 512, concurrency });
});
