import { addDaysToDate, selectBalanceCharges, sumBy } from '@dwira/domain';
import fc from 'fast-check';
import { buildCharge, buildPayment } from '../../../../dev/testing/documentBuilders';
import { calculateBalanceTransfer, calculateChargeTransfer } from '../../utils/amountToPay';

const TODAY = '2027-03-10';

function buildChargeDueIn(dayCount, amountCents, overrides) {
  return buildCharge({ dueDate: addDaysToDate(TODAY, dayCount), amountCents, ...overrides });
}

function buildLedger(charges, receivedCents = 0) {
  return { charges, payments: [buildPayment({ amountCents: receivedCents })] };
}

describe('calculateBalanceTransfer', () => {
  test('deducts unapplied credit from the balance', () => {
    const ledger = buildLedger([buildChargeDueIn(4, 120_000)], 20_000);

    expect(calculateBalanceTransfer(ledger, TODAY)).toMatchObject({
      owedCents: 120_000,
      deductedCents: 20_000,
      amountCents: 100_000,
      noPaymentReason: null,
    });
  });

  test('does not count a reversed payment as credit', () => {
    const payments = [buildPayment({ reversedAt: '2027-03-01T10:00:00.000Z' })];
    const ledger = { charges: [buildChargeDueIn(4, 120_000)], payments };

    expect(calculateBalanceTransfer(ledger, TODAY).amountCents).toBe(120_000);
  });

  test('excludes a charge due in 31 days', () => {
    const ledger = buildLedger([buildChargeDueIn(31, 120_000)]);

    expect(calculateBalanceTransfer(ledger, TODAY)).toMatchObject({
      amountCents: 0,
      noPaymentReason: 'upToDate',
      periods: ['2027-03'],
    });
  });

  test('omits the period of a charge that the credit covers', () => {
    const ledger = buildLedger([buildChargeDueIn(-40, 500), buildChargeDueIn(4, 500)], 500);

    expect(calculateBalanceTransfer(ledger, TODAY).periods).toEqual(['2027-03']);
  });
});

describe('calculateChargeTransfer', () => {
  test('gives the credit to older charges first', () => {
    const charge = buildChargeDueIn(4, 120_000);
    const ledger = buildLedger([charge, buildChargeDueIn(-40, 50_000)], 70_000);

    expect(calculateChargeTransfer(ledger, charge, TODAY)).toMatchObject({
      reservedCents: 50_000,
      deductedCents: 20_000,
      amountCents: 100_000,
    });
  });

  test('counts an overpaid charge as credit, as the balance does', () => {
    const charge = buildChargeDueIn(4, 120_000);
    const overpaidCharge = buildChargeDueIn(-40, 50_000, { paidCents: 70_000 });
    const ledger = buildLedger([charge, overpaidCharge], 70_000);

    expect(calculateChargeTransfer(ledger, charge, TODAY)).toMatchObject({
      amountCents: 100_000,
      overpaidCents: 20_000,
    });
  });

  test('gives a charge beyond the balance only the credit that the balance leaves', () => {
    const charge = buildChargeDueIn(31, 120_000);
    const ledger = buildLedger([charge, buildChargeDueIn(30, 50_000)], 80_000);

    expect(calculateChargeTransfer(ledger, charge, TODAY)).toMatchObject({
      amountCents: 90_000,
      otherChargesCents: 0,
      isBeyondBalance: true,
    });
  });

  test.each([
    ['chargePaid', { paidCents: 500 }],
    ['chargeCancelled', { status: 'cancelled' }],
    ['coveredByCredit', {}],
  ])('asks for nothing with the reason %s', (noPaymentReason, overrides) => {
    const charge = buildChargeDueIn(4, 500, overrides);

    const transfer = calculateChargeTransfer(buildLedger([charge], 500), charge, TODAY);

    expect(transfer).toMatchObject({ amountCents: 0, noPaymentReason });
  });

  test('the amounts of the charges in the balance add up to the amount of the balance', () => {
    const chargeArbitrary = fc
      .record({
        dayCount: fc.constantFrom(-40, -1, 0, 30, 31, 90),
        amountCents: fc.nat(1_000),
        paidCents: fc.oneof(fc.constant(0), fc.nat(1_200)),
        status: fc.constantFrom('upcoming', 'upcoming', 'cancelled'),
      })
      .map(({ dayCount, amountCents, ...fields }) =>
        buildChargeDueIn(dayCount, amountCents, fields),
      );

    fc.assert(
      fc.property(fc.array(chargeArbitrary), fc.nat(4_000), (charges, receivedCents) => {
        const ledger = buildLedger(charges, receivedCents);

        const totalCents = sumBy(
          selectBalanceCharges(charges, TODAY),
          (charge) => calculateChargeTransfer(ledger, charge, TODAY).amountCents,
        );

        expect(totalCents).toBe(calculateBalanceTransfer(ledger, TODAY).amountCents);
      }),
      { seed: 2027, numRuns: 500 },
    );
  });
});
