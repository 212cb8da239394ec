import { RequestError } from './requestErrors';

/**
 * Returns the entry of `documents` that has `documentId`, or null when it does not exist. A list
 * omits malformed documents, so with `hasMalformedDocument` an absent id throws instead.
 */
export function selectDocument(documents, documentId, hasMalformedDocument) {
  const document = documents.find(({ id }) => id === documentId);
  if (!document && hasMalformedDocument) throw new RequestError('malformed');
  return document ?? null;
}
