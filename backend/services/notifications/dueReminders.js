import {
  addDaysToDate,
  chargeSchema,
  isChargeUnpaid,
  REMINDER_LEAD_DAYS,
  residentSchema,
} from '@dwira/domain';
import { getAdminFirestore } from '../admin.js';
import { createInboxItems } from './inbox.js';
import { buildReminderItem } from './inboxItems.js';
import { isRecipient } from './recipients.js';
import { loadUnitCurrencies } from './unitCurrencies.js';
import { readValidPages } from './validDocuments.js';

/** Returns a map from unit id to its unpaid charges that are due on one of `dueDates`. */
async function loadUnpaidChargesByUnit(dueDates) {
  const query = getAdminFirestore().collection('charges').where('dueDate', 'in', dueDates);
  const chargesByUnit = new Map();
  for await (const charges of readValidPages(chargeSchema, query)) {
    for (const charge of charges.filter(isChargeUnpaid)) {
      chargesByUnit.set(charge.unitId, [...(chargesByUnit.get(charge.unitId) ?? []), charge]);
    }
  }
  return chargesByUnit;
}

/** Creates the reminders of `businessDate` (YYYY-MM-DD), and returns how many were new. */
export async function createDueReminders(businessDate) {
  const dueDates = [businessDate, addDaysToDate(businessDate, REMINDER_LEAD_DAYS)];
  const chargesByUnit = await loadUnpaidChargesByUnit(dueDates);
  if (chargesByUnit.size === 0) return 0;

  // Most units share a due date, so one scan of the residents replaces a query for each unit.
  const residentCollection = getAdminFirestore().collection('residents');
  const buildingsById = new Map();
  let createdCount = 0;
  for await (const residents of readValidPages(residentSchema, residentCollection)) {
    const recipients = residents.filter(
      (resident) =>
        isRecipient(resident) && resident.notifyReminders && chargesByUnit.has(resident.unitId),
    );
    const currencies = await loadUnitCurrencies(
      recipients.map((resident) => resident.unitId),
      buildingsById,
    );
    const items = recipients.flatMap((resident) => {
      const currency = currencies.get(resident.unitId);
      return chargesByUnit
        .get(resident.unitId)
        .map((charge) => buildReminderItem({ charge, resident, currency, businessDate }));
    });
    createdCount += await createInboxItems(items);
  }
  return createdCount;
}
