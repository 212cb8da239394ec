import { getBusinessDate, getChargeStatus, getMonthOfDate } from '@dwira/domain';
import { createDocument, loadDocument } from './documents.js';
import { assertDate, assertMonth, assertPositiveInteger, assertText } from './validation.js';

/** Creates an unpaid charge and returns it. `period` defaults to the month of `dueDate`. */
export async function postCharge({ unitId, label, amountCents, dueDate, period }) {
  assertText('label', label);
  assertPositiveInteger('amountCents', amountCents);
  assertDate('dueDate', dueDate);
  const chargePeriod = period ?? getMonthOfDate(dueDate);
  assertMonth('period', chargePeriod);
  await loadDocument('units', unitId);

  const charge = { unitId, label, period: chargePeriod, amountCents, paidCents: 0, dueDate };
  const status = getChargeStatus(charge, getBusinessDate(Date.now()));
  return createDocument('charges', { ...charge, status });
}
