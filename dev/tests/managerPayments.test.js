import { expect, test } from 'vitest';
import { findDocuments, loadDocument } from '../manager/documents.js';
import { recordPayment, reversePayment } from '../manager/index.js';
import {
  buildAllocation,
  buildBuilding,
  buildCharge,
  buildPayment,
  buildUnit,
} from '../testing/documentBuilders.js';
import { writeDocuments } from '../testing/emulatorData.js';

async function createUnitWithCharges(...chargeOverrides) {
  const building = buildBuilding();
  const unit = buildUnit({ buildingId: building.id });
  const charges = chargeOverrides.map((fields) => buildCharge({ unitId: unit.id, ...fields }));
  await writeDocuments({ buildings: [building], units: [unit], charges });
  return { unitId: unit.id, charges };
}

async function loadPaidCents(charges) {
  const storedCharges = await Promise.all(charges.map(({ id }) => loadDocument('charges', id)));
  return storedCharges.map((charge) => charge.paidCents);
}

test('a payment goes to the oldest unpaid charge first', async () => {
  const { unitId, charges } = await createUnitWithCharges(
    { dueDate: '2026-02-15', amountCents: 120_000 },
    { dueDate: '2026-01-15', amountCents: 80_000, paidCents: 30_000 },
  );

  await recordPayment({ unitId, amountCents: 70_000 });

  expect(await loadPaidCents(charges)).toEqual([20_000, 80_000]);
});

test('a surplus stays unallocated', async () => {
  const { unitId, charges } = await createUnitWithCharges({ amountCents: 50_000 });

  const payment = await recordPayment({ unitId, amountCents: 600_000 });

  expect(payment.unallocatedCents).toBe(550_000);
  expect(await findDocuments('allocations', 'paymentId', payment.id)).toMatchObject([
    { chargeId: charges[0].id, amountCents: 50_000 },
  ]);
});

test('a cancelled charge receives nothing', async () => {
  const { unitId, charges } = await createUnitWithCharges({ status: 'cancelled' });

  await recordPayment({ unitId, amountCents: 10_000 });

  expect(await loadPaidCents(charges)).toEqual([0]);
});

test('concurrent payments get consecutive receipt numbers and do not overpay a charge', async () => {
  const { unitId, charges } = await createUnitWithCharges({ amountCents: 50_000 });
  const fields = { unitId, amountCents: 40_000, date: '2026-03-02' };

  const payments = await Promise.all([recordPayment(fields), recordPayment(fields)]);

  const receiptNumbers = payments.map((payment) => payment.receiptNumber).sort();
  expect(receiptNumbers).toEqual(['REC-2026-0001', 'REC-2026-0002']);
  expect(await loadPaidCents(charges)).toEqual([50_000]);
});

test.each([
  [{ amountCents: '1200' }, 'amountCents must be an integer > 0'],
  [{ amountCents: -1 }, 'amountCents must be an integer > 0'],
  [{ date: '2027-02-30' }, 'date must be a calendar date'],
  [{ method: 'gold' }, 'method must be one of'],
  [{ unitId: 'unknown-unit' }, 'units has no document with id "unknown-unit"'],
])('a payment with %o is refused', async (fields, expectedMessage) => {
  const { unitId } = await createUnitWithCharges();

  const result = recordPayment({ unitId, amountCents: 100, ...fields });

  await expect(result).rejects.toThrow(expectedMessage);
});

test('a reversal marks the payment and reopens its charge', async () => {
  const { unitId, charges } = await createUnitWithCharges({
    dueDate: '2026-01-15',
    paidCents: 30_000,
  });
  const payment = await recordPayment({ unitId, amountCents: 90_000 });

  await reversePayment({ paymentId: payment.id });

  expect((await loadDocument('payments', payment.id)).reversedAt).toBeTruthy();
  expect(await loadDocument('charges', charges[0].id)).toMatchObject({
    paidCents: 30_000,
    status: 'overdue',
  });
});

test('a reversal subtracts both allocations of a payment to one charge', async () => {
  const { unitId, charges } = await createUnitWithCharges({ paidCents: 100_000 });
  const payment = buildPayment({ unitId, amountCents: 70_000 });
  const allocations = [50_000, 20_000].map((amountCents) =>
    buildAllocation({ paymentId: payment.id, chargeId: charges[0].id, amountCents }),
  );
  await writeDocuments({ payments: [payment], allocations });

  await reversePayment({ paymentId: payment.id });

  expect(await loadPaidCents(charges)).toEqual([30_000]);
});

test('a second reversal is refused', async () => {
  const { unitId } = await createUnitWithCharges({});
  const payment = await recordPayment({ unitId, amountCents: 90_000 });
  await reversePayment({ paymentId: payment.id });

  await expect(reversePayment({ paymentId: payment.id })).rejects.toThrow('already reversed');
});
