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

/**
 * Returns a map from each of `unitIds` to its building's currency, in at most two requests. A
 * caller with several pages passes one `buildingsById` to all, so that each building is read once.
 */
export async function loadUnitCurrencies(unitIds, buildingsById = new Map()) {
  const units = await loadDocumentsById('units', unitSchema, unitIds);
  const unreadBuildingIds = [...units.values()]
    .map((unit) => unit.buildingId)
    .filter((buildingId) => !buildingsById.has(buildingId));
  const buildings = await loadDocumentsById('buildings', buildingSchema, unreadBuildingIds);
  buildings.forEach((building) => buildingsById.set(building.id, building));
  return new Map(
    unitIds.map((unitId) => [
      unitId,
      buildingsById.get(units.get(unitId)?.buildingId)?.currency ?? DEFAULT_CURRENCY,
    ]),
  );
}
