import { compareDates, incidentSchema } from '@dwira/domain';
import { doc, serverTimestamp, setDoc, where } from 'firebase/firestore/lite';
import { runRequest, TRANSFER_TIMEOUT_MS } from './runRequest';

export function createIncidentService(backend) {
  const { auth, firestore, functionsBaseUrl, callFunction, findDocument, fetchDocuments } = backend;

  return {
    /** Resolves to `{ incidents, malformedIds }`, with `incidents` sorted newest first. */
    async fetchIncidents(residentId) {
      const constraints = [where('residentId', '==', residentId)];
      const result = await fetchDocuments('incidents', constraints, incidentSchema);
      return {
        incidents: result.documents.sort((first, second) =>
          compareDates(second.createdAt, first.createdAt),
        ),
        malformedIds: result.malformedIds,
      };
    },

    /** Resolves to the incident, or null when it does not exist. */
    findIncident: (incidentId) => findDocument('incidents', incidentId, incidentSchema),

    /** Resolves to the URL of the stored photo. */
    async uploadPhoto({ incidentId, photoId, jpegBase64 }) {
      const data = { incidentId, photoId, jpegBase64 };
      return (await callFunction('uploadIncidentPhoto', data, TRANSFER_TIMEOUT_MS)).url;
    },

    /** The rules deny an existing `id` and an expired photo URL: both throw kind "not_found". */
    createIncident: (incident) =>
      runRequest(() =>
        setDoc(doc(firestore, 'incidents', incident.id), {
          ...incident,
          createdAt: serverTimestamp(),
          updatedAt: serverTimestamp(),
        }),
      ),

    fetchIdToken: () =>
      runRequest(async () => {
        await auth.authStateReady();
        return auth.currentUser.getIdToken();
      }),

    /**
     * Returns the expo-image sources `{ full, thumbnail }` of `url`. The manager can store any
     * URL, so `idToken` goes to the origin of the functions only.
     */
    getPhotoSources(url, idToken) {
      if (!url.startsWith(`${new URL(functionsBaseUrl).origin}/`)) {
        return { full: { uri: url }, thumbnail: { uri: url } };
      }
      const headers = idToken ? { Authorization: `Bearer ${idToken}` } : undefined;
      return { full: { uri: url, headers }, thumbnail: { uri: `${url}?size=thumbnail`, headers } };
    },
  };
}
