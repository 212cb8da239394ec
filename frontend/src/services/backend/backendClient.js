import { parseSnapshot, parseSnapshots } from '@dwira/domain';
import { collection, doc, getDoc, getDocs, query } from 'firebase/firestore/lite';
import { httpsCallableFromURL } from 'firebase/functions';
import { RequestError } from '../../utils/requestErrors';
import { runRequest } from './runRequest';

/** The requests that the backend services share. Each has a timeout and throws a RequestError. */
export function createBackendClient({ auth, firestore, functions }, functionsBaseUrl) {
  function fetchDocument(collectionName, documentId, schema) {
    return runRequest(async () => {
      const snapshot = await getDoc(doc(firestore, collectionName, documentId));
      if (!snapshot.exists()) throw new RequestError('not_found');
      return parseSnapshot(schema, snapshot);
    });
  }

  return {
    auth,
    firestore,
    functionsBaseUrl,
    fetchDocument,

    /** Resolves to null when the document is missing or is not the resident's. */
    async findDocument(collectionName, documentId, schema) {
      try {
        return await fetchDocument(collectionName, documentId, schema);
      } catch (error) {
        if (error.kind === 'not_found') return null;
        throw error;
      }
    },

    /** Resolves to `{ documents, malformedIds }`. */
    fetchDocuments(collectionName, constraints, schema) {
      return runRequest(async () => {
        const result = await getDocs(query(collection(firestore, collectionName), ...constraints));
        return parseSnapshots(schema, result.docs);
      });
    },

    callFunction(functionName, data, timeoutMs) {
      const callable = httpsCallableFromURL(functions, `${functionsBaseUrl}/${functionName}`);
      return runRequest(async () => (await callable(data)).data, timeoutMs);
    },
  };
}
