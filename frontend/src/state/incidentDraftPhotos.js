import { MAX_INCIDENT_PHOTO_COUNT } from '@dwira/domain';

/** Returns the operations on the photos of `draft`, a result of loadIncidentDraft. */
export function createDraftPhotoActions({ draft, photos, session, sessionStore }) {
  const getPhotos = () => draft.store.getState().photos;
  const getFreeSlotCount = () => MAX_INCIDENT_PHOTO_COUNT - getPhotos().length;
  const setPhotoProblem = (photoProblem) => draft.statusStore.setState({ photoProblem });

  async function attachPhotos(photoIds) {
    const acceptedCount = draft.isClosed() ? 0 : getFreeSlotCount();
    const newPhotos = photoIds.slice(0, acceptedCount).map((id) => ({ id, url: null }));
    if (photoIds.length > acceptedCount) setPhotoProblem('limit_reached');
    await draft.updateDraft({ photos: [...getPhotos(), ...newPhotos] });
    await draft.deletePhotoFiles(photoIds.slice(acceptedCount));
  }

  /** `getSelection` resolves to `{ status, photoIds }`, as the pickers do. */
  async function addSelection(getSelection) {
    if (draft.statusStore.getState().isAddingPhotos) return;
    draft.statusStore.setState({ isAddingPhotos: true });
    try {
      const { status, photoIds } = await getSelection();
      if (status === 'permission_denied') setPhotoProblem(status);
      await attachPhotos(photoIds);
    } catch {
      setPhotoProblem('unreadable');
    }
    await draft.updateDraft({ isPickerOpen: false });
    draft.statusStore.setState({ isAddingPhotos: false });
  }

  /** Android can kill the app behind a picker. The stored route then reopens the form. */
  async function openPicker(source) {
    setPhotoProblem(null);
    await Promise.all([draft.updateDraft({ isPickerOpen: true }), session.saveCurrentRoute()]);
    try {
      if (source === 'camera') return await photos.capturePhoto();
      return await photos.selectPhotos(getFreeSlotCount());
    } finally {
      // An expired session has stored a route of its own.
      if (!draft.isClosed()) await sessionStore.updateState({ savedRoute: null });
    }
  }

  /** Removes the photos whose file no longer exists, and returns whether there was one. */
  function dropMissingPhotos() {
    const existingPhotos = getPhotos().filter((photo) => photos.hasPhoto(photo.id));
    if (existingPhotos.length === getPhotos().length) return false;
    draft.updateDraft({ photos: existingPhotos });
    setPhotoProblem('missing');
    return true;
  }

  return {
    dropMissingPhotos,

    /** `source` is "camera" or "gallery". */
    pickPhotos: (source) => addSelection(() => openPicker(source)),

    /** Reconciles the draft with the photo files. Call it when the form opens. */
    async restorePhotos() {
      setPhotoProblem(null);
      dropMissingPhotos();
      if (!draft.store.getState().isPickerOpen) return;
      await addSelection(async () => ({ photoIds: await photos.recoverPendingPhotos() }));
    },

    async removePhoto(photoId) {
      setPhotoProblem(null);
      await draft.updateDraft({ photos: getPhotos().filter((photo) => photo.id !== photoId) });
      await draft.deletePhotoFiles([photoId]);
    },
  };
}
