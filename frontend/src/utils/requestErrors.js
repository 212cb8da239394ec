const KIND_BY_ERROR_CODE = {
  // The lite Firestore client reports a network failure as "unknown", a callable as "internal".
  unknown: 'offline',
  'functions/internal': 'offline',
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'offline',
  'deadline-exceeded': 'offline',
  'functions/deadline-exceeded': 'offline',
  // After a failed token refresh, a callable is sent without a token.
  'functions/unauthenticated': 'offline',
  // The rules deny a missing document in the same way as another resident's.
  'permission-denied': 'not_found',
  'not-found': 'not_found',
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-email': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/too-many-requests': 'too_many_requests',
  'auth/user-disabled': 'account_disabled',
};

/**
 * The only error that a backend service throws. `kind` is a value of KIND_BY_ERROR_CODE,
 * "malformed", "unavailable", or "refused" with the `reason` that the callable returned.
 */
export class RequestError extends Error {
  constructor(kind, { reason, cause } = {}) {
    super(`request failed with kind=${kind} reason=${reason}`, { cause });
    this.name = 'RequestError';
    this.kind = kind;
    this.reason = reason;
  }
}

export function convertToRequestError(error) {
  if (error instanceof RequestError) return error;
  if (error.name === 'ValiError') return new RequestError('malformed', { cause: error });
  const kind = KIND_BY_ERROR_CODE[error.code];
  const reason = error.details?.reason;
  if (reason && !kind) return new RequestError('refused', { reason, cause: error });
  return new RequestError(kind ?? 'unavailable', { cause: error });
}

/** Returns the translation key of the one-line message for `error`. */
export function getErrorMessageKey(error) {
  return `common.errors.${error.kind ?? 'unavailable'}`;
}
