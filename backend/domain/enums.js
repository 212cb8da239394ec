/** Replaces an enum value that this release does not define. It has a neutral label. */
export const UNKNOWN_ENUM_VALUE = 'unknown';

export const PAYMENT_METHODS = ['cash', 'transfer', 'cheque', 'card', 'other'];

export const INCIDENT_CATEGORIES = [
  'plumbing',
  'electricity',
  'elevator',
  'cleaning',
  'security',
  'common_areas',
  'other',
];

export const INCIDENT_STATUSES = [
  'submitted',
  'acknowledged',
  'in_progress',
  'resolved',
  'rejected',
];

export const NOTIFICATION_TYPES = [
  'reminder',
  'payment_recorded',
  'incident_update',
  'announcement',
];
