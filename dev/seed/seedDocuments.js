import { addMonthsToMonth, getMonthOfDate } from '@dwira/domain';
import { getFunctionsBaseUrl, LOOPBACK_HOST, PORTS } from '../addresses.js';
import { TEST_INVITATION, TEST_LOGINS } from '../testLogins.js';
import { getInstant, SEED_MONTH_COUNT } from './calendar.js';
import { EXPENSE_CATEGORIES } from './expenseCategories.js';
import { buildExpenses } from './expenses.js';
import { attachIncidentPhotos } from './incidentPhotos.js';
import { buildIncidents } from './incidents.js';
import { mergeLedgers } from './ledgerBuilder.js';
import {
  buildIngridLedger,
  buildKhadijaLedger,
  buildNadiaLedger,
  buildSalmaLedger,
  buildYoussefLedger,
} from './ledgers.js';
import { buildNotifications } from './notifications.js';
import { ANDALOUS_BUILDING, RESIDENTS, UNITS, YASMINE_BUILDING } from './properties.js';

const INVITATION_VALIDITY_DAYS = 30;

/** The other residents have an empty inbox. */
const UNREAD_COUNTS = { salma: 2, youssef: 0, ingrid: 1, khadija: Infinity };

function buildResident(fields, createdAt) {
  return {
    phone: null,
    ...fields,
    authUserId: `auth-${fields.id}`,
    email: (TEST_LOGINS[fields.id] ?? TEST_INVITATION).email,
    notifyReminders: true,
    notifyPayments: true,
    notifyIncidents: true,
    createdAt,
  };
}

function buildInboxes({ ledgersByResidentId, incidents, today }) {
  return RESIDENTS.filter(({ id }) => id in UNREAD_COUNTS).flatMap((resident) =>
    buildNotifications({
      resident,
      buildingId: UNITS.find((unit) => unit.id === resident.unitId).buildingId,
      ledger: ledgersByResidentId[resident.id],
      incidents: incidents.filter((incident) => incident.residentId === resident.id),
      unreadCount: UNREAD_COUNTS[resident.id],
      today,
    }),
  );
}

/**
 * Returns a map of collection name to seed documents, dated relative to `today` (YYYY-MM-DD).
 * `host` is the address at which the app reaches the attachments and the photos.
 */
export async function buildSeedDocuments({ today, host = LOOPBACK_HOST }) {
  const startMonth = addMonthsToMonth(getMonthOfDate(today), 1 - SEED_MONTH_COUNT);
  const startInstant = getInstant(`${startMonth}-01`, 0, '09:00');
  const buildings = [YASMINE_BUILDING, ANDALOUS_BUILDING];
  const attachmentsBaseUrl = `http://${host}:${PORTS.attachments}`;
  const ledgersByResidentId = {
    salma: buildSalmaLedger(today),
    youssef: buildYoussefLedger(today),
    ingrid: buildIngridLedger(today),
    nadia: buildNadiaLedger(today),
    khadija: buildKhadijaLedger(today),
  };
  const { khadija: andalousLedger, ...yasmineLedgers } = ledgersByResidentId;
  const buildingLedgers = [
    mergeLedgers(YASMINE_BUILDING.id, Object.values(yasmineLedgers)),
    mergeLedgers(ANDALOUS_BUILDING.id, [andalousLedger]),
  ];
  const { incidents, incidentPhotos } = await attachIncidentPhotos(
    buildIncidents(today),
    getFunctionsBaseUrl(host),
  );

  return {
    expenseCategories: EXPENSE_CATEGORIES,
    buildings: buildings.map((building) => ({ ...building, startMonth })),
    units: UNITS,
    residents: RESIDENTS.map((fields) => buildResident(fields, startInstant)),
    invitations: [
      {
        id: TEST_INVITATION.token,
        residentId: TEST_INVITATION.residentId,
        expiresAt: getInstant(today, INVITATION_VALIDITY_DAYS, '00:00'),
        usedAt: null,
      },
    ],
    charges: buildingLedgers.flatMap((ledger) => ledger.charges),
    payments: buildingLedgers.flatMap((ledger) => ledger.payments),
    allocations: buildingLedgers.flatMap((ledger) => ledger.allocations),
    receiptCounters: buildingLedgers.flatMap((ledger) => ledger.receiptCounters),
    expenses: buildings.flatMap(({ id: buildingId }) =>
      buildExpenses({ buildingId, today, attachmentsBaseUrl }),
    ),
    incidentPhotos,
    incidents,
    notifications: buildInboxes({ ledgersByResidentId, incidents, today }),
  };
}
