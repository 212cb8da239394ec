import { parseSnapshots } from '@dwira/domain';
import * as logger from 'firebase-functions/logger';

const PAGE_SIZE = 1000;

/**
 * Parses the existing `snapshots` with `schema`. A malformed document is logged and left out,
 * because a retry would fail in the same way.
 */
export function parseValidDocuments(schema, snapshots) {
  const existingSnapshots = snapshots.filter((snapshot) => snapshot.exists);
  const { documents, malformedIds } = parseSnapshots(schema, existingSnapshots);
  if (malformedIds.length > 0) {
    const collection = existingSnapshots[0].ref.parent.id;
    logger.error('Skipped malformed documents', { collection, malformedIds });
  }
  return documents;
}

/** Returns the document of `snapshot`, or null when it is absent or malformed. */
export function parseValidDocument(schema, snapshot) {
  return parseValidDocuments(schema, [snapshot])[0] ?? null;
}

/** Yields the valid documents of `query`, one array for each PAGE_SIZE documents read. */
export async function* readValidPages(schema, query) {
  const pageQuery = query.limit(PAGE_SIZE);
  let page = await pageQuery.get();
  yield parseValidDocuments(schema, page.docs);
  while (page.size === PAGE_SIZE) {
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
    yield parseValidDocuments(schema, page.docs);
  }
}
