import * as v from 'valibot';
import { getBusinessDate } from './businessDate.js';
import {
  INCIDENT_CATEGORIES,
  INCIDENT_STATUSES,
  NOTIFICATION_TYPES,
  PAYMENT_METHODS,
  UNKNOWN_ENUM_VALUE,
} from './enums.js';
import { MAX_DOCUMENT_ID_LENGTH } from './limits.js';
import { DEFAULT_LOCALE, LOCALES } from './locales.js';
import { DEFAULT_CURRENCY } from './numberFormats.js';

// Each schema takes `{ id, ...documentData }` and returns plain JSON. Ids, amounts and dates are
// strict; a descriptive field has a fallback, so that it never hides an amount.

function isCalendarDate(date) {
  const epochMilliseconds = Date.parse(date);
  return !Number.isNaN(epochMilliseconds) && getBusinessDate(epochMilliseconds) === date;
}

export const calendarDateSchema = v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate));
export const monthSchema = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));

/** Firestore reads a slash as a path separator, and reserves ".", ".." and "__name__" forms. */
export const documentIdSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_DOCUMENT_ID_LENGTH),
  v.regex(/^(?!\.{1,2}$|__.*__$)[^/\p{Cc}\p{Cs}]+$/u),
);

const id = v.pipe(v.string(), v.nonEmpty());
const cents = v.pipe(v.number(), v.safeInteger());
const text = v.fallback(v.string(), '');
const optionalText = v.fallback(v.pipe(v.string(), v.trim(), v.nonEmpty()), null);
const enabledByDefault = v.fallback(v.boolean(), true);

/** A Firestore Timestamp of the client or Admin SDK, converted to an ISO string. */
const instant = v.pipe(
  v.custom((value) => typeof value?.toDate === 'function'),
  v.transform((timestamp) => timestamp.toDate().toISOString()),
);
const optionalInstant = v.nullish(instant, null);

function createEnumSchema(values) {
  return v.fallback(v.picklist(values), UNKNOWN_ENUM_VALUE);
}

export const residentSchema = v.object({
  id,
  authUserId: optionalText,
  fullName: text,
  email: text,
  phone: optionalText,
  unitId: documentIdSchema,
  locale: v.fallback(v.picklist(LOCALES), DEFAULT_LOCALE),
  notifyReminders: enabledByDefault,
  notifyPayments: enabledByDefault,
  notifyIncidents: enabledByDefault,
  deletionRequestedAt: optionalInstant,
});

const bankAccountSchema = v.object({
  beneficiaryName: optionalText,
  bankName: optionalText,
  ribNumber: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  swiftCode: optionalText,
});

export const buildingSchema = v.object({
  id,
  name: text,
  city: text,
  address: optionalText,
  currency: v.fallback(id, DEFAULT_CURRENCY),
  startMonth: v.fallback(monthSchema, null),
  managerName: text,
  managerEmail: optionalText,
  managerPhone: optionalText,
  bankAccount: v.fallback(bankAccountSchema, null),
});

export const unitSchema = v.object({
  id,
  buildingId: documentIdSchema,
  label: text,
  sharePermille: v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(1000)), null),
});

export const invitationSchema = v.object({
  id,
  residentId: documentIdSchema,
  expiresAt: instant,
  usedAt: optionalInstant,
});

export const chargeSchema = v.object({
  id,
  unitId: documentIdSchema,
  label: text,
  period: monthSchema,
  amountCents: cents,
  paidCents: cents,
  dueDate: calendarDateSchema,
  status: text,
});

export const paymentSchema = v.object({
  id,
  unitId: documentIdSchema,
  date: calendarDateSchema,
  amountCents: cents,
  method: createEnumSchema(PAYMENT_METHODS),
  reference: optionalText,
  receiptNumber: text,
  payerName: optionalText,
  recordedAt: v.fallback(instant, null),
  reversedAt: optionalInstant,
  isImported: v.fallback(v.boolean(), false),
});

export const allocationSchema = v.object({
  id,
  paymentId: id,
  chargeId: id,
  amountCents: cents,
});

export const expenseSchema = v.object({
  id,
  buildingId: documentIdSchema,
  date: calendarDateSchema,
  month: monthSchema,
  categoryKey: text,
  description: text,
  amountCents: cents,
  attachmentUrl: optionalText,
});

export const expenseCategorySchema = v.pipe(
  v.object({ id, labels: v.fallback(v.record(v.string(), text), {}) }),
  v.transform((category) => ({ key: category.id, labels: category.labels })),
);

const statusChangeSchema = v.object({
  status: createEnumSchema(INCIDENT_STATUSES),
  changedAt: instant,
});

export const incidentSchema = v.object({
  id,
  residentId: documentIdSchema,
  buildingId: documentIdSchema,
  category: createEnumSchema(INCIDENT_CATEGORIES),
  title: text,
  description: text,
  photoUrls: v.fallback(v.array(v.string()), []),
  status: createEnumSchema(INCIDENT_STATUSES),
  managerNote: optionalText,
  statusHistory: v.fallback(v.array(statusChangeSchema), []),
  createdAt: instant,
  updatedAt: v.fallback(instant, null),
});

export const notificationSchema = v.object({
  id,
  residentId: documentIdSchema,
  type: createEnumSchema(NOTIFICATION_TYPES),
  title: text,
  body: text,
  targetType: optionalText,
  targetId: optionalText,
  isReversal: v.fallback(v.boolean(), false),
  readAt: optionalInstant,
  createdAt: instant,
});

export const deviceTokenSchema = v.object({
  id,
  residentId: documentIdSchema,
  token: id,
  platform: v.picklist(['ios', 'android']),
  updatedAt: instant,
});

/** Parses a Firestore `snapshot` of either SDK with `schema`. Throws a ValiError when malformed. */
export function parseSnapshot(schema, snapshot) {
  return v.parse(schema, { ...snapshot.data(), id: snapshot.id });
}

/** Parses `snapshots` with `schema`, and returns the valid documents and the ids of the others. */
export function parseSnapshots(schema, snapshots) {
  const documents = [];
  const malformedIds = [];
  for (const snapshot of snapshots) {
    const result = v.safeParse(schema, { ...snapshot.data(), id: snapshot.id });
    if (result.success) documents.push(result.output);
    else malformedIds.push(snapshot.id);
  }
  return { documents, malformedIds };
}
