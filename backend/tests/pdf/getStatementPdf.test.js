import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildCharge, buildPayment } from '../../../dev/testing/documentBuilders.js';
import { createResidentAccount, writeDocuments } from '../../../dev/testing/emulatorData.js';
import { createClient, createResidentClient } from '../../../dev/testing/functionClient.js';
import { extractPdfText } from '../../../dev/testing/pdfText.js';
import { getStatementPdf } from '../../functions/getStatementPdf.js';

const ARGUMENTS = { year: 2025, locale: 'en' };

async function createClientWithLedger({ charges = [], payments = [] } = {}) {
  const account = await createResidentAccount();
  const unitId = account.unit.id;
  await writeDocuments({
    charges: charges.map((fields) => buildCharge({ unitId, ...fields })),
    payments: payments.map((fields) => buildPayment({ unitId, isImported: true, ...fields })),
  });
  return createResidentClient(account);
}

async function getStatementText(client, overrides) {
  const { pdfBase64 } = await client.callFunction('getStatementPdf', {
    ...ARGUMENTS,
    ...overrides,
  });
  return extractPdfText(pdfBase64);
}

describe('a ledger with every kind of entry', () => {
  let client;
  let text;

  beforeAll(async () => {
    client = await createClientWithLedger({
      charges: [
        { dueDate: '2024-12-15', amountCents: 50_000, paidCents: 50_000 },
        { dueDate: '2025-01-15', amountCents: 80_000, paidCents: 10_000, label: 'Elevator' },
        { dueDate: '2025-04-15', amountCents: 99_900, status: 'cancelled', label: 'Pool' },
        { dueDate: '2199-01-15', amountCents: 20_000 },
        { dueDate: '2025-01-16', unitId: randomUUID(), label: 'Private label' },
      ],
      payments: [
        { date: '2025-02-01', amountCents: 45_000 },
        { date: '2025-03-01', amountCents: 5_000, reversedAt: new Date('2025-03-09T10:00:00Z') },
      ],
    });
    text = await getStatementText(client);
  });

  test.each([
    ['the opening balance', /Opening balance +350\.00/],
    ['a charge', /15\/01\/2025 +Elevator +800\.00 +1,150\.00/],
    ['a payment', /01\/02\/2025 +Payment +450\.00 +700\.00/],
    ['a reversal', /09\/03\/2025 +Payment reversed +-50\.00 +700\.00/],
    ['a cancelled charge', /Pool +700\.00\s+Cancelled: 999\.00 MAD not counted/],
    ['the totals', /Totals and closing balance +800\.00 +450\.00 +700\.00/],
    ['the position', /700\.00 MAD\s+Remaining.*200\.00 MAD\s+Credit.* 0\.00 MAD\s+Final.*900\.00/],
    ['that it is not a quitus', /not a clearance certificate \(quitus\)/],
  ])('prints %s', (_name, expectedPattern) => {
    expect(text).toMatch(expectedPattern);
  });

  test("omits another unit's charges", () => {
    expect(text).not.toContain('Private label');
  });

  test('labels the missing payment history in the first year', async () => {
    expect(await getStatementText(client, { year: 2024 })).toMatch(
      /Opening balance +-150\.00\s+After deducting 150\.00 MAD/,
    );
  });

  test('says that a year has no entries', async () => {
    expect(await getStatementText(client, { year: 2100 })).toContain('No charges or payments');
  });

  test.each([
    ['fr', '1 150,00'],
    ['ar', '1.150,00'],
    ['es', '1150,00'],
    ['nl', '1.150,00'],
    ['ru', '1 150,00'],
  ])('in %s a balance reads %s', async (locale, expectedAmount) => {
    expect(await getStatementText(client, { locale })).toContain(expectedAmount);
  });

  test('names the file after the year and the unit', async () => {
    const { fileName } = await client.callFunction('getStatementPdf', ARGUMENTS);

    expect(fileName).toBe('statement-2025-B12.pdf');
  });

  test.each(['2025', 2025.5, 1899, 2201, null])('refuses year %j', async (year) => {
    await expect(getStatementText(client, { year })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      details: { reason: 'year_invalid' },
    });
  });
});

describe('a statement of three pages', () => {
  const labels = Array.from({ length: 45 }, (_, index) => `Works ${index}`);
  let pages;

  beforeAll(async () => {
    const charges = labels.map((label) => ({ label, dueDate: '2025-06-01' }));
    const text = await getStatementText(await createClientWithLedger({ charges }));
    pages = text.split('\f').slice(0, -1);
  });

  test('numbers its pages', () => {
    expect(pages.map((page) => page.match(/Page \d+ of \d+/)[0])).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  test('repeats the table header on each page', () => {
    expect(pages.filter((page) => /Date +Description +Charges/.test(page))).toHaveLength(3);
  });

  test('prints each entry once', () => {
    expect(
      pages
        .join()
        .match(/Works \d+/g)
        .sort(),
    ).toEqual([...labels].sort());
  });
});

test('is dated with the UTC date of the request', async () => {
  const { resident } = await createResidentAccount();
  const auth = { uid: resident.authUserId, token: { residentId: resident.id } };
  // The function runs in this process, because the emulator's clock cannot be set.
  vi.setSystemTime('2044-07-19T23:59:59Z');
  onTestFinished(() => vi.useRealTimers());

  const { pdfBase64 } = await getStatementPdf.run({ auth, data: ARGUMENTS });

  expect(await extractPdfText(pdfBase64)).toContain('Issued on 19 July 2044');
});

test('refuses a ledger with a malformed amount, even in another year', async () => {
  const client = await createClientWithLedger({
    charges: [{ dueDate: '2025-01-15' }, { dueDate: '2024-01-15', amountCents: '1200' }],
  });

  await expect(getStatementText(client)).rejects.toMatchObject({
    details: { reason: 'ledger_malformed' },
  });
});

test('refuses a signed-out caller', async () => {
  await expect(getStatementText(createClient())).rejects.toMatchObject({
    details: { reason: 'sign_in_required' },
  });
});
