import { formatMoney, getRemainingCents, isPaymentReversed } from '@dwira/domain';
import { getFunctionsBaseUrl } from '../addresses.js';
import { sortUnpaidCharges } from './allocation.js';
import { findDocuments, loadDocument } from './documents.js';
import * as manager from './index.js';
import { LISTINGS } from './listing.js';
import { assertDate } from './validation.js';

// Each action maps the options of one CLI command to a manager operation and prints the result.

async function getOldestRemainingCents(unitId) {
  await loadDocument('units', unitId);
  const [charge] = sortUnpaidCharges(await findDocuments('charges', 'unitId', unitId));
  if (!charge) throw new Error(`unit "${unitId}" has no unpaid charge: pass --amount`);
  return getRemainingCents(charge);
}

async function findLatestPaymentId(unitId) {
  const payments = await findDocuments('payments', 'unitId', unitId);
  const [payment] = payments
    .filter((candidate) => !isPaymentReversed(candidate))
    .sort((first, second) => second.recordedAt.toMillis() - first.recordedAt.toMillis());
  if (!payment) throw new Error(`unit "${unitId}" has no payment to reverse`);
  return payment.id;
}

export async function runInvite({ unit, name, ...fields }) {
  const { resident, token } = await manager.inviteResident({
    ...fields,
    unitId: unit,
    fullName: name,
  });
  const baseUrl = getFunctionsBaseUrl(process.env.DWIRA_DEV_HOST || undefined);
  console.log(`Invited ${resident.email} (unit ${resident.unitId}).`);
  console.log(`${baseUrl}/servePublicPages/invite/${token}\ndwira://invite/${token}`);
}

export async function runPostCharge({ unit, amount, ...fields }) {
  const charge = await manager.postCharge({ ...fields, unitId: unit, amountCents: amount });
  console.log(`Posted charge ${charge.id}: ${formatMoney(amount, 'en')} due ${charge.dueDate}.`);
}

export async function runRecordPayment({ unit, amount, payer, ...fields }) {
  const amountCents = amount ?? (await getOldestRemainingCents(unit));
  const payment = await manager.recordPayment({
    ...fields,
    unitId: unit,
    amountCents,
    payerName: payer,
  });
  console.log(
    `Recorded payment ${payment.id}: ${formatMoney(amountCents, 'en')}, receipt ${payment.receiptNumber}.`,
  );
  for (const allocation of payment.allocations) {
    console.log(`  ${formatMoney(allocation.amountCents, 'en')} to ${allocation.chargeId}`);
  }
  if (payment.unallocatedCents > 0) {
    console.log(`  ${formatMoney(payment.unallocatedCents, 'en')} unallocated`);
  }
}

export async function runReversePayment(paymentId, { unit }) {
  const payment = await manager.reversePayment({
    paymentId: paymentId ?? (await findLatestPaymentId(unit)),
  });
  console.log(`Reversed payment ${payment.id}: ${formatMoney(payment.amountCents, 'en')}.`);
}

export async function runAddExpense({ building, category, amount, ...fields }) {
  await loadDocument('expenseCategories', category);
  const expense = await manager.addExpense({
    ...fields,
    buildingId: building,
    categoryKey: category,
    amountCents: amount,
  });
  console.log(`Added expense ${expense.id}: ${formatMoney(amount, 'en')} on ${expense.date}.`);
}

export async function runUpdateIncident(incidentId, { status, note }) {
  const incident = await manager.updateIncident({
    incidentId,
    status: status ?? (note === undefined ? 'resolved' : undefined),
    managerNote: note,
  });
  console.log(`Incident ${incident.id} has status ${incident.status}.`);
}

export async function runAnnounce({ building, ...fields }) {
  const notifications = await manager.postAnnouncement({ ...fields, buildingId: building });
  console.log(`Notifications created: ${notifications.length}.`);
}

export async function runJob(jobName, { date }) {
  assertDate('date', date);
  await manager.runScheduledJob({ jobName, scheduleTime: `${date}T09:00:00Z` });
  console.log(`Ran ${jobName} for ${date}.`);
}

export async function runList(listingName, options) {
  const rows = await LISTINGS[listingName](options);
  if (rows.length === 0) console.log(`No ${listingName} found.`);
  else console.table(Object.fromEntries(rows.map(({ id, ...row }) => [id, row])));
}
