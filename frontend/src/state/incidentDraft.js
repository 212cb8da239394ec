import { createStore } from 'zustand/vanilla';
import { INCIDENT_DRAFT_KEY } from '../config/storageKeys';
import { EMPTY_DRAFT, incidentDraftSchema } from './incidentDraftSchema';
import { loadPersistedStore } from './persistedStore';

/** The part of the draft's state that is not stored. It outlasts the form's screen. */
const INITIAL_STATUS = {
  hasSaveFailed: false,
  isAddingPhotos: false,
  /** A key of the `incidents.photoProblems` translations. */
  photoProblem: null,
  /** `{ uploadedCount, photoCount }` while a submission runs. */
  progress: null,
};

/**
 * Resolves to the incident draft of the current session: `store` holds an incidentDraftSchema and
 * `statusStore` an INITIAL_STATUS. When the session ends the draft closes and writes nothing more,
 * so that a late upload or picker result cannot restore what the sign-out deleted.
 */
export async function loadIncidentDraft({ storage, photos }, sessionStore) {
  let isClosed = !sessionStore.getState().isSignedIn;
  const unsubscribe = sessionStore.subscribe(({ isSignedIn }) => {
    if (isSignedIn) return;
    isClosed = true;
    unsubscribe();
  });
  const store = await loadPersistedStore(storage, INCIDENT_DRAFT_KEY, incidentDraftSchema);
  const statusStore = createStore(() => INITIAL_STATUS);

  async function updateDraft(changes) {
    if (isClosed) return;
    const isStored = await store.updateState(changes);
    statusStore.setState({ hasSaveFailed: !isStored });
  }

  /** A file that cannot be deleted now is deleted at sign-out. */
  function deletePhotoFiles(photoIds) {
    return Promise.allSettled(photoIds.map((photoId) => photos.deletePhoto(photoId)));
  }

  async function clearDraft() {
    if (isClosed) return;
    const photoIds = store.getState().photos.map((photo) => photo.id);
    store.setState(EMPTY_DRAFT);
    statusStore.setState({ hasSaveFailed: false, photoProblem: null });
    // Unlike a write, a removal succeeds when the storage is full.
    await Promise.allSettled([storage.removeItem(INCIDENT_DRAFT_KEY), deletePhotoFiles(photoIds)]);
  }

  return {
    store,
    statusStore,
    isClosed: () => isClosed,
    updateDraft,
    clearDraft,
    deletePhotoFiles,
  };
}
