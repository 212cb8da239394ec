import { buildingSchema, DEFAULT_CURRENCY, unitSchema } from '@dwira/domain';
import { getAdminFirestore } from '../admin.js';
import { parseValidDocuments } from './validDocuments.js';

async function loadDocumentsById(collectionName, schema, documentIds) {
  if (documentIds.length === 0) return new Map();
  const firestore = getAdminFirestore();
  const collection = firestore.collection(collectionName);
  const references = [...new Set(documentIds)].map((documentId) => collection.doc(documentId));
  const documents = parseValidDocuments(schema, await firestore.getAll(...references));
  return new Map(documents.map((document) => [document.id, document]));
}

/** Returns a map from each of `unitIds` to its building's currency, in two requests. */
export async function loadUnitCurrencies(unitIds) {
  const units = await loadDocumentsById('units', unitSchema, unitIds);
  const buildingIds = [...units.values()].map((unit) => unit.buildingId);
  const buildings = await loadDocumentsById('buildings', buildingSchema, buildingIds);
  return new Map(
    unitIds.map((unitId) => [
      unitId,
      buildings.get(units.get(unitId)?.buildingId)?.currency ?? DEFAULT_CURRENCY,
    ]),
  );
}
