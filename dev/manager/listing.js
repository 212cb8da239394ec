import { compareDates, formatMoney, getBusinessDate, getChargeStatus } from '@dwira/domain';
import { findDocuments, getCollection, toDocument } from './documents.js';

function formatCents(amountCents) {
  return formatMoney(amountCents, 'en');
}

function sortByDate(documents, fieldName) {
  return documents.sort((first, second) => compareDates(first[fieldName], second[fieldName]));
}

async function listUnits({ building }) {
  const units = await findDocuments('units', 'buildingId', building);
  return Promise.all(
    units.map(async ({ id, label }) => {
      const residents = await findDocuments('residents', 'unitId', id);
      return { id, label, residents: residents.map((resident) => resident.email).join(', ') };
    }),
  );
}

async function listCharges({ unit }) {
  const charges = sortByDate(await findDocuments('charges', 'unitId', unit), 'dueDate');
  return charges.map((charge) => ({
    id: charge.id,
    dueDate: charge.dueDate,
    label: charge.label,
    amount: formatCents(charge.amountCents),
    paid: formatCents(charge.paidCents),
    status: getChargeStatus(charge, getBusinessDate(Date.now())),
  }));
}

async function listPayments({ unit }) {
  const payments = sortByDate(await findDocuments('payments', 'unitId', unit), 'date');
  return payments.map(({ id, date, amountCents, method, reversedAt }) => ({
    id,
    date,
    amount: formatCents(amountCents),
    method,
    isReversed: Boolean(reversedAt),
  }));
}

async function listIncidents({ building }) {
  const incidents = await findDocuments('incidents', 'buildingId', building);
  return incidents.map(({ id, residentId, title, status }) => ({ id, residentId, title, status }));
}

async function listCollection(collectionName, toRow) {
  const { docs: snapshots } = await getCollection(collectionName).get();
  return snapshots.map((snapshot) => toRow(toDocument(snapshot)));
}

/** Each function takes the ids `{ building, unit }` and returns table rows. */
export const LISTINGS = {
  buildings: () => listCollection('buildings', ({ id, name, city }) => ({ id, name, city })),
  categories: () =>
    listCollection('expenseCategories', ({ id, labels }) => ({ id, label: labels.en })),
  units: listUnits,
  charges: listCharges,
  payments: listPayments,
  incidents: listIncidents,
};
