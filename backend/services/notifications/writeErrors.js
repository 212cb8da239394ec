import { GrpcStatus } from 'firebase-admin/firestore';

async function ignoreErrorCodes(write, errorCodes) {
  try {
    await write;
    return true;
  } catch (error) {
    if (errorCodes.includes(error.code)) return false;
    throw error;
  }
}

/** Awaits `create`, a document creation. Returns false when the document already exists. */
export function ignoreExistingDocument(create) {
  return ignoreErrorCodes(create, [GrpcStatus.ALREADY_EXISTS]);
}

/** Awaits `write`. Returns false when its document was deleted or fails its precondition. */
export function ignoreChangedDocument(write) {
  return ignoreErrorCodes(write, [GrpcStatus.NOT_FOUND, GrpcStatus.FAILED_PRECONDITION]);
}
