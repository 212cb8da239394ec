import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { expect, test, vi } from 'vitest';
import { connectAdmin } from '../../../dev/admin.js';
import {
  buildAllocation,
  buildCharge,
  buildPayment,
} from '../../../dev/testing/documentBuilders.js';
import { writeDocuments } from '../../../dev/testing/emulatorData.js';
import { loadLedger, loadReceipt } from '../../services/ledger.js';

vi.mock('firebase-functions/logger');

connectAdmin('demo-ledger');

const REFUSAL = { details: { reason: 'ledger_malformed' } };

test('the id of each malformed charge is logged', async () => {
  const unitId = randomUUID();
  const malformedIds = [randomUUID(), randomUUID()].sort();
  const charges = malformedIds.map((id) => buildCharge({ id, unitId, amountCents: '1200' }));
  await writeDocuments({ charges });

  await expect(loadLedger(unitId)).rejects.toMatchObject(REFUSAL);

  expect(logger.error).toHaveBeenCalledWith(expect.any(String), {
    collection: 'charges',
    malformedIds,
  });
});

test('the id of a payment whose allocations exceed its amount is logged', async () => {
  const payment = buildPayment({ amountCents: 100 });
  const allocation = buildAllocation({ paymentId: payment.id, amountCents: 101 });
  await writeDocuments({ payments: [payment], allocations: [allocation] });

  await expect(loadReceipt(payment.id, payment.unitId)).rejects.toMatchObject(REFUSAL);

  expect(logger.error).toHaveBeenCalledWith(expect.any(String), {
    collection: 'payments',
    malformedIds: [payment.id],
  });
});
