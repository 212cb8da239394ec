import {
  buildAllocation,
  buildCharge,
  buildPayment,
} from '../../../../dev/testing/documentBuilders';
import { buildPaymentBreakdown } from '../../utils/paymentBreakdown';

test('shares are sorted by the due date of their charge', () => {
  const charges = [buildCharge({ dueDate: '2027-02-05' }), buildCharge({ dueDate: '2027-01-05' })];
  const payment = buildPayment({ amountCents: 240_000 });
  const allocations = charges.map((charge) => buildAllocation({ chargeId: charge.id }));

  const { shares } = buildPaymentBreakdown(payment, allocations, { charges, payments: [payment] });

  expect(shares.map((share) => share.charge.dueDate)).toEqual(['2027-01-05', '2027-02-05']);
});

test('an advance with no allocation is credit in full', () => {
  const payment = buildPayment({ amountCents: 600_000 });

  const breakdown = buildPaymentBreakdown(payment, [], { charges: [], payments: [payment] });

  expect(breakdown).toEqual({ shares: [], remainderCents: 600_000, isRemainderCredit: true });
});

test('a remainder is not credit when a malformed charge may have used it', () => {
  const payment = buildPayment();
  const ledger = { charges: [], payments: [payment], hasMalformedCharge: true };

  expect(buildPaymentBreakdown(payment, [], ledger).isRemainderCredit).toBe(false);
});
