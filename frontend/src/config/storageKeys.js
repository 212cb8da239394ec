export const SETTINGS_KEY = 'dwira.settings';
export const SESSION_KEY = 'dwira.session';
export const SIGN_IN_ATTEMPTS_KEY = 'dwira.signInAttempts';
export const QUERY_CACHE_KEY = 'dwira.queryCache';
export const INCIDENT_DRAFT_KEY = 'dwira.incidentDraft';
