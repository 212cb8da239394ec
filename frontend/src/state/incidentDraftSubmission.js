import { incidentInputSchema } from '@dwira/domain';
import * as v from 'valibot';

function hasSameContent(first, second) {
  return (
    first.category === second.category &&
    first.title === second.title &&
    first.description === second.description &&
    JSON.stringify(first.photoUrls) === JSON.stringify(second.photoUrls)
  );
}

/**
 * Creates the incident of `draft`, at most once however often it is called, and clears the draft.
 * Resolves to `{ incident, hasUnsentEdits }`. `hasUnsentEdits` is true when an earlier attempt
 * created the incident with other content: the draft then stays, detached from that incident.
 * An upload's error has the `photoId` of its photo.
 */
export async function submitIncidentDraft({ draft, services, residentId, buildingId }) {
  const { clock, ids, incidents, photos } = services;
  const incidentId = draft.store.getState().incidentId ?? ids.createUuid();
  const getPhotos = () => draft.store.getState().photos;
  const getPhotosWithoutUrls = () => getPhotos().map(({ id }) => ({ id, url: null }));

  function reportProgress() {
    const uploadedCount = getPhotos().filter((photo) => photo.url).length;
    draft.statusStore.setState({ progress: { uploadedCount, photoCount: getPhotos().length } });
  }

  function buildIncident() {
    return {
      ...v.parse(incidentInputSchema, draft.store.getState()),
      id: incidentId,
      residentId,
      buildingId,
      photoUrls: getPhotos().map((photo) => photo.url),
      status: 'submitted',
    };
  }

  async function uploadPhoto(photoId) {
    const jpegBase64 = await photos.readPhotoBase64(photoId);
    const url = await incidents.uploadPhoto({ incidentId, photoId, jpegBase64 });
    if (draft.isClosed()) throw new Error(`session ended during the upload of photoId ${photoId}`);
    await draft.updateDraft({
      photos: getPhotos().map((photo) => (photo.id === photoId ? { ...photo, url } : photo)),
    });
  }

  async function uploadAndCreate() {
    reportProgress();
    for (const photo of getPhotos()) {
      if (photo.url) continue;
      await uploadPhoto(photo.id).catch((error) => {
        throw Object.assign(error, { photoId: photo.id });
      });
      reportProgress();
    }
    const incident = buildIncident();
    await incidents.createIncident(incident);
    // The device's time stands in for the server's until the next fetch.
    const createdAt = new Date(clock.getCurrentTime()).toISOString();
    return { ...incident, managerNote: null, statusHistory: [], createdAt, updatedAt: createdAt };
  }

  async function createOrFindIncident() {
    try {
      return await uploadAndCreate();
    } catch (error) {
      const isCreateDenied = error.kind === 'not_found';
      if (!isCreateDenied && error.kind !== 'refused') throw error;
      const earlierIncident = await incidents.findIncident(incidentId);
      if (earlierIncident) return earlierIncident;
      if (!isCreateDenied) throw error;
      // The rules deny a photo URL that is older than 6 days.
      await draft.updateDraft({ photos: getPhotosWithoutUrls() });
      return uploadAndCreate();
    }
  }

  try {
    reportProgress();
    await draft.updateDraft({ incidentId });
    const incident = await createOrFindIncident();
    const hasUnsentEdits = !hasSameContent(incident, buildIncident());
    if (hasUnsentEdits) {
      await draft.updateDraft({ incidentId: null, photos: getPhotosWithoutUrls() });
    } else {
      await draft.clearDraft();
    }
    return { incident, hasUnsentEdits };
  } finally {
    draft.statusStore.setState({ progress: null });
  }
}
