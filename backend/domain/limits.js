export const FUNCTIONS_REGION = 'europe-west1';
export const MAX_DOCUMENT_ID_LENGTH = 256;

export const BALANCE_WINDOW_DAYS = 30;
export const DUE_WINDOW_DAYS = 7;
export const REMINDER_LEAD_DAYS = 3;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_EMAIL_LENGTH = 254;

export const MIN_INCIDENT_TITLE_LENGTH = 3;
export const MAX_INCIDENT_TITLE_LENGTH = 80;
export const MAX_INCIDENT_DESCRIPTION_LENGTH = 1000;
export const MAX_INCIDENT_PHOTO_COUNT = 4;
export const MAX_PHOTO_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 1_000_000;
export const MAX_DAILY_PHOTO_UPLOADS = 100;
export const ORPHAN_PHOTO_RETENTION_DAYS = 7;

export const ERASURE_DELAY_DAYS = 30;
