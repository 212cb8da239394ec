import { randomUUID } from 'node:crypto';

// Each builder returns a document with the required fields only and a unique id.
// The Admin SDK stores a Date as a Timestamp.

const CREATION_INSTANT = new Date('2027-01-04T10:00:00Z');

export function buildBuilding(overrides) {
  return {
    id: randomUUID(),
    name: 'Résidence Al Yasmine',
    city: 'Tanger',
    currency: 'MAD',
    startMonth: '2024-01',
    managerName: 'Karim Alaoui',
    managerEmail: `manager-${randomUUID()}@example.com`,
    managerPhone: '06 00 00 00 00',
    ...overrides,
  };
}

export function buildUnit(overrides) {
  return {
    id: randomUUID(),
    buildingId: 'building',
    label: 'B12',
    sharePermille: 42,
    ...overrides,
  };
}

export function buildResident(overrides) {
  return {
    id: randomUUID(),
    authUserId: randomUUID(),
    fullName: 'Salma Bennani',
    email: `resident-${randomUUID()}@example.com`,
    unitId: 'unit',
    locale: 'en',
    notifyReminders: true,
    notifyPayments: true,
    notifyIncidents: true,
    createdAt: CREATION_INSTANT,
    ...overrides,
  };
}

export function buildCharge(overrides) {
  const dueDate = overrides?.dueDate ?? '2027-01-15';
  return {
    id: randomUUID(),
    unitId: 'unit',
    label: 'Monthly charges',
    period: dueDate.slice(0, 7),
    amountCents: 120_000,
    paidCents: 0,
    dueDate,
    status: 'upcoming',
    ...overrides,
  };
}

export function buildPayment(overrides) {
  return {
    id: randomUUID(),
    unitId: 'unit',
    date: '2027-01-04',
    amountCents: 120_000,
    method: 'transfer',
    receiptNumber: 'REC-2027-0001',
    recordedAt: CREATION_INSTANT,
    ...overrides,
  };
}

export function buildAllocation(overrides) {
  return {
    id: randomUUID(),
    paymentId: 'payment',
    chargeId: 'charge',
    amountCents: 120_000,
    ...overrides,
  };
}

export function buildExpense(overrides) {
  const date = overrides?.date ?? '2027-01-05';
  return {
    id: randomUUID(),
    buildingId: 'building',
    date,
    month: date.slice(0, 7),
    categoryKey: 'cleaning',
    description: 'Stairwell cleaning',
    amountCents: 420_000,
    ...overrides,
  };
}

export function buildIncident(overrides) {
  return {
    id: randomUUID(),
    residentId: 'resident',
    buildingId: 'building',
    category: 'elevator',
    title: 'Elevator stops between floors',
    description: 'Block B, near the third floor.',
    photoUrls: [],
    status: 'submitted',
    createdAt: CREATION_INSTANT,
    updatedAt: CREATION_INSTANT,
    ...overrides,
  };
}

export function buildNotification(overrides) {
  return {
    id: randomUUID(),
    residentId: 'resident',
    type: 'announcement',
    title: 'Water cut on Tuesday',
    body: 'The water is off from 09:00 to 12:00.',
    targetType: '',
    targetId: '',
    createdAt: CREATION_INSTANT,
    ...overrides,
  };
}
