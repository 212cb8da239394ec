import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  buildAllocation,
  buildCharge,
  buildPayment,
} from '../../../dev/testing/documentBuilders.js';
import { createResidentAccount, writeDocuments } from '../../../dev/testing/emulatorData.js';
import { createClient, createResidentClient } from '../../../dev/testing/functionClient.js';
import { extractPdfText } from '../../../dev/testing/pdfText.js';

let account;
let client;

beforeAll(async () => {
  account = await createResidentAccount({ building: { address: '12 avenue Mohammed VI' } });
  client = await createResidentClient(account);
});

/** Writes a payment and, for each of `chargeFields`, a charge with an allocation of 100.00. */
async function writePayment(paymentFields, chargeFields = []) {
  const unitId = account.unit.id;
  const payment = buildPayment({ unitId, isImported: true, ...paymentFields });
  const charges = chargeFields.map((fields) => buildCharge({ unitId, ...fields }));
  const allocations = charges.map((charge) =>
    buildAllocation({ paymentId: payment.id, chargeId: charge.id, amountCents: 10_000 }),
  );
  await writeDocuments({ payments: [payment], charges, allocations });
  return payment;
}

function requestReceipt(paymentId, locale = 'en') {
  return client.callFunction('getReceiptPdf', { paymentId, locale });
}

async function getReceiptText(payment, locale) {
  return extractPdfText((await requestReceipt(payment.id, locale)).pdfBase64);
}

describe('content', () => {
  test('names the building, the manager, the unit and the payment', async () => {
    const payment = await writePayment({ payerName: 'Omar Tazi', reference: 'VIR-88' });

    const text = await getReceiptText(payment);

    expect(text).toMatch(/Résidence Al Yasmine\s+Karim Alaoui\s+12 avenue Mohammed VI/);
    expect(text).toMatch(/1,200\.00 MAD\s+REC-2027-0001/);
    expect(text).toMatch(/Received from\s+Omar Tazi\s+Unit\s+B12/);
    expect(text).toMatch(/4 January 2027\s+Payment method\s+Bank transfer\s+Reference\s+VIR-88/);
  });

  test('names no payer when none is recorded', async () => {
    const payment = await writePayment();

    expect(await getReceiptText(payment)).not.toMatch(/Received from|Salma Bennani/);
  });

  test('lists the allocations by due date, then the amount not yet applied', async () => {
    const payment = await writePayment({}, [
      { label: 'Parking', dueDate: '2027-02-15' },
      { label: 'Elevator', dueDate: '2027-01-15' },
    ]);

    expect(await getReceiptText(payment)).toMatch(
      /Elevator.*100\.00\s+Parking.*100\.00\s+Not yet applied.*1,000\.00\s+Total.*1,200\.00/,
    );
  });

  test("omits the label of another unit's charge", async () => {
    const payment = await writePayment({}, [{ unitId: randomUUID(), label: 'Private label' }]);

    const text = await getReceiptText(payment);

    expect(text).not.toContain('Private label');
    expect(text).toMatch(/Charge no longer on the account\s+100\.00/);
  });

  test('has the new figures after the manager corrects the payment', async () => {
    const payment = await writePayment({ amountCents: 120_000 });
    await requestReceipt(payment.id);
    await writeDocuments({ payments: [{ ...payment, amountCents: 95_050 }] });

    const text = await getReceiptText(payment);

    expect(text).toContain('950.50 MAD');
    expect(text).not.toContain('1,200.00');
  });

  test.each([
    ['fr', 'Reçu de paiement'],
    ['en', 'Payment receipt'],
    ['es', 'Justificante de pago'],
    ['nl', 'Betalingsbewijs'],
    ['ru', 'Квитанция об оплате'],
  ])('in %s it is titled "%s"', async (locale, title) => {
    const payment = await writePayment();

    expect(await getReceiptText(payment, locale)).toContain(title);
  });

  test('an Arabic receipt prints number 12345 in that order', async () => {
    const payment = await writePayment({ receiptNumber: '12345' });

    const text = await getReceiptText(payment, 'ar');

    expect(text).toContain('12345');
    expect(text).not.toContain('54321');
  });
});

describe('fileName', () => {
  test.each([
    ['REC-2027-0001', 'receipt-REC-2027-0001.pdf'],
    ['../../2027/"14"\n.exe', 'receipt-2027-14-exe.pdf'],
    ['وصل', 'receipt.pdf'],
    ['', 'receipt.pdf'],
    ['9'.repeat(73), `receipt-${'9'.repeat(72)}.pdf`],
  ])('for receipt number %j is %s', async (receiptNumber, expectedFileName) => {
    const payment = await writePayment({ receiptNumber });

    expect((await requestReceipt(payment.id)).fileName).toBe(expectedFileName);
  });
});

describe('refusals', () => {
  test.each([
    ["another unit's payment", { unitId: randomUUID() }, [], 'payment_not_found'],
    ['a reversed payment', { reversedAt: new Date() }, [], 'payment_reversed'],
    ['a payment whose amount is a string', { amountCents: '1200' }, [], 'ledger_malformed'],
    ['a malformed allocated charge', {}, [{ dueDate: '2027-02-31' }], 'ledger_malformed'],
    ['allocations that exceed the payment', { amountCents: 9_999 }, [{}], 'ledger_malformed'],
  ])('refuses %s', async (_name, paymentFields, chargeFields, reason) => {
    const payment = await writePayment(paymentFields, chargeFields);

    await expect(requestReceipt(payment.id)).rejects.toMatchObject({ details: { reason } });
  });

  test('refuses a missing payment', async () => {
    await expect(requestReceipt(randomUUID())).rejects.toMatchObject({
      details: { reason: 'payment_not_found' },
    });
  });

  test.each([
    ['no paymentId', { locale: 'en' }, 'argument_missing'],
    ['a paymentId with a slash', { paymentId: 'a/b/c', locale: 'en' }, 'payment_id_invalid'],
    ['a reserved paymentId', { paymentId: '__id__', locale: 'en' }, 'payment_id_invalid'],
    ['an empty paymentId', { paymentId: '', locale: 'en' }, 'payment_id_invalid'],
    ['a numeric paymentId', { paymentId: 7, locale: 'en' }, 'payment_id_invalid'],
    ['an oversized paymentId', { paymentId: 'a'.repeat(2000), locale: 'en' }, 'payment_id_invalid'],
    ['an unsupported locale', { paymentId: 'a', locale: 'de' }, 'locale_invalid'],
  ])('refuses %s', async (_name, data, reason) => {
    await expect(client.callFunction('getReceiptPdf', data)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      details: { reason },
    });
  });

  test('refuses a signed-out caller', async () => {
    const call = createClient().callFunction('getReceiptPdf', { paymentId: 'a', locale: 'en' });

    await expect(call).rejects.toMatchObject({ details: { reason: 'sign_in_required' } });
  });
});
