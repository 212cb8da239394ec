import { getBusinessDate, getMonthOfDate } from '@dwira/domain';
import { createDocument, loadDocument } from './documents.js';
import { assertDate, assertNonZeroInteger, assertText } from './validation.js';

/** Creates an expense and returns it. A negative `amountCents` is a supplier's refund. */
export async function addExpense({
  buildingId,
  categoryKey,
  description,
  amountCents,
  date = getBusinessDate(Date.now()),
  attachmentUrl = null,
}) {
  assertText('categoryKey', categoryKey);
  assertText('description', description);
  assertNonZeroInteger('amountCents', amountCents);
  assertDate('date', date);
  await loadDocument('buildings', buildingId);

  return createDocument('expenses', {
    buildingId,
    date,
    month: getMonthOfDate(date),
    categoryKey,
    description,
    amountCents,
    attachmentUrl,
  });
}
