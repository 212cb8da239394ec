import { createStorageFake } from '../../../../dev/storage-fake';
import { INCIDENT_DRAFT_KEY } from '../../config/storageKeys';
import { EMPTY_DRAFT, incidentDraftSchema } from '../../state/incidentDraftSchema';
import { loadPersistedStore } from '../../state/persistedStore';
import draftVersion1 from '../fixtures/incidentDraft.v1.json';

async function loadDraftState(json) {
  const storage = createStorageFake();
  await storage.setItem(INCIDENT_DRAFT_KEY, json);
  return (await loadPersistedStore(storage, INCIDENT_DRAFT_KEY, incidentDraftSchema)).getState();
}

test('a draft of format version 1 opens with every field', async () => {
  expect(await loadDraftState(JSON.stringify(draftVersion1))).toEqual(draftVersion1);
});

test('a truncated draft opens empty', async () => {
  expect(await loadDraftState('{"title":"Lea')).toEqual(EMPTY_DRAFT);
});

test('an invalid field does not discard the other fields', async () => {
  const state = await loadDraftState(JSON.stringify({ ...draftVersion1, category: 'garden' }));

  expect(state).toEqual({ ...draftVersion1, category: null });
});
