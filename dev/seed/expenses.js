import { addMonthsToMonth, getMonthOfDate } from '@dwira/domain';
import { getDateInMonth, listMonths, SEED_MONTH_COUNT } from './calendar.js';
import { ANDALOUS_BUILDING, YASMINE_BUILDING } from './properties.js';

const METERED_CATEGORY_KEYS = ['water', 'electricity'];

/** Consumption of a metered utility relative to its base amount, from January to December. */
const SEASONAL_FACTORS = [1.04, 0.97, 0.91, 0.88, 0.96, 1.12, 1.31, 1.38, 1.14, 0.98, 0.93, 1.02];

// Columns: day of month, categoryKey, description, amountCents, month numbers (default: all).
const RECURRING_EXPENSES = {
  [YASMINE_BUILDING.id]: [
    [1, 'management', 'Honoraires mensuels du syndic', 300_000],
    [2, 'security', 'Gardiens de jour et de nuit', 900_000],
    [4, 'cleaning', 'Nettoyage des halls et escaliers', 420_000],
    [6, 'elevator', 'Contrat d’entretien des ascenseurs', 150_000],
    [8, 'electricity', 'Compteur des escaliers et du garage', 165_430],
    [9, 'garden', 'Tonte et taille des palmiers', 75_000],
    [16, 'water', 'Arrosage et parties communes', 88_720],
    [12, 'pool', 'Traitement de l’eau de la piscine', 240_000, [5, 6, 7, 8, 9]],
    [14, 'insurance', 'Assurance multirisque de l’immeuble', 1_140_000, [3]],
    [19, 'repairs', 'Remplacement d’ampoules et minuteries', 64_000, [1, 4, 7, 10]],
    [23, 'repairs', 'Curage des canalisations', 180_000, [2, 9]],
    [27, 'administration_fees', 'Frais de tenue de compte', 16_500, [3, 6, 9, 12]],
  ],
  [ANDALOUS_BUILDING.id]: [
    [1, 'management', 'أتعاب السنديك الشهرية', 90_000],
    [2, 'security', 'أجرة حارس العمارة', 320_000],
    [4, 'cleaning', 'تنظيف المدخل والدرج', 140_000],
    [7, 'elevator', 'عقد صيانة المصعد', 65_000],
    [9, 'electricity', 'إنارة الأجزاء المشتركة', 52_340],
    [17, 'water', 'فاتورة الماء', 21_860],
    [14, 'insurance', 'تأمين العمارة', 380_000, [3]],
    [21, 'repairs', 'إصلاح قفل الباب الرئيسي', 35_000, [2, 8]],
    [27, 'administration_fees', 'مصاريف الحساب البنكي', 9_900, [3, 6, 9, 12]],
  ],
};

/** The expenses whose attachments the attachment server renders. */
export const INVOICES = {
  'door-sensor.jpg': {
    supplierName: 'Ascenseurs du Détroit',
    description: 'Remplacement du capteur de porte',
    amountCents: 130_000,
  },
  'facade-works.pdf': {
    supplierName: 'Atlas Façades',
    description: 'Ravalement de la façade',
    amountCents: 5_950_000,
  },
  'water-pump.pdf': {
    supplierName: 'Hydro Services Nord',
    description: 'Révision du surpresseur',
    amountCents: 215_000,
  },
};

function createInvoiceFields(fileName) {
  const { description, amountCents } = INVOICES[fileName];
  return { description, amountCents, fileName };
}

const ONE_TIME_EXPENSES = {
  [YASMINE_BUILDING.id]: [
    {
      key: 'door-sensor',
      monthsAgo: 1,
      day: 21,
      categoryKey: 'elevator',
      ...createInvoiceFields('door-sensor.jpg'),
    },
    {
      key: 'water-pump',
      monthsAgo: 1,
      day: 24,
      categoryKey: 'repairs',
      ...createInvoiceFields('water-pump.pdf'),
    },
    {
      key: 'facade-works',
      monthsAgo: 4,
      day: 20,
      categoryKey: 'major_works',
      ...createInvoiceFields('facade-works.pdf'),
    },
    {
      key: 'refund',
      monthsAgo: 1,
      day: 26,
      categoryKey: 'cleaning',
      description: 'Avoir du prestataire : deux passages annulés',
      amountCents: -45_000,
    },
    // The attachment server has no such file.
    {
      key: 'broken-attachment',
      monthsAgo: 1,
      day: 11,
      categoryKey: 'repairs',
      description: 'Réparation de l’interphone',
      amountCents: 48_000,
      fileName: 'missing.jpg',
    },
  ],
  [ANDALOUS_BUILDING.id]: [
    {
      key: 'roof-works',
      monthsAgo: 2,
      day: 18,
      categoryKey: 'major_works',
      description: 'أشغال عزل السطح',
      amountCents: 1_090_000,
    },
    {
      key: 'door-sensor',
      monthsAgo: 1,
      day: 21,
      categoryKey: 'elevator',
      ...createInvoiceFields('door-sensor.jpg'),
      description: 'تغيير حساس باب المصعد',
    },
  ],
};

function listRecurringEntries(buildingId, month) {
  const monthNumber = Number(month.slice(-2));
  return RECURRING_EXPENSES[buildingId].flatMap((row) => {
    const [day, categoryKey, description, baseCents, monthNumbers] = row;
    if (monthNumbers && !monthNumbers.includes(monthNumber)) return [];
    const isMetered = METERED_CATEGORY_KEYS.includes(categoryKey);
    const amountCents = Math.round(baseCents * (isMetered ? SEASONAL_FACTORS[monthNumber - 1] : 1));
    return {
      key: `${categoryKey}-${month}-${day}`,
      month,
      day,
      categoryKey,
      description,
      amountCents,
    };
  });
}

/** Returns the expenses of `buildingId` in the SEED_MONTH_COUNT months up to `today`. */
export function buildExpenses({ buildingId, today, attachmentsBaseUrl }) {
  const currentMonth = getMonthOfDate(today);
  const recurringEntries = listMonths(currentMonth, SEED_MONTH_COUNT).flatMap((month) =>
    listRecurringEntries(buildingId, month),
  );
  const oneTimeEntries = ONE_TIME_EXPENSES[buildingId].map(({ monthsAgo, ...entry }) => ({
    ...entry,
    month: addMonthsToMonth(currentMonth, -monthsAgo),
  }));
  return [...recurringEntries, ...oneTimeEntries]
    .map(({ key, day, fileName, ...fields }) => ({
      ...fields,
      id: `${buildingId}-${key}`,
      buildingId,
      date: getDateInMonth(fields.month, day),
      attachmentUrl: fileName ? `${attachmentsBaseUrl}/${fileName}` : null,
    }))
    .filter((expense) => expense.date <= today);
}
